import type { KeyValueStorage } from 'src/platform';
import { createPersistedStore } from 'src/store/persistedStore';

/** The unsaved values of one form, which survive a restart. */
export interface FormDraft<Values> {
  readValues(): Values | null;
  writeValues(values: Values): void;
  removeValues(): void;
}

export function createFormDraft<Values>(
  storage: KeyValueStorage,
  userId: string,
  formKey: string,
): FormDraft<Values> {
  const storageKey = `draft.${formKey}.${userId}`;
  const store = createPersistedStore<{ values: Values | null }>(
    storage,
    storageKey,
    { values: null },
  );
  return {
    readValues: () => store.getState().values,
    writeValues: values => store.setState({ values }),
    removeValues() {
      store.setState({ values: null });
      storage.removeItem(storageKey);
    },
  };
}
