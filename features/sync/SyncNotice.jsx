import { View } from 'react-native';
import { WaitingBadge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { slotTakersOf } from '@/store/outbox/lateLandings';
import { useOutboxItems } from '@/store/outbox/useOutbox';
import { NotSent } from './NotSent';

export const SLOT_NOT_HELD = 'Its slot is not held yet. Others see it once it is sent.';

/** What this device has not yet got through to the server about a request. */
export function SyncNotice({ request }) {
  const refused = useOutboxItems((item) => item.requestId === request.id && item.patch && item.state === 'refused');
  const claims = useOutboxItems((item) => item.state === 'waiting' && slotTakersOf(item).includes(request.id));
  return (
    <>
      {request.unsent && (
        <View className="items-start gap-1">
          <WaitingBadge />
          {claims.length > 0 && (
            <Text size="small" tone="textSoft">
              {SLOT_NOT_HELD}
            </Text>
          )}
        </View>
      )}
      {refused.map((item) => (
        <NotSent key={item.id} item={item} />
      ))}
    </>
  );
}
