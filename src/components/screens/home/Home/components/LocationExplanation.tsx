import { StyleSheet, View } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  IconCircle,
  Text,
} from 'src/components/common';
import { useLocationAccess } from 'src/hooks/location';
import { spacing } from 'src/theme';

/** Explains the location permission once, before the system asks for it. */
export function LocationExplanation() {
  const { needsExplanation, dismissExplanation, changePermission } =
    useLocationAccess();
  if (!needsExplanation) {
    return null;
  }

  function allowLocation() {
    dismissExplanation();
    changePermission();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconCircle icon="map-marker-radius-outline" tone="info" />
        <Text variant="subheading" style={styles.title}>
          Add your location?
        </Text>
      </View>
      <Text color="secondary">
        Entries record where you logged them, and your manager sees your last
        position. It is read only while the app is open, never in the
        background.
      </Text>
      <ButtonRow>
        <Button
          size="sm"
          variant="secondary"
          label="Not now"
          onPress={dismissExplanation}
        />
        <Button size="sm" label="Use location" onPress={allowLocation} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
