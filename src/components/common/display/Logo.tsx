import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { sizes, useTheme } from 'src/theme';

const PIN_PATH =
  'M54,27C43.5,27 35,35.5 35,46C35,57.6 46.4,72.6 51.7,78.9C52.9,80.35 55.1,80.35 56.3,78.9C61.6,72.6 73,57.6 73,46C73,35.5 64.5,27 54,27ZM43.53,48.47A2.5,2.5 0 0 1 47.07,44.93L51.3,49.16L60.73,39.73A2.5,2.5 0 0 1 64.27,43.27L53.07,54.47A2.5,2.5 0 0 1 49.53,54.47Z';

/** The app icon, as drawn in `artwork/`. */
export function Logo() {
  const { logo } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={sizes.logo} height={sizes.logo} viewBox="12 12 84 84">
        <Rect x="12" y="12" width="84" height="84" rx="26" fill={logo.tile} />
        <Path d={PIN_PATH} fillRule="evenodd" fill={logo.pin} />
      </Svg>
    </View>
  );
}
