import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { sentenceFor } from '@/constants/refusals';
import { useOutbox } from '@/store/outbox/useOutbox';

/** A write that the server refused: why, and the ways on. */
export function NotSent({ item, className }) {
  const outbox = useOutbox();
  const newer = item.failure.key === 'stale' && item.failure.details.request;
  const retry = () => outbox.retry(item.id, newer && { args: { ...item.args, seen: newer.updated_at } });
  return (
    <Banner kind="danger" title={`Not sent. ${item.summary}`} text={sentenceFor(item.failure)} className={className}>
      <View className="flex-row gap-2">
        <Button
          label={newer ? 'Keep theirs' : 'Discard'}
          look="card"
          onPress={() => outbox.discard(item.id)}
          className="flex-1"
        />
        <Button label={newer ? 'Keep mine' : 'Retry'} onPress={retry} className="flex-1" />
      </View>
    </Banner>
  );
}
