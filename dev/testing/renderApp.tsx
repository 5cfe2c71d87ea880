import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from 'src/App';

import type { Schemas } from './api/route';
import { createPhone, type Phone } from './createPhone';
import type { FakeDevice } from './device';

interface RenderOptions {
  /** Without a user, the app starts signed out. */
  user?: Schemas['User'];
  /** Stores records and sets switches before the app starts. */
  arrange?(phone: Phone): void;
}

export interface RenderedApp extends Phone {
  /** Starts the app again with nothing but what the device has stored. */
  restartApp(): Promise<void>;
}

async function launchApp(device: FakeDevice): Promise<void> {
  device.isSplashScreenVisible = true;
  render(<App platform={device.platform} />);
  await waitFor(() => expect(device.isSplashScreenVisible).toBe(false));
}

/** Renders the whole app on a fake device, against the API stand-in. */
export async function renderApp({
  user,
  arrange,
}: RenderOptions = {}): Promise<RenderedApp> {
  const phone = await createPhone(user);
  arrange?.(phone);
  await launchApp(phone.device);
  return {
    ...phone,
    async restartApp() {
      screen.unmount();
      await launchApp(phone.device);
    },
  };
}
