import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from 'src/components/common';
import { PlatformContext } from 'src/platform';
import { ThemeProvider } from 'src/theme';

import { createPhone, type Phone } from './createPhone';

/** Renders a common component with its providers, without the app. */
export async function renderComponent(element: ReactElement): Promise<Phone> {
  const phone = await createPhone();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <GestureHandlerRootView>
        <PlatformContext value={phone.device.platform}>
          <ThemeProvider preference="light">
            <OverlayHost>{children}</OverlayHost>
          </ThemeProvider>
        </PlatformContext>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
  return phone;
}
