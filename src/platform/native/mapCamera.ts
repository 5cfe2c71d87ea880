import type { LatLng } from 'react-native-maps';

import type { MapMarker } from 'src/platform';

/** About one kilometre. */
const MARGIN_DEGREES = 0.01;

/**
 * Returns a point south and a point north of each marker. Fitting the camera to
 * a single position would zoom in to the maximum level.
 */
export function getCoordinatesToFit(
  markers: readonly Pick<MapMarker, 'lat' | 'lng'>[],
): LatLng[] {
  return markers.flatMap(({ lat, lng }) => [
    { latitude: Math.max(lat - MARGIN_DEGREES, -90), longitude: lng },
    { latitude: Math.min(lat + MARGIN_DEGREES, 90), longitude: lng },
  ]);
}
