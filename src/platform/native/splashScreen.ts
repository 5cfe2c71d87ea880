import BootSplash from 'react-native-bootsplash';

import type { SplashScreen } from 'src/platform';

export const splashScreen: SplashScreen = {
  hide: () => BootSplash.hide({ fade: true }),
};
