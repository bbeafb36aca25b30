import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Text } from '@/components/Text';
import { RequestDetail } from '@/features/requests/detail/RequestDetail';

/** A request beside the grid, on a screen with room for both. */
export function DetailPanel({ requestId, onExpand, onClose }) {
  return (
    <View role="complementary" aria-label="Booking details" className="w-[392px] border-l border-line bg-page">
      <View className="flex-row items-center border-b border-line bg-card pl-4 pr-1">
        <Text weight="semibold" className="flex-1">
          Request
        </Text>
        <IconButton label="Open as a page" icon="expand-outline" look="card" onPress={onExpand} />
        <IconButton label="Close details" icon="close" look="card" onPress={onClose} />
      </View>
      <ErrorBoundary key={requestId}>
        <RequestDetail requestId={requestId} />
      </ErrorBoundary>
    </View>
  );
}
