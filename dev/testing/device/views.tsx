import { Pressable, View } from 'react-native';

import type {
  DatePickerProps,
  FileViewProps,
  MapViewProps,
} from 'src/platform';

// `fireEvent` finds a handler on any ancestor, so a test calls the props of
// these views with it: fireEvent(getByTestId('date-picker'), 'change', date).

export function FakeDatePicker({ accessibilityLabel }: DatePickerProps) {
  return <View testID="date-picker" accessibilityLabel={accessibilityLabel} />;
}

export function FakePdfView({ accessibilityLabel }: FileViewProps) {
  return <View testID="pdf-view" accessibilityLabel={accessibilityLabel} />;
}

export function FakeVideoView({ accessibilityLabel }: FileViewProps) {
  return <View testID="video-view" accessibilityLabel={accessibilityLabel} />;
}

export function FakeMapView({ markers, onMarkerPress }: MapViewProps) {
  return (
    <View testID="map-view">
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          accessibilityRole="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={() => onMarkerPress(marker.id)}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
