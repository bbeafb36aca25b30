import { useState } from 'react';
import { View } from 'react-native';
import { isReadOnly } from '#rules/project';
import { Icon } from '@/components/Icon';
import { ask } from '@/components/Prompts';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { Said } from '@/features/activity/Said';
import { MemberName } from '@/features/requests/FieldValue';
import { useProject } from '@/store/project';
import { useUser } from '@/store/UserScope';
import { CommentBody, Quote } from './CommentBody';
import { acknowledgement, commentDeletion } from './commentWrites';
import { useQueue } from './useQueue';

const NAMED_AT_FIRST = 4;

function Action({ text, label = text, icon, tone = 'textSoft', ...props }) {
  return (
    <Touch aria-label={label} className="min-h-12 min-w-12 flex-row items-center gap-1.5 pr-5" {...props}>
      {icon && <Icon name={icon} size={17} tone={tone} />}
      <Text size="small" weight="semibold" tone={tone}>
        {text}
      </Text>
    </Touch>
  );
}

function Acknowledgements({ userIds }) {
  const [all, setAll] = useState(false);
  const named = all ? userIds : userIds.slice(0, NAMED_AT_FIRST);
  return (
    <View className="items-start">
      <View className="mt-0.5 max-w-full flex-row gap-1.5 rounded-md bg-successTint px-2.5 py-1">
        <Icon name="checkmark-done" size={16} tone="success" />
        <Text size="caption" weight="semibold" tone="success" className="shrink">
          Got it: {named.map((id, index) => [index > 0 && ', ', <MemberName key={id} id={id} />])}
        </Text>
      </View>
      {named.length < userIds.length && (
        <Action text={`Show ${userIds.length - named.length} more`} onPress={() => setAll(true)} />
      )}
    </View>
  );
}

function Actions({ request, row, changeable, onReply, onEdit }) {
  const user = useUser();
  const queue = useQueue();
  const { comment } = row;
  const isMine = row.actor_id === user.id;
  const got = Boolean(comment.acknowledged_by?.includes(user.id));

  async function remove() {
    const text = 'Everyone will see that a comment was deleted here.';
    if (await ask({ title: 'Delete this comment?', text, confirm: 'Delete', danger: true })) {
      await queue(commentDeletion(request, comment));
    }
  }

  return (
    <View className="-mb-3 -mt-2 flex-row flex-wrap">
      {!isMine && (
        <Action
          role="checkbox"
          aria-checked={got}
          text="Got it"
          icon={got ? 'thumbs-up' : 'thumbs-up-outline'}
          tone={got ? 'success' : undefined}
          onPress={() => queue(acknowledgement(request, comment, !got))}
        />
      )}
      <Action
        text="Reply"
        icon="arrow-undo-outline"
        onPress={() => onReply({ id: comment.id, author_id: row.actor_id, body: comment.body })}
      />
      {isMine && changeable && (
        <>
          <Action text="Edit" label="Edit comment" icon="create-outline" onPress={() => onEdit(comment)} />
          <Action text="Delete" label="Delete comment" icon="trash-outline" onPress={remove} />
        </>
      )}
    </View>
  );
}

/** One comment of a thread. It is `changeable` while the server would still take an edit. */
export function Comment(props) {
  const { row } = props;
  const { body, quote, edited, deleted, acknowledged_by: acknowledgedBy = [] } = row.comment;
  const readOnly = isReadOnly(useProject());
  if (deleted) {
    return (
      <Said row={row}>
        <Text tone="textHint">Comment deleted</Text>
      </Said>
    );
  }
  return (
    <Said row={row} mark={edited && 'edited'} actions={row.id && !readOnly && <Actions {...props} />}>
      {quote && <Quote quote={quote} />}
      <CommentBody body={body} />
      {acknowledgedBy.length > 0 && <Acknowledgements userIds={acknowledgedBy} />}
    </Said>
  );
}
