import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 300;
const MIN_FULL_SIZE_WIDTH = 360;

/** Returns true if the text is so large for the window that rows must wrap or stack. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Returns true on a small phone, or with slightly enlarged text, where numerals take a smaller size. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FULL_SIZE_WIDTH;
}
