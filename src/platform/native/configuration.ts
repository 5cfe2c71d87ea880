import { Platform } from 'react-native';

import type { Configuration } from 'src/platform';

const DEVELOPMENT_API_PORT = 8000;
const ANDROID_EMULATOR_HOST = '10.0.2.2';

export function createConfiguration(
  apiUrl: string | undefined,
  isDebugBuild: boolean,
): Configuration {
  if (!isDebugBuild && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `A release build requires an https:// API_URL, got API_URL=${apiUrl}`,
    );
  }
  return { apiUrl: (apiUrl || getDevelopmentApiUrl()).replace(/\/+$/, '') };
}

function getDevelopmentApiUrl(): string {
  const host = Platform.OS === 'android' ? ANDROID_EMULATOR_HOST : 'localhost';
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}
