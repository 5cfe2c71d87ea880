import { View } from 'react-native';

import { Icon, Text } from 'src/components/common';
import {
  formatMarkerTime,
  getLocationAge,
  type MemberGroup,
} from 'src/components/screens/admin/TeamMap/memberLocations';
import { createThemedStyles, radii, sizes, spacing } from 'src/theme';
import { getInitials } from 'src/utils/text';

const TIME_LABEL_HEIGHT = 20;

const TEXT_COLORS = {
  selected: 'onBrand',
  old: 'secondary',
  current: 'onHero',
} as const;

interface MemberMarkerProps {
  group: MemberGroup;
  isSelected: boolean;
  now: Date;
}

export function MemberMarker({ group, isSelected, now }: MemberMarkerProps) {
  const styles = useStyles();
  const [{ name, lastLocation }] = group;
  const isOld = getLocationAge(lastLocation.at, now) === 'old';
  const ageVariant = isOld ? 'old' : 'current';
  const variant = isSelected ? 'selected' : ageVariant;
  const color = TEXT_COLORS[variant];
  return (
    <View style={styles.marker}>
      <View style={[styles.circle, styles[variant]]}>
        {group.length > 1 && (
          <Icon name="account-multiple" size="sm" color={color} />
        )}
        <Text
          variant="label"
          weight="semibold"
          color={color}
          allowFontScaling={false}
        >
          {group.length > 1 ? group.length : getInitials(name)}
        </Text>
      </View>
      <View style={styles.time}>
        <Text
          variant="micro"
          color={isOld ? 'secondary' : 'primary'}
          allowFontScaling={false}
        >
          {formatMarkerTime(lastLocation.at, now)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The padding mirrors the label, which centres the circle on the position.
  marker: { alignItems: 'center', paddingTop: TIME_LABEL_HEIGHT },
  circle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.text.onHero,
  },
  current: { backgroundColor: colors.heroGradient[0] },
  selected: { backgroundColor: colors.brand },
  old: {
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.muted,
  },
  time: {
    justifyContent: 'center',
    height: TIME_LABEL_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.sheet,
  },
}));
