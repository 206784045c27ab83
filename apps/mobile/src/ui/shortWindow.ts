import { useWindowDimensions } from 'react-native';

/** A phone that is held sideways, or a window of that shape. */
export function useShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < 500 && width > 560;
}
