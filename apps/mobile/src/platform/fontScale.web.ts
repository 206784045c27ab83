import { Dimensions } from 'react-native';

/** A browser zooms the whole page instead, so there is no change to listen for. */
export function useFontScale(): number {
  return Dimensions.get('window').fontScale;
}
