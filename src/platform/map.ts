import type { ComponentType, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapMarker {
  id: string;
  lat: number;
  lng: number;
  accessibilityLabel: string;
  /** Rendered centred on the coordinate. */
  content: ReactElement;
}

export interface MapViewProps {
  /** The camera fits these on mount and when the set of ids changes. */
  markers: readonly MapMarker[];
  colorScheme: 'light' | 'dark';
  /** Height in points that an overlay covers at the bottom of the map. */
  bottomInset: number;
  style?: StyleProp<ViewStyle>;
  onMarkerPress(markerId: string): void;
  /** Not called when tiles fail to load, so callers apply their own timeout. */
  onTilesLoaded(): void;
}

export type MapView = ComponentType<MapViewProps>;
