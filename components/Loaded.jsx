import { View } from 'react-native';
import { sentenceFor } from '@/constants/refusals';
import { useIsOnline } from '@/utils/connection';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function Skeleton({ rows = 4 }) {
  return (
    <View role="progressbar" aria-label="Loading" className="w-full max-w-3xl gap-3 self-center p-3">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="gap-3 rounded-lg border border-line bg-card p-4">
          <View className="h-4 w-2/5 rounded-sm bg-fill" />
          <View className="h-3 w-4/5 rounded-sm bg-fill" />
        </View>
      ))}
    </View>
  );
}

/** Calls its child with a query's data. Until there is some, it shows a skeleton, or the cause and Retry. */
export function Loaded({ query, skeleton = <Skeleton />, children }) {
  const online = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  // A query with no data forgets its error each time that it tries again.
  if (online && !query.error && !query.errorUpdateCount) return skeleton;

  const cutOff = !query.error || query.error.key === 'unreachable';
  return (
    <EmptyState
      icon={cutOff ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={cutOff ? 'Not on this device yet' : 'This could not be loaded'}
      text={cutOff ? 'Gateboard cannot be reached. This will load when you have a signal.' : sentenceFor(query.error)}
    >
      <Button label="Retry" icon="refresh" onPress={() => query.refetch()} />
    </EmptyState>
  );
}
