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

import { PageDrawing, PageThumbnail } from './CoverPage';

interface FileCoverProps {
  file: LockerFile;
  /** For a list row: without the type badge and the drawn page. */
  isCompact?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A photo or video frame fills the cover; any other file is shown as a page. */
export function FileCover({ file, isCompact = false, style }: FileCoverProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const uri = useThumbnailUri(file);
  const { icon, tone } = getFileAppearance(file.name);
  const isMedia = file.kind === 'image' || file.kind === 'video';

  function renderContent() {
    if (uri) {
      return isMedia ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <PageThumbnail uri={uri} />
      );
    }
    return isMedia || isCompact ? (
      <Icon name={icon} color={tone} size={isCompact ? 'lg' : 'xl'} />
    ) : (
      <PageDrawing tone={tone} />
    );
  }

  return (
    <View
      aria-hidden
      testID={uri && 'thumbnail'}
      style={[styles.cover, { backgroundColor: colors.tint[tone] }, style]}
    >
      {renderContent()}
      {!isCompact && (
        <View style={styles.badge}>
          <Icon name={icon} color={tone} size="sm" />
        </View>
      )}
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
