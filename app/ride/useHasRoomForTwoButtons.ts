import { useWindowDimensions } from 'react-native';

const MIN_WIDTH = 340;

/** Returns whether "Open in maps" and a second button fit in one row at the current text size. */
export function useHasRoomForTwoButtons(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH;
}
