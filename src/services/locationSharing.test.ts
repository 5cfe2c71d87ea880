import { onlineManager } from '@tanstack/react-query';

import { createMemoryStorage } from 'dev/testing/memoryStorage';
import { ApiError } from 'src/networking/errors';

import { createLocationSharing } from './locationSharing';

const FIX = { lat: 59.33, lng: 18.07, at: '2027-01-10T09:00:00.000Z' };
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  onlineManager.setOnline(true);
});

function createSharing(permission) {
  const location = {
    getPermission: jest.fn().mockResolvedValue(permission),
    getFix: jest.fn().mockResolvedValue(FIX),
  };
  const storage = createMemoryStorage();
  const sendRequest = jest.fn();
  const { syncLocation } = createLocationSharing(
    { location, storage },
    { sendRequest },
    'user-1',
  );
  const listMethods = () =>
    sendRequest.mock.calls.map(([config]) => config.method);
  return { location, sendRequest, syncLocation, listMethods };
}

it('reports the fix with the time it was measured', async () => {
  const { sendRequest, syncLocation } = createSharing('granted');

  await syncLocation();

  expect(sendRequest.mock.calls[0][0].data).toEqual(FIX);
});

it.each([
  [14, ['PUT']],
  [15, ['PUT', 'PUT']],
])('after %i minutes has sent %j', async (minuteCount, expectedMethods) => {
  const { syncLocation, listMethods } = createSharing('granted');
  await syncLocation();

  jest.advanceTimersByTime(minuteCount * MINUTE_MS);
  await syncLocation();

  expect(listMethods()).toEqual(expectedMethods);
});

it('requests no fix while it cannot be reported', async () => {
  const { location, syncLocation } = createSharing('granted');
  onlineManager.setOnline(false);

  await syncLocation();

  expect(location.getFix).not.toHaveBeenCalled();
});

it('sends nothing without permission', async () => {
  const { syncLocation, listMethods } = createSharing('blocked');

  await syncLocation();

  expect(listMethods()).toEqual([]);
});

it('clears the location after the permission is withdrawn', async () => {
  const { location, syncLocation, listMethods } = createSharing('granted');
  await syncLocation();

  location.getPermission.mockResolvedValue('blocked');
  await syncLocation();
  await syncLocation();

  expect(listMethods()).toEqual(['PUT', 'DELETE']);
});

it('repeats a clearing request that failed', async () => {
  const { location, sendRequest, syncLocation, listMethods } =
    createSharing('granted');
  await syncLocation();
  location.getPermission.mockResolvedValue('blocked');
  sendRequest.mockRejectedValueOnce(new ApiError('offline'));

  await syncLocation();
  await syncLocation();

  expect(listMethods()).toEqual(['PUT', 'DELETE', 'DELETE']);
});
