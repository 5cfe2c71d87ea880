import type { ComponentType, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapPosition {
  id: string;
  lat: number;
  lng: number;
}

/** The degrees that one point of the screen covers. */
export interface MapScale {
  lat: number;
  lng: number;
}

export interface MapMarker extends MapPosition {
  accessibilityLabel: string;
  /** Rendered centred on the coordinate. */
  content: ReactElement;
}

export interface MapViewProps {
  /** The camera fits these on mount and when the set of ids changes. */
  positions: readonly MapPosition[];
  markers: readonly MapMarker[];
  colorScheme: 'light' | 'dark';
  /** Height in points that an overlay covers at the bottom of the map. */
  bottomInset: number;
  style?: StyleProp<ViewStyle>;
  onMarkerPress(markerId: string): void;
  onScaleChange(scale: MapScale): void;
  /** Not called when tiles fail to load, so callers apply their own timeout. */
  onTilesLoaded(): void;
}

export type MapView = ComponentType<MapViewProps>;
