import type * as SecureStore from 'react-native-keychain';

import type { Keychain, KeyValueStorage } from 'src/platform';

const SERVICE = 'com.fieldtally.app.refreshToken';

/** iOS keeps keychain items after an uninstall, but not this storage key. */
const INSTALLATION_MARKER_KEY = 'keychain.writtenByThisInstallation';

export function createKeychain(
  secureStore: typeof SecureStore,
  storage: KeyValueStorage,
): Keychain {
  async function removeRefreshToken(): Promise<void> {
    // Removed first, so that the token is unusable even if the reset fails.
    storage.removeItem(INSTALLATION_MARKER_KEY);
    await secureStore.resetGenericPassword({ service: SERVICE });
  }

  async function getRefreshToken(): Promise<string | null> {
    if (storage.getItem(INSTALLATION_MARKER_KEY) === null) {
      await removeRefreshToken();
      return null;
    }
    const item = await secureStore.getGenericPassword({ service: SERVICE });
    return item ? item.password : null;
  }

  async function setRefreshToken(refreshToken: string): Promise<void> {
    await secureStore.setGenericPassword('refreshToken', refreshToken, {
      service: SERVICE,
      accessible: secureStore.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    storage.setItem(INSTALLATION_MARKER_KEY, 'true');
  }

  return { getRefreshToken, setRefreshToken, removeRefreshToken };
}
