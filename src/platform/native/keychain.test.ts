import { createMemoryStorage } from 'dev/testing/memoryStorage';

import { createKeychain } from './keychain';

function createSecureStore() {
  const items = new Map();
  return {
    items,
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    setGenericPassword: async (_username, password, { service, accessible }) =>
      items.set(service, { password, accessible }),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
}

let secureStore;
let storage;

beforeEach(async () => {
  secureStore = createSecureStore();
  storage = createMemoryStorage();
  await createKeychain(secureStore, storage).setRefreshToken('token-1');
});

it('returns the token after a restart', async () => {
  const keychain = createKeychain(secureStore, storage);

  expect(await keychain.getRefreshToken()).toBe('token-1');
});

it('restricts the token to this device', () => {
  expect([...secureStore.items.values()]).toEqual([
    { password: 'token-1', accessible: 'thisDeviceOnly' },
  ]);
});

it('erases the token of a previous installation', async () => {
  const keychain = createKeychain(secureStore, createMemoryStorage());

  expect(await keychain.getRefreshToken()).toBeNull();
  expect(secureStore.items.size).toBe(0);
});

it('returns null when the system has deleted the item', async () => {
  secureStore.items.clear();

  const keychain = createKeychain(secureStore, storage);

  expect(await keychain.getRefreshToken()).toBeNull();
});

it('never returns a token whose removal failed', async () => {
  const keychain = createKeychain(secureStore, storage);
  jest
    .spyOn(secureStore, 'resetGenericPassword')
    .mockRejectedValueOnce(new Error('Keystore is unavailable'));

  await expect(keychain.removeRefreshToken()).rejects.toThrow('Keystore');

  expect(await keychain.getRefreshToken()).toBeNull();
});
