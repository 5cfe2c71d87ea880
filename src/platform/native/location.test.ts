import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { createLocationProvider } from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FIX = { lat: 52.5, lng: 13.4, at: '2027-01-12T10:00:00.000Z' };

/** `network` and `satellite` are the time of a position; omitted means timeout. */
function createProvider({ network, satellite } = {}) {
  return createLocationProvider({
    setRNConfiguration: () => {},
    getCurrentPosition(onSuccess, onError, { enableHighAccuracy }) {
      const at = enableHighAccuracy ? satellite : network;
      const coords = { latitude: FIX.lat, longitude: FIX.lng };
      return at
        ? onSuccess({ coords, timestamp: Date.parse(at) })
        : onError({ code: 3 });
    },
  });
}

function setStatuses(permissionFunction, fine, coarse = fine) {
  permissionFunction.mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-12T10:01:00Z') });
  jest.replaceProperty(Platform, 'OS', 'android');
  setStatuses(checkMultiple, 'granted');
});

describe('permission', () => {
  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'granted'],
    ['denied', 'denied', 'requestable'],
    ['blocked', 'blocked', 'blocked'],
    ['unavailable', 'unavailable', 'blocked'],
  ])('maps fine=%s and coarse=%s to %s', async (fine, coarse, expected) => {
    setStatuses(requestMultiple, fine, coarse);

    expect(await createProvider().requestPermission()).toBe(expected);
  });

  it('stays blocked after a blocked request on Android', async () => {
    const provider = createProvider();
    setStatuses(checkMultiple, 'denied');
    setStatuses(requestMultiple, 'blocked');

    await provider.requestPermission();

    expect(await provider.getPermission()).toBe('blocked');
  });

  it('is granted after the user unblocks it in the settings', async () => {
    const provider = createProvider();
    setStatuses(requestMultiple, 'blocked');
    await provider.requestPermission();

    setStatuses(checkMultiple, 'granted');

    expect(await provider.getPermission()).toBe('granted');
  });
});

describe('getFix', () => {
  it('returns the position with the time of its measurement', async () => {
    expect(await createProvider({ network: FIX.at }).getFix()).toEqual(FIX);
  });

  it('uses satellites when the network position times out', async () => {
    expect(await createProvider({ satellite: FIX.at }).getFix()).toEqual(FIX);
  });

  it('discards a position that is older than two minutes', async () => {
    const provider = createProvider({ network: '2027-01-12T09:58:59Z' });

    expect(await provider.getFix()).toBeNull();
  });

  it('returns null when both requests time out', async () => {
    expect(await createProvider().getFix()).toBeNull();
  });

  it('returns null without permission', async () => {
    setStatuses(checkMultiple, 'denied');

    expect(await createProvider({ network: FIX.at }).getFix()).toBeNull();
  });

  it('returns null when the permission check rejects', async () => {
    checkMultiple.mockRejectedValue(new Error('No activity'));

    expect(await createProvider({ network: FIX.at }).getFix()).toBeNull();
  });
});
