import { View, type ViewProps } from 'react-native';

import { createThemedStyles, spacing } from 'src/theme';

import { useBottomInset } from './useBottomInset';

export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.md;
  return <View {...props} style={[styles.footer, { paddingBottom }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
