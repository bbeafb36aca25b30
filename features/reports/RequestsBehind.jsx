import { useIsFocused } from 'expo-router';
import { FlatList } from 'react-native';
import { Dialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { MorePages } from '@/components/MorePages';
import { RequestListCard } from '@/features/requests/RequestListCard';
import { readMoreOf } from '@/store/usePagedQuery';
import { useRequestsBehind } from './queries';

/** The requests behind a bar. It steps aside while one of them is open, and is there again on the way back. */
export function RequestsBehind({ bar, onClose }) {
  const query = useRequestsBehind(bar.filter);
  if (!useIsFocused()) return null;

  return (
    <Dialog tall title={bar.name} onClose={onClose}>
      <Loaded query={query}>
        {(requests) => (
          <FlatList
            data={requests}
            contentContainerClassName="gap-2 px-4 pb-4 pt-1"
            renderItem={({ item }) => <RequestListCard request={item} withDay />}
            onEndReached={readMoreOf(query)}
            ListEmptyComponent={<EmptyState icon="calendar-outline" title="No bookings count here" />}
            ListFooterComponent={<MorePages query={query} look="soft" />}
          />
        )}
      </Loaded>
    </Dialog>
  );
}
