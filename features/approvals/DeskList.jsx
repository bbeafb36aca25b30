import { FlatList } from 'react-native';
import { Loaded } from '@/components/Loaded';
import { MorePages } from '@/components/MorePages';
import { PAGE_COLUMN } from '@/components/shell/Page';
import { readMoreOf } from '@/store/usePagedQuery';

/** A list of cards that reads more of its `query` as it scrolls. Until that has data, it stands in place of `empty`. */
export function DeskList({ query, empty, ...list }) {
  return (
    <FlatList
      contentContainerClassName={`${PAGE_COLUMN} gap-3 p-3 md:py-6`}
      initialNumToRender={6}
      windowSize={7}
      onEndReachedThreshold={2}
      onEndReached={readMoreOf(query)}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={<MorePages query={query} />}
      {...list}
    />
  );
}

/** A list's name with its length, for the control that switches between lists. */
export const withCount = (label, count) => (count ? `${label} ${count > 99 ? '99+' : count}` : label);
