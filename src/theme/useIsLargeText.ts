import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.4;

/** True when side-by-side text no longer fits and a layout should stack it. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
