import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ToastHost } from 'src/components/common/feedback/Toast';

import { useHasOpenSheet } from './sheetStack';

/**
 * Renders sheets above `children`, and toasts above both. A sheet's content sees
 * the contexts that surround this host, so it belongs inside every provider.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const hasOpenSheet = useHasOpenSheet();
  return (
    <>
      <Portal.Host>
        <View
          aria-hidden={hasOpenSheet}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
