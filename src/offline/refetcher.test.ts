import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createRefetcher } from './refetcher';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observeQuery(queryFn) {
  const queryClient = new QueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey: ['entries'],
    queryFn,
  });
  observer.subscribe(() => {});
  return { observer, refetcher: createRefetcher(queryClient) };
}

it('turns 100 events in one second into two refetches', async () => {
  const queryFn = jest.fn().mockResolvedValue([]);
  const { refetcher } = observeQuery(queryFn);
  await jest.advanceTimersByTimeAsync(0);
  queryFn.mockClear();

  for (let eventIndex = 0; eventIndex < 100; eventIndex += 1) {
    refetcher.scheduleRefetch('entries');
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.advanceTimersByTimeAsync(10_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

it('fetches again when the running fetch predates the event', async () => {
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(
      new Promise(resolve => setTimeout(() => resolve('outdated'), 3_000)),
    )
    .mockResolvedValue('current');
  const { observer, refetcher } = observeQuery(queryFn);

  refetcher.scheduleRefetch('entries');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(observer.getCurrentResult().data).toBe('current');
});
