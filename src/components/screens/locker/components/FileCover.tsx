import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { Icon } from 'src/components/common';
import { getFileAppearance } from 'src/components/screens/shared/FileIcon';
import { useThumbnailUri } from 'src/hooks/files';
import type { LockerFile } from 'src/networking/locker';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
} from 'src/theme';

const PAGE_ASPECT_RATIO = 1 / Math.SQRT2;
const LINE_WIDTHS = ['100%', '85%', '100%', '60%', '90%', '75%'] as const;

interface FileCoverProps {
  file: LockerFile;
  style: StyleProp<ViewStyle>;
}

/** A photo or video frame fills the cover; any other file is shown as a page. */
export function FileCover({ file, style }: FileCoverProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const uri = useThumbnailUri(file);
  const { icon, tone } = getFileAppearance(file.name);
  const isMedia = file.kind === 'image' || file.kind === 'video';
  const thumbnail = uri ? (
    <Image
      testID="thumbnail"
      source={{ uri }}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
    />
  ) : null;

  return (
    <View
      aria-hidden
      style={[styles.cover, { backgroundColor: colors.tint[tone] }, style]}
    >
      {isMedia ? (
        thumbnail ?? <Icon name={icon} color={tone} size="xl" />
      ) : (
        <View style={styles.page}>
          <View
            style={[styles.heading, { backgroundColor: colors.text[tone] }]}
          />
          {LINE_WIDTHS.map((width, index) => (
            <View key={index} style={[styles.line, { width }]} />
          ))}
          {thumbnail}
        </View>
      )}
      <View style={styles.badge}>
        <Icon name={icon} color={tone} size="sm" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
  },
  page: {
    position: 'absolute',
    top: spacing.lg,
    width: '62%',
    aspectRatio: PAGE_ASPECT_RATIO,
    gap: spacing.sm,
    padding: spacing.md,
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.sheet,
    boxShadow: shadows.card,
  },
  heading: { width: '60%', height: spacing.sm, borderRadius: radii.full },
  line: {
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    width: sizes.circle.sm,
    height: sizes.circle.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
