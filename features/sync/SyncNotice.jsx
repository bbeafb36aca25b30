import { View } from 'react-native';
import { WaitingBadge } from '@/components/Badge';
import { useOutboxItems } from '@/store/outbox/useOutbox';
import { NotSent } from './NotSent';

/** What this device has not yet got through to the server about a request. */
export function SyncNotice({ request }) {
  const refused = useOutboxItems((item) => item.requestId === request.id && item.patch && item.state === 'refused');
  return (
    <>
      {request.unsent && (
        <View className="flex-row">
          <WaitingBadge />
        </View>
      )}
      {refused.map((item) => (
        <NotSent key={item.id} item={item} />
      ))}
    </>
  );
}
