import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import GoogleMap, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapViewProps } from 'src/platform';

import { getCoordinatesToFit, getMapScale } from './mapCamera';

const EDGE_PADDING = { top: 56, right: 56, bottom: 56, left: 56 };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function MapView(props: MapViewProps) {
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <MarkerMap key={props.colorScheme} {...props} />;
}

function MarkerMap({
  positions,
  markers,
  colorScheme,
  bottomInset,
  style,
  onMarkerPress,
  onScaleChange,
  onTilesLoaded,
}: MapViewProps) {
  const mapRef = useRef<GoogleMap>(null);
  const fittedIdsRef = useRef('');
  const [isReady, setIsReady] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const hasSize = width > 0 && height > 0;

  useEffect(() => {
    const positionIds = positions
      .map(position => position.id)
      .sort()
      .join();
    // Android throws when it fits no coordinates, or a map without a size.
    const canFit = isReady && hasSize && positions.length > 0;
    if (canFit && positionIds !== fittedIdsRef.current) {
      mapRef.current?.fitToCoordinates(getCoordinatesToFit(positions), {
        edgePadding: EDGE_PADDING,
        animated: false,
      });
      fittedIdsRef.current = positionIds;
    }
  }, [positions, isReady, hasSize]);

  return (
    <View style={style} onLayout={event => setSize(event.nativeEvent.layout)}>
      <GoogleMap
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        userInterfaceStyle={colorScheme}
        mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
        toolbarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={() => onTilesLoaded()}
        onRegionChangeComplete={region => {
          if (hasSize) {
            onScaleChange(getMapScale(region, width));
          }
        }}
        style={StyleSheet.absoluteFill}
      >
        {markers.map(marker => (
          <Marker
            key={marker.id}
            identifier={marker.id}
            coordinate={{ latitude: marker.lat, longitude: marker.lng }}
            anchor={CENTER_ANCHOR}
            accessibilityLabel={marker.accessibilityLabel}
            onPress={() => onMarkerPress(marker.id)}
          >
            {marker.content}
          </Marker>
        ))}
      </GoogleMap>
    </View>
  );
}
