import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from 'src/components/common';
import { ServicesContext } from 'src/hooks/services';
import { type Platform, PlatformContext } from 'src/platform';
import { Routes } from 'src/routes';
import { createServices } from 'src/services';
import { ThemeProvider } from 'src/theme';

export function App({ platform }: { platform: Platform }) {
  const [services] = useState(() => createServices(platform));
  const theme = useStore(services.preferencesStore, state => state.theme);

  // Not `setEventListener`, which stops listening when a session closes.
  useEffect(
    () =>
      platform.connectivity.subscribe(isOnline =>
        onlineManager.setOnline(isOnline),
      ),
    [platform],
  );

  useEffect(() => {
    const { sessionManager } = services;
    sessionManager.restoreSession().then(platform.splashScreen.hide);
    return sessionManager.suspendSession;
  }, [platform, services]);

  useEffect(() => {
    platform.appearance.setColorScheme(theme);
  }, [platform, theme]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <ThemeProvider preference={theme}>
              <ErrorBoundary>
                <ServicesContext value={services}>
                  <Routes />
                </ServicesContext>
              </ErrorBoundary>
            </ThemeProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
