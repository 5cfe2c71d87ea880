import type { LocationPermission, LocationProvider } from 'src/platform';

const POSITION_OPTIONS = { maximumAge: 120_000, timeout: 15_000 };

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
};

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSIONS[state];
}

/** Shows the browser's prompt when the permission is undecided. */
function getPosition(): Promise<GeolocationPosition | null> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      resolve,
      () => resolve(null),
      POSITION_OPTIONS,
    ),
  );
}

export const location: LocationProvider = {
  getPermission,
  async requestPermission() {
    await getPosition();
    return getPermission();
  },
  async openSettings() {
    console.info("Change the location permission in the browser's settings.");
  },
  async getFix() {
    if ((await getPermission()) !== 'granted') {
      return null;
    }
    const position = await getPosition();
    return (
      position && {
        lat: position.coords.latitude,
        lng: position.coords.longitude,
        at: new Date(position.timestamp).toISOString(),
      }
    );
  },
};
