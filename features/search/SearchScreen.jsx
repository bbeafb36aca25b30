import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { Loaded } from '@/components/Loaded';
import { MorePages } from '@/components/MorePages';
import { PAGE_COLUMN, Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { RequestListCard } from '@/features/requests/RequestListCard';
import { useProject } from '@/store/project';
import { readMoreOf } from '@/store/usePagedQuery';
import { countOf } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { useKeys } from '@/utils/useKeys';
import { useRequestSearch } from './queries';

const TYPING_PAUSE_MS = 200;

function Tally({ found: { data, partial, hasNextPage } }) {
  if (partial) {
    return (
      <Banner
        kind="warning"
        icon="cloud-offline-outline"
        text="No signal, so this searches only the days on this device."
      />
    );
  }
  if (data.length === 0) return null;
  return (
    <Text role="status" size="small" tone="textSoft" className="px-1">
      {hasNextPage ? `The latest ${data.length} matches` : countOf(data.length, 'match', 'matches')}
    </Text>
  );
}

function Results({ query }) {
  const found = useRequestSearch(query);
  return (
    <Loaded query={found}>
      {(requests) => (
        <FlatList
          data={requests}
          renderItem={({ item }) => <RequestListCard request={item} withDay />}
          keyboardShouldPersistTaps="handled"
          onEndReached={readMoreOf(found)}
          contentContainerClassName={`${PAGE_COLUMN} gap-2 p-3`}
          ListHeaderComponent={<Tally found={found} />}
          ListEmptyComponent={
            <EmptyState icon="search" title="No booking matches" text="Check the spelling, or try fewer words." />
          }
          ListFooterComponent={<MorePages query={found} look="card" />}
        />
      )}
    </Loaded>
  );
}

export function SearchScreen() {
  const field = useRef(null);
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  useKeys({ 'command+k': () => field.current.focus() });

  return (
    <TaskScreen title="Search" backTo={projectPath(useProject().id)}>
      <View className="w-full max-w-3xl self-center px-3 pt-3">
        <SearchField ref={field} label="Search bookings" value={typed} onChange={setTyped} autoFocus />
      </View>
      {query ? (
        <Results query={query} />
      ) : (
        <Page>
          <EmptyState
            icon="search"
            title="Find any booking"
            text="Type its number, like #142, or words from its title, company, load or notes."
          />
        </Page>
      )}
    </TaskScreen>
  );
}
