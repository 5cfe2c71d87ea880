import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from 'src/theme';

import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScrollScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

export function ScrollScreen({
  header,
  children,
  footer,
  onRefresh,
}: ScrollScreenProps) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = spacing.xxl + (footer ? 0 : bottomInset);
  return (
    <Screen>
      {header}
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
