import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** True when the system text size leaves too little room for one-line rows. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
