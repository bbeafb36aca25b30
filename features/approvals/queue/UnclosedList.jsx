import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { DeskCard } from '../DeskCard';
import { DeskList } from '../DeskList';
import { gateMarkOf } from '../marks';
import { useUnclosed, useWithQueued } from '../queries';

/** Past bookings that nobody completed or voided, the latest first. */
export function UnclosedList({ header, desk, cardFor }) {
  const query = useUnclosed();
  const listed = new Set(query.data?.map(({ id }) => id));
  const requests = useWithQueued(query.data)
    .filter(({ id }) => listed.has(id))
    .reverse();

  return (
    <DeskList
      query={query}
      data={requests}
      ListHeaderComponent={
        <View className="gap-3">
          {header}
          {requests.length > 0 && (
            <Text size="small" tone="textSoft" className="px-1">
              Their time is over, and nothing completes by itself. Complete what came, and void what did not.
            </Text>
          )}
        </View>
      }
      renderItem={({ item, index }) => (
        <DeskCard
          {...cardFor(item)}
          place={index}
          mark={gateMarkOf(item, Date.now())}
          desk={desk}
          actions={['void', 'complete']}
        />
      )}
      empty={
        <EmptyState
          icon="checkmark-done"
          title="Every past booking is closed"
          text="An approved booking comes here when its time is over and nobody has completed it."
        />
      }
    />
  );
}
