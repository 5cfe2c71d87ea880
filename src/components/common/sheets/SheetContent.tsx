import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from 'src/components/common/display/Text';
import { spacing } from 'src/theme';

export interface SheetContentProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Pinned below `children`, and above the keyboard. */
  footer?: ReactNode;
  /**
   * `padded` and `rows` scroll, with and without a gutter. `fixed` is for
   * content that handles vertical drags itself, such as a list or a picker.
   */
  layout?: 'padded' | 'rows' | 'fixed';
}

function SheetBody({
  title,
  message,
  children,
  footer,
  layout = 'padded',
}: SheetContentProps & { isOpen: boolean }) {
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {message ? <Text color="secondary">{message}</Text> : null}
      </View>
      {layout === 'fixed' ? (
        <View style={styles.body}>{children}</View>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={layout === 'padded' && styles.padded}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

/** Keeps its last props while closing, when the caller has cleared its state. */
export const SheetContent = memo(SheetBody, (_, { isOpen }) => !isOpen);

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  body: { flexGrow: 0, flexShrink: 1 },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
});
