import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { LONGEST_COMMENT, commentSchema } from '#rules/comment';
import { FieldNote } from '@/components/form/FieldNote';
import { Input } from '@/components/form/Input';
import { useLayout } from '@/components/useLayout';
import { countOf } from '@/utils/format';
import { bodyOf, caretAfter, openMention, roomIn, withMention } from './draft';
import { MentionChoices } from './MentionChoices';

const COUNTED_FROM = 200;

/** A draft as `{ body, text, quote }`, or null while it cannot be sent. */
export function sendable(draft) {
  const { data: body } = commentSchema.safeParse(bodyOf(draft));
  return body ? { body, text: draft.text.trim(), quote: draft.quote } : null;
}

function problemOf(draft, room) {
  if (room < 0) return `${countOf(-room, 'character')} too many. A comment holds ${LONGEST_COMMENT.toLocaleString()}.`;
  return draft.text.trim() ? commentSchema.safeParse(bodyOf(draft)).error?.issues[0].message : undefined;
}

/** The box that a comment is typed in, between `before` and `after`. It grows, offers people after an @, and cuts nothing. */
export function CommentField({ ref, request, label, draft, onChange, onSend, before, after, ...props }) {
  const { wide } = useLayout();
  const [caret, setCaret] = useState(0);
  const choices = useRef(null);
  const mention = openMention(draft, caret);
  const room = roomIn(draft);
  const problem = problemOf(draft, room);

  function type(text) {
    setCaret(caretAfter(draft.text, text));
    onChange({ ...draft, text });
  }

  function choose(person) {
    setCaret(0);
    onChange(withMention(draft, mention, person));
    ref.current?.focus();
  }

  // At a desk, Enter takes the first person offered or else sends, and Shift+Enter breaks the line.
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (choices.current?.first) choose(choices.current.first);
    else onSend();
  }

  return (
    <View className="gap-1">
      {mention && <MentionChoices ref={choices} request={request} query={mention.query} onChoose={choose} />}
      <FieldNote error={problem} hint={room <= COUNTED_FROM && `${countOf(room, 'character')} left`} />
      <View className="flex-row items-end gap-2">
        {before}
        <Input
          ref={ref}
          multiline
          label={label}
          value={draft.text}
          error={problem}
          onChange={type}
          {...(Platform.OS === 'web' && {
            rows: draft.text.split('\n').length,
            onKeyPress: wide ? sendOnEnter : undefined,
          })}
          className={`max-h-36 min-h-12 min-w-0 flex-1 rounded-md border bg-field px-3 py-3 web:leading-[22px] web:[field-sizing:content] ${problem ? 'border-danger' : 'border-fieldBorder'}`}
          {...props}
        />
        {after}
      </View>
    </View>
  );
}
