import { StyleSheet, View } from 'react-native';

import { Icon, Text } from 'src/components/common';
import { useLocationAccess } from 'src/hooks/location';
import { spacing } from 'src/theme';

export function LocationNote() {
  const isGranted = useLocationAccess().permission === 'granted';
  return (
    <View style={styles.note}>
      <Icon
        name={isGranted ? 'map-marker-check-outline' : 'map-marker-off-outline'}
        size="sm"
        color={isGranted ? 'brand' : 'tertiary'}
      />
      <Text variant="caption" color="tertiary" style={styles.text}>
        {isGranted
          ? 'Your location will be attached'
          : 'No location will be attached. You can turn it on in Account.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
