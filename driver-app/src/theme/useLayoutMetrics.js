import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;
const MIN_REGULAR_HEIGHT = 700;
const MIN_LARGE_FONT_SCALE = 1.5;

/** `isNarrow` is true on a small phone, and on any phone whose system font leaves as little room. */
export function useLayoutMetrics() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    isLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
