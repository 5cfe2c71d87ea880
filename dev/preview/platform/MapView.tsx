import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from 'src/platform';

const COLORS = {
  light: {
    land: '#edf0ea',
    road: '#ffffff',
    water: '#c5dcec',
    park: '#d8e8d0',
  },
  dark: { land: '#1c232b', road: '#2b343f', water: '#14293b', park: '#1d2f2a' },
};

const EDGE_PADDING = 64;

function getRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Returns the position of `value` within the range of `values`, in percent. */
function getPercentage(value: number, values: number[]): string {
  const minimum = Math.min(...values);
  const range = getRange(values);
  return `${range === 0 ? 50 : ((value - minimum) / range) * 100}%`;
}

/** A decorative drawing that has no relation to the markers' coordinates. */
function Background({ colorScheme }: Pick<MapViewProps, 'colorScheme'>) {
  const { land, road, water, park } = COLORS[colorScheme];
  return (
    <svg
      aria-hidden
      viewBox="0 0 400 800"
      preserveAspectRatio="xMidYMid slice"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    >
      <rect width="400" height="800" fill={land} />
      <path
        d="M30 190l120-20 14 110-116 24zM250 500l120-24 20 130-118 20z"
        fill={park}
      />
      <g fill="none" strokeLinecap="round">
        <path
          d="M-20 470C90 380 170 500 250 390S350 280 420 290"
          stroke={water}
          strokeWidth="26"
        />
        <path
          d="M0 80l400-60M0 190l400-70M0 320l400-80M0 540l400-80M0 670l400-70M0 780l400-60M10 0l90 800M130 0l70 800M210 0l80 800M330 0l70 800"
          stroke={road}
          strokeWidth="3"
        />
        <path
          d="M-10 250C120 330 260 420 410 690M300-10C250 250 130 480 40 810"
          stroke={road}
          strokeWidth="8"
        />
      </g>
    </svg>
  );
}

/** Plots the markers relative to each other. It loads no tiles. */
export function MapView({
  positions,
  markers,
  colorScheme,
  bottomInset,
  style,
  onMarkerPress,
  onScaleChange,
  onTilesLoaded,
}: MapViewProps) {
  const handleMount = useEffectEvent(onTilesLoaded);
  useEffect(() => {
    handleMount();
  }, []);

  const latitudes = positions.map(position => position.lat);
  const longitudes = positions.map(position => position.lng);

  const [size, setSize] = useState({ width: Infinity, height: Infinity });
  const lat =
    getRange(latitudes) / (size.height - 2 * EDGE_PADDING - bottomInset);
  const lng = getRange(longitudes) / (size.width - 2 * EDGE_PADDING);
  const handleScaleChange = useEffectEvent(onScaleChange);
  useEffect(() => {
    handleScaleChange({ lat, lng });
  }, [lat, lng]);

  return (
    <View style={style} onLayout={event => setSize(event.nativeEvent.layout)}>
      <Background colorScheme={colorScheme} />
      <div
        style={{
          position: 'absolute',
          inset: EDGE_PADDING,
          marginBottom: bottomInset,
        }}
      >
        {markers.map(marker => (
          <button
            key={marker.id}
            type="button"
            aria-label={marker.accessibilityLabel}
            onClick={() => onMarkerPress(marker.id)}
            style={{
              all: 'unset',
              position: 'absolute',
              left: getPercentage(marker.lng, longitudes),
              bottom: getPercentage(marker.lat, latitudes),
              width: 'max-content',
              transform: 'translate(-50%, 50%)',
              cursor: 'pointer',
            }}
          >
            {marker.content}
          </button>
        ))}
      </div>
    </View>
  );
}
