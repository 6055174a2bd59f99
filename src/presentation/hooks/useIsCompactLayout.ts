import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 300;

/** Returns true if the text is so large for the window that rows must wrap or stack. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
