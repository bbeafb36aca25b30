import { router } from 'expo-router';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { sentenceFor } from '@/constants/refusals';
import { metNewerCopy } from '@/store/outbox/dependencies';
import { useOutbox } from '@/store/outbox/useOutbox';
import { versionsPath } from './paths';
import { useDiscard } from './useDiscard';

/** The write with nothing in the field whose gate, equipment or person has left the site, if that is why it was refused. */
function withoutWhatIsGone({ failure: { details }, args, patch }) {
  if (details?.reason !== 'unavailable' || !patch || !args.fields) return undefined;
  const emptied = { [details.field]: details.field === 'equipment_ids' ? [] : null };
  return { args: { ...args, fields: { ...args.fields, ...emptied } }, patch: { ...patch, ...emptied } };
}

/** A write that the server refused: why, and the ways on. */
export function NotSent({ item, title = `Not sent. ${item.summary}`, className }) {
  const outbox = useOutbox();
  const discard = useDiscard();
  const mended = withoutWhatIsGone(item);
  return (
    <Banner kind="danger" title={title} text={sentenceFor(item.failure)} className={className}>
      <View className="flex-row gap-2">
        <Button label="Discard" look="card" onPress={() => discard(item)} className="grow" />
        {metNewerCopy(item) ? (
          <Button label="Compare" onPress={() => router.push(versionsPath(item))} className="grow" />
        ) : (
          <Button
            label={mended ? 'Send without' : 'Retry'}
            onPress={() => outbox.retry(item.id, mended)}
            className="shrink grow"
          />
        )}
      </View>
    </Banner>
  );
}
