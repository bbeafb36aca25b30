import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useOutboxItems } from '@/store/outbox/useOutbox';
import { useIsOnline } from '@/utils/connection';
import { NotSent } from './NotSent';

/** Under a section's header: says when there is no signal, and when a write was refused. */
export function SyncStrip() {
  const online = useIsOnline();
  const [refused] = useOutboxItems((item) => item.state === 'refused');
  if (refused) return <NotSent item={refused} className="m-3" />;
  if (online) return null;
  return (
    <View role="status" className="flex-row items-center gap-2 bg-warningTint px-4 py-2">
      <Icon name="cloud-offline-outline" size={18} tone="warning" />
      <Text size="small" tone="warning" className="flex-1">
        Offline. What you book is sent when you have a signal.
      </Text>
    </View>
  );
}
