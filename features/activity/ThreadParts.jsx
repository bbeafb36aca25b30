import { View } from 'react-native';
import { Button } from '@/components/Button';
import { FieldNote } from '@/components/form/FieldNote';
import { Icon } from '@/components/Icon';
import { toast } from '@/components/Prompts';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { followChoice, newComment } from '@/features/comments/commentWrites';
import { useQueue } from '@/features/comments/useQueue';
import { QueuedPhotoThumb } from '@/features/photos/QueuedPhotoThumb';
import { NotSent } from '@/features/sync/NotSent';
import { useOutbox } from '@/store/outbox/useOutbox';
import { useProject } from '@/store/project';
import { formatMoment } from '@/utils/format';
import { EventSentence, iconOfEvent } from './EventSentence';

const SHOWS = [
  { value: 'all', label: 'All' },
  { value: 'comments', label: 'Comments' },
  { value: 'history', label: 'History' },
];

function FollowSwitch({ request, following }) {
  const queue = useQueue();
  const tone = following ? 'brandText' : 'textSoft';
  async function flip() {
    if (!(await queue(followChoice(request, !following)))) return;
    toast(following ? 'Muted. A mention still reaches you.' : 'You will be told of its comments.');
  }
  return (
    <Touch
      role="switch"
      aria-label="Following"
      aria-checked={following}
      onPress={flip}
      className="min-h-12 flex-row items-center gap-1.5 pl-3"
    >
      <Icon name={following ? 'notifications' : 'notifications-off-outline'} size={18} tone={tone} />
      <Text size="small" weight="semibold" tone={tone}>
        {following ? 'Following' : 'Follow'}
      </Text>
    </Touch>
  );
}

export function ThreadHeader({ request, thread }) {
  return (
    <View className="mt-3 gap-1 rounded-t-lg border-x border-t border-line bg-card px-4 pb-2 pt-1">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text role="heading" aria-level={2} size="heading" weight="semibold">
          Activity
        </Text>
        <FollowSwitch request={request} following={thread.following} />
      </View>
      <Segmented label="Activity to show" options={SHOWS} value={thread.show} onChange={thread.setShow} />
    </View>
  );
}

export function HistoryLine({ event }) {
  const zone = useProject().time_zone;
  return (
    <View className="flex-row gap-3 py-1.5">
      <View className="w-9 items-center">
        <Icon name={iconOfEvent(event)} size={18} tone="textHint" />
      </View>
      <Text size="small" tone="textSoft" className="flex-1">
        <EventSentence event={event} /> · {formatMoment(event.at, zone)}
      </Text>
    </View>
  );
}

export function NewLine() {
  return (
    <View className="flex-row items-center gap-2 py-1">
      <Text size="caption" weight="bold" tone="brandText">
        New
      </Text>
      <View className="h-px flex-1 bg-brand" />
    </View>
  );
}

/** Stands for a stretch of the thread that is not loaded. */
export function LoadMore({ label, icon, stretch, onPress = stretch.load }) {
  return (
    <View className="gap-1 py-2">
      <Button label={label} icon={icon} look="soft" busy={stretch.busy} onPress={onPress} />
      <FieldNote error={stretch.failed && 'This part needs a signal to load.'} />
    </View>
  );
}

/** A refused comment or photo, kept until it is dismissed. An edit that came too late can go as a comment of its own. */
export function RefusedWrite({ request, item }) {
  const outbox = useOutbox();
  const sendAsNew = () => outbox.retry(item.id, newComment(request, { body: item.args.body, text: item.text }));
  return (
    <View className="gap-2 py-2">
      <View className="flex-row items-center gap-3">
        <QueuedPhotoThumb item={item} />
        {Boolean(item.text) && (
          <Text selectable className="flex-1 rounded-md bg-page p-3">
            {item.text}
          </Text>
        )}
      </View>
      <NotSent item={item} />
      {item.kind === 'edit_comment' && <Button label="Send as a new comment" look="tint" onPress={sendAsNew} />}
    </View>
  );
}
