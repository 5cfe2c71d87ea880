import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from 'src/platform';

export function createStorage(): KeyValueStorage {
  const mmkv = createMMKV({
    id: 'fieldtally',
    // By default, MMKV discards all data after an interrupted write.
    recoveryStrategy: 'recover-on-error',
  });

  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => {
      mmkv.remove(key);
    },
  };
}
