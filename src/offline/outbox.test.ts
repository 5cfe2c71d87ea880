import { createMemoryStorage } from 'dev/testing/memoryStorage';
import { ApiError, createResponseError } from 'src/networking/errors';

import { createOutbox } from './outbox';

function createTestOutbox(sendWrite, storage = createMemoryStorage()) {
  return createOutbox({ storage, storageKey: 'outbox', sendWrite });
}

function listSentRecords(sendWrite) {
  return sendWrite.mock.calls.map(([write]) => write.record);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('removes a write that the server accepted', async () => {
  const outbox = createTestOutbox(jest.fn());

  outbox.enqueueWrite('put', { id: 'a' });
  await outbox.flushWrites();

  expect(outbox.store.getState().writes).toEqual([]);
});

it('sends an edit after the write that is in flight', async () => {
  const sendWrite = jest.fn();
  const outbox = createTestOutbox(sendWrite);

  outbox.enqueueWrite('put', { id: 'a', notes: 'first' });
  outbox.enqueueWrite('put', { id: 'a', notes: 'second' });
  outbox.enqueueWrite('put', { id: 'a', notes: 'third' });
  await outbox.flushWrites();

  expect(listSentRecords(sendWrite)).toEqual([
    { id: 'a', notes: 'first' },
    { id: 'a', notes: 'third' },
  ]);
});

it.each([
  ['network', null],
  ['timeout', null],
  ['rate_limited', 429],
  ['internal_error', 500],
])('retries after the error %s', async (code, status) => {
  const sendWrite = jest.fn().mockRejectedValueOnce(new ApiError(code, status));
  const outbox = createTestOutbox(sendWrite);

  outbox.enqueueWrite('put', { id: 'a' });
  await jest.runAllTimersAsync();

  expect(listSentRecords(sendWrite)).toEqual([{ id: 'a' }, { id: 'a' }]);
});

it('keeps a refused write with its reason', async () => {
  const error = new ApiError('validation_failed', 422, { notes: 'too_long' });
  const outbox = createTestOutbox(jest.fn().mockRejectedValue(error));

  outbox.enqueueWrite('put', { id: 'a' });
  await jest.runAllTimersAsync();

  expect(outbox.findWrite('a').refusal).toEqual({
    code: 'validation_failed',
    fields: { notes: 'too_long' },
  });
});

it.each(['validation_failed', 'internal_error'])(
  'sends other writes while one fails with %s',
  async code => {
    const outbox = createTestOutbox(async ({ record }) => {
      if (record.id === 'a') {
        throw new ApiError(code);
      }
    });

    outbox.enqueueWrite('put', { id: 'a' });
    outbox.enqueueWrite('put', { id: 'b' });
    await jest.advanceTimersByTimeAsync(1_000);

    expect(outbox.findWrite('b')).toBeUndefined();
  },
);

it('sends the stored writes of an earlier run', async () => {
  const storage = createMemoryStorage();
  const stoppedOutbox = createTestOutbox(jest.fn(), storage);
  stoppedOutbox.stopSending();
  stoppedOutbox.enqueueWrite('put', { id: 'a' });
  const sendWrite = jest.fn();

  await createTestOutbox(sendWrite, storage).flushWrites();

  expect(listSentRecords(sendWrite)).toEqual([{ id: 'a' }]);
});

it('rejects syncRecord with the error that stopped the write', async () => {
  const error = new ApiError('offline');
  const outbox = createTestOutbox(jest.fn().mockRejectedValue(error));

  outbox.enqueueWrite('put', { id: 'a' });

  await expect(outbox.syncRecord('a')).rejects.toBe(error);
});

it('retries after a 5xx response with the error code of a gateway', async () => {
  const error = createResponseError(503, { code: 'ServiceUnavailable' });
  const sendWrite = jest.fn().mockRejectedValueOnce(error);
  const outbox = createTestOutbox(sendWrite);

  outbox.enqueueWrite('put', { id: 'a' });
  await jest.runAllTimersAsync();

  expect(outbox.store.getState().writes).toEqual([]);
});
