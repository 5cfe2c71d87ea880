import { useStore } from 'zustand';

import type { ThemePreference } from 'src/theme';

import { useServices } from './services';

interface ThemeSetting {
  preference: ThemePreference;
  setPreference(preference: ThemePreference): void;
}

export function useThemePreference(): ThemeSetting {
  const { preferencesStore } = useServices();
  return {
    preference: useStore(preferencesStore, state => state.theme),
    setPreference: theme => preferencesStore.setState({ theme }),
  };
}
