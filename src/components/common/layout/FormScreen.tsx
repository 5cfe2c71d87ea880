import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { Banner } from 'src/components/common/feedback/Banner';
import { sizes, spacing } from 'src/theme';

import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { useBottomInset } from './useBottomInset';

/** Keeps the focused field's error or first suggestion above the keyboard. */
const FOCUSED_FIELD_CLEARANCE = sizes.row + spacing.lg;

interface FormScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Stays above the keyboard. */
  footer: ReactNode;
  /** A failure that belongs to no field. It is shown above `footer`. */
  errorMessage?: string | null;
}

export function FormScreen({
  header,
  children,
  footer,
  errorMessage,
}: FormScreenProps) {
  const bottomInset = useBottomInset();
  // The keyboard covers the tab bar, so the footer rises that much less.
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomInset + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: tabBarHeight + bottomInset }}>
        <ScreenFooter
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {errorMessage ? (
            <Banner tone="danger" message={errorMessage} />
          ) : null}
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
    paddingHorizontal: spacing.gutter,
  },
});
