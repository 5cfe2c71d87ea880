import type { LatLng, Region } from 'react-native-maps';

import type { MapPosition, MapScale } from 'src/platform';

/** About one kilometre. */
const MARGIN_DEGREES = 0.01;

/**
 * Returns a point south and a point north of each position. Fitting the camera to
 * a single position would zoom in to the maximum level.
 */
export function getCoordinatesToFit(
  positions: readonly Pick<MapPosition, 'lat' | 'lng'>[],
): LatLng[] {
  return positions.flatMap(({ lat, lng }) => [
    { latitude: Math.max(lat - MARGIN_DEGREES, -90), longitude: lng },
    { latitude: Math.min(lat + MARGIN_DEGREES, 90), longitude: lng },
  ]);
}

/** `width` is that of the map, in points. */
export function getMapScale(region: Region, width: number): MapScale {
  // A region across the antimeridian can have a negative delta.
  const { latitude, longitudeDelta } = region;
  const lng =
    (longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta) / width;
  return { lat: lng * Math.cos((latitude * Math.PI) / 180), lng };
}
