import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePagedQuery } from './usePagedQuery';

const queryKey = ['loads'];

/** A list that has its page 5. Each read stays in `calls` until the test answers it. */
async function openList() {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } } });
  const calls = [];
  const options = {
    queryKey,
    queryFn: ({ pageParam }) => new Promise((resolve) => calls.push(() => resolve(pageParam))),
    initialData: { pages: [5], pageParams: [5] },
    initialPageParam: 5,
    getNextPageParam: (page) => page + 1,
    getPreviousPageParam: (page) => page - 1,
  };
  const wrapper = ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  const list = await renderHook(() => usePagedQuery(options), { wrapper });
  async function answer() {
    await waitFor(() => expect(calls).toHaveLength(1));
    await act(async () => calls.pop()());
  }
  const start = (step) => act(async () => void step());
  return { ...list, client, calls, answer, start };
}

test.each([
  ['next', [5, 6]],
  ['previous', [4, 5]],
])('the %s page comes once, though it was asked for twice during a refresh', async (direction, pages) => {
  const { result, client, calls, answer, start } = await openList();
  await start(() => client.invalidateQueries());
  await start(() => result.current[direction].load());
  expect(result.current[direction].busy).toBe(true);
  await start(() => result.current[direction].load());

  await answer();
  await answer();
  await waitFor(() => expect(result.current).toMatchObject({ data: { pages }, [direction]: { busy: false } }));
  expect(calls).toEqual([]);
});

test('a page comes though a refresh has cut its first read short', async () => {
  const { result, client, calls, answer, start } = await openList();
  await start(() => result.current.next.load());
  await start(() => client.invalidateQueries());
  await start(calls.shift());

  await answer();
  await answer();
  await waitFor(() => expect(result.current).toMatchObject({ data: { pages: [5, 6] }, next: { busy: false } }));
});

test('new pages leave the earlier ones marked as out of date', async () => {
  const { result, client, answer, start } = await openList();
  await start(() => client.invalidateQueries({ refetchType: 'none' }));
  await start(() => result.current.next.load());
  await start(() => result.current.previous.load());
  await answer();
  await answer();
  await waitFor(() => expect(result.current).toMatchObject({ data: { pages: [4, 5, 6] }, previous: { busy: false } }));
  expect(client.getQueryState(queryKey).isInvalidated).toBe(true);
});

test('a page that waits is dropped when its list is closed', async () => {
  const { result, client, calls, answer, start, unmount } = await openList();
  await start(() => client.invalidateQueries());
  await start(() => result.current.next.load());
  await unmount();
  await answer();
  await waitFor(() => expect(client.isFetching()).toBe(0));
  expect(calls).toEqual([]);
});
