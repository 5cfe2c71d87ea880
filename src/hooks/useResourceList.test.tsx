import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { ApiError } from 'src/networking/errors';

import { SessionContext } from './services';
import { useResourceList } from './useResourceList';

const FILTERS = {};

function renderList(fetchPage) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false } },
  });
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
  const hook = renderHook(() => useResourceList(resource, FILTERS), {
    wrapper,
  });
  return { queryClient, ...hook };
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

describe('after a failed first load', () => {
  async function renderFailedList() {
    const fetchPage = jest
      .fn()
      .mockRejectedValueOnce(new ApiError('unavailable', 503))
      .mockReturnValue(new Promise(() => {}));
    const list = renderList(fetchPage);
    await waitFor(() => expect(list.result.current.errorMessage).toBeTruthy());
    return list;
  }

  it('keeps the error during a background refetch', async () => {
    const { queryClient, result, rerender } = await renderFailedList();

    queryClient.invalidateQueries();
    rerender();

    expect(result.current).toMatchObject({
      isLoading: false,
      errorMessage: expect.stringContaining('unavailable'),
    });
  });

  it("loads visibly for the user's retry", async () => {
    const { result } = await renderFailedList();

    result.current.refresh();

    await waitFor(() => expect(result.current.isLoading).toBe(true));
  });
});
