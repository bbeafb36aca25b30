import { FlatList } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { MorePages } from '@/components/MorePages';
import { PAGE_COLUMN } from '@/components/shell/Page';
import { readMoreOf } from '@/store/usePagedQuery';

const NO_MATCH = <EmptyState icon="search" title="Nobody matches" text="Check the spelling, or try fewer letters." />;

/** The cards of a query that comes in pages. `empty` is for when there are none and nothing is searched for. */
export function DirectoryList({ query, search, empty, ...list }) {
  return (
    <Loaded query={query}>
      {(rows) => (
        <FlatList
          data={rows}
          contentContainerClassName={`${PAGE_COLUMN} px-3 pb-2`}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={12}
          windowSize={5}
          onEndReached={readMoreOf(query)}
          onEndReachedThreshold={0.5}
          ListEmptyComponent={search.trim() ? NO_MATCH : empty}
          ListFooterComponent={<MorePages query={query} />}
          {...list}
        />
      )}
    </Loaded>
  );
}
