import { useWindowDimensions } from 'react-native';

const MIN_WIDTH = 340;

/** Returns false if a column of times would leave the task cards too narrow for their text. */
export function useHasTimeColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH;
}
