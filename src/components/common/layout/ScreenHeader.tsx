import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from 'src/components/common/controls/IconButton';
import { Text } from 'src/components/common/display/Text';
import { sizes, spacing } from 'src/theme';

const MIN_TITLE_FONT_SCALE = 0.7;

interface TabHeaderProps {
  title: string;
  /** A line above the title, which then uses a smaller size. */
  caption?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, caption, actions }: TabHeaderProps) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.titles}>
        {caption ? (
          <Text variant="caption" color="tertiary" numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={caption ? 'heading' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={MIN_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const BACK_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface ScreenHeaderProps {
  title: string;
  variant?: keyof typeof BACK_BUTTONS;
  actions?: ReactNode;
}

/** The header of a pushed screen. Its leading button pops that screen. */
export function ScreenHeader({
  title,
  variant = 'back',
  actions,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          {...BACK_BUTTONS[variant]}
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text
        role="heading"
        variant="subheading"
        align="center"
        numberOfLines={1}
        style={styles.titles}
      >
        {title}
      </Text>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  tabHeader: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingLeft: spacing.gutter,
  },
  titles: { flex: 1 },
  side: { flexDirection: 'row', minWidth: sizes.touchTarget },
});
