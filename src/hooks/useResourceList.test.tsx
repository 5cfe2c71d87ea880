import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { SessionContext } from './services';
import { useResourceList } from './useResourceList';

const FILTERS = {};

function renderList(fetchPage) {
  const queryClient = new QueryClient();
  const resource = {
    name: 'notes',
    fetchPage,
    matchesFilters: () => true,
    compareRecords: () => 0,
  };
  const wrapper = ({ children }) => (
    <SessionContext value={{ queryClient }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
  const { result } = renderHook(() => useResourceList(resource, FILTERS), {
    wrapper,
  });
  return { queryClient, result };
}

it('keeps a running refetch when the next page is requested', async () => {
  let firstPageId = 'old';
  const { queryClient, result } = renderList(async (_client, { cursor }) =>
    cursor
      ? { items: [{ id: 'last' }], nextCursor: null }
      : { items: [{ id: firstPageId }], nextCursor: 'next' },
  );
  await waitFor(() => expect(result.current.hasMore).toBe(true));
  firstPageId = 'new';
  queryClient.invalidateQueries();

  result.current.loadMore();

  await waitFor(() => expect(result.current.items).toHaveLength(2));
  expect(result.current.items).toEqual([{ id: 'new' }, { id: 'last' }]);
});
