import type Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import type {
  LocationFix,
  LocationPermission,
  LocationProvider,
} from 'src/platform';

const MAX_FIX_AGE_MS = 2 * 60_000;

/** On Android, this needs a network but works indoors and with approximate permission. */
const NETWORK_FIX_OPTIONS = { enableHighAccuracy: false, timeout: 5_000 };
const SATELLITE_FIX_OPTIONS = { enableHighAccuracy: true, timeout: 20_000 };

export function createLocationProvider(
  geolocation: typeof Geolocation,
): LocationProvider {
  geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // `playServices` ignores `timeout` and crashes on concurrent requests.
    locationProvider: 'android',
  });

  // Android reports `blocked` only as the result of a request, not of a check.
  let wasRequestBlocked = false;

  async function getPermission(): Promise<LocationPermission> {
    const permission = combineStatuses(await checkMultiple(getPermissions()));
    if (permission === 'granted') {
      wasRequestBlocked = false;
    }
    return wasRequestBlocked ? 'blocked' : permission;
  }

  async function requestPermission(): Promise<LocationPermission> {
    const permission = combineStatuses(await requestMultiple(getPermissions()));
    wasRequestBlocked = Platform.OS === 'android' && permission === 'blocked';
    return permission;
  }

  function requestFix(
    options: typeof NETWORK_FIX_OPTIONS,
  ): Promise<LocationFix | null> {
    return new Promise(resolve => {
      geolocation.getCurrentPosition(
        ({ coords, timestamp }) => {
          // iOS can answer with a cached position of any age.
          const isStale = Date.now() - timestamp > MAX_FIX_AGE_MS;
          const at = new Date(timestamp).toISOString();
          resolve(
            isStale
              ? null
              : { lat: coords.latitude, lng: coords.longitude, at },
          );
        },
        () => resolve(null),
        { ...options, maximumAge: MAX_FIX_AGE_MS, distanceFilter: 0 },
      );
    });
  }

  async function getFix(): Promise<LocationFix | null> {
    const permission = await getPermission().catch(() => null);
    if (permission !== 'granted') {
      return null;
    }
    return (
      (await requestFix(NETWORK_FIX_OPTIONS)) ??
      requestFix(SATELLITE_FIX_OPTIONS)
    );
  }

  return {
    getPermission,
    requestPermission,
    getFix,
    openSettings: () => openSettings('application'),
  };
}

function getPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

/** One granted status suffices, because an approximate location is usable. */
function combineStatuses(
  statusByPermission: Record<string, PermissionStatus>,
): LocationPermission {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return statuses.includes(RESULTS.DENIED) ? 'requestable' : 'blocked';
}
