import { Badge, IconCircle, ListRow } from 'src/components/common';
import { useLocationAccess } from 'src/hooks/location';
import type { LocationPermission } from 'src/platform';

const DESCRIPTIONS: Record<LocationPermission, string> = {
  granted: 'Shared with your manager only while the app is open',
  requestable: 'Tap to attach it to entries',
  blocked: "Tap to allow it in your phone's settings",
};

export function LocationRow() {
  const { permission, changePermission } = useLocationAccess();
  return (
    <ListRow
      title="Location"
      subtitle={permission && DESCRIPTIONS[permission]}
      subtitleLineCount={4}
      leading={<IconCircle icon="map-marker-outline" tone="info" />}
      trailing={
        permission === 'granted' ? (
          <Badge label="On" />
        ) : (
          <Badge label="Off" tone="neutral" />
        )
      }
      hasChevron
      onPress={changePermission}
    />
  );
}
