import { useEffect, useState } from 'react';

import { useIsOnline } from 'src/hooks/services';
import { usePlatform } from 'src/platform';

const TILE_TIMEOUT_MS = 10_000;

export type MapFailure = 'unconfigured' | 'offline' | 'timeout';

interface MapAvailability {
  /** Why the list replaces the map, or `null` while the map is usable. */
  failure: MapFailure | null;
  handleTilesLoaded(): void;
  retryLoading(): void;
}

/** The map reports no tile errors, so a timeout runs while `isRequested`. */
export function useMapAvailability(isRequested: boolean): MapAvailability {
  const { MapView } = usePlatform();
  const isOnline = useIsOnline();
  const [tileStatus, setTileStatus] = useState<
    'loading' | 'loaded' | 'timeout'
  >('loading');

  const isLoadingTiles =
    isRequested && isOnline && MapView !== null && tileStatus === 'loading';
  useEffect(() => {
    if (isLoadingTiles) {
      const timer = setTimeout(() => setTileStatus('timeout'), TILE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isLoadingTiles]);

  function getFailure(): MapFailure | null {
    if (!isOnline) {
      return 'offline';
    }
    if (!MapView) {
      return 'unconfigured';
    }
    return tileStatus === 'timeout' ? 'timeout' : null;
  }

  return {
    failure: getFailure(),
    handleTilesLoaded: () => setTileStatus('loaded'),
    retryLoading: () => setTileStatus('loading'),
  };
}
