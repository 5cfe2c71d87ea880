import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Icon, Text } from 'src/components/common';
import {
  groupByPosition,
  type LocatedMember,
  type MemberGroup,
} from 'src/components/screens/admin/TeamMap/memberLocations';
import type {
  MapMarker,
  MapPosition,
  MapView as MapViewComponent,
} from 'src/platform';
import {
  createThemedStyles,
  radii,
  shadows,
  spacing,
  useTheme,
} from 'src/theme';
import { formatDayTime } from 'src/utils/dates';

import { MemberMarker } from './MemberMarker';

function getPosition({ id, lastLocation }: LocatedMember): MapPosition {
  return { id, lat: lastLocation.lat, lng: lastLocation.lng };
}

function describeGroup(group: MemberGroup): string {
  const [{ name, lastLocation }] = group;
  const subject = group.length > 1 ? `${group.length} members` : name;
  return `${subject}, reported ${formatDayTime(lastLocation.at)}`;
}

interface MemberMapProps {
  MapView: MapViewComponent;
  members: readonly LocatedMember[];
  selectedIds: readonly string[];
  notice: string | null;
  bottomInset: number;
  now: Date;
  onSelect(memberIds: string[]): void;
  onTilesLoaded(): void;
}

export function MemberMap({
  MapView,
  members,
  selectedIds,
  notice,
  bottomInset,
  now,
  onSelect,
  onTilesLoaded,
}: MemberMapProps) {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const [scale, setScale] = useState({ lat: 0, lng: 0 });
  const groups = useMemo(
    () => groupByPosition(members, scale),
    [members, scale],
  );
  const markers = groups.map(
    (group): MapMarker => ({
      ...getPosition(group[0]),
      accessibilityLabel: describeGroup(group),
      content: (
        <MemberMarker
          group={group}
          isSelected={group.some(member => selectedIds.includes(member.id))}
          now={now}
        />
      ),
    }),
  );

  function selectGroup(markerId: string) {
    const group = groups.find(([member]) => member.id === markerId) ?? [];
    onSelect(group.map(member => member.id));
  }

  return (
    <View style={styles.map}>
      <MapView
        positions={members.map(getPosition)}
        markers={markers}
        colorScheme={colorScheme}
        bottomInset={bottomInset}
        style={styles.map}
        onMarkerPress={selectGroup}
        onScaleChange={setScale}
        onTilesLoaded={onTilesLoaded}
      />
      {notice ? (
        <View style={styles.notice}>
          <Icon name="map-marker-off-outline" size="sm" color="secondary" />
          <Text
            variant="caption"
            weight="medium"
            color="secondary"
            style={styles.noticeText}
          >
            {notice}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1 },
  notice: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.sheet,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  noticeText: { flexShrink: 1 },
}));
