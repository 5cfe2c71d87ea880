import { Appearance } from 'react-native';

import type { SystemAppearance } from 'src/platform';

export const appearance: SystemAppearance = {
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
};
