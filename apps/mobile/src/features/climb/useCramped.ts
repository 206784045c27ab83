import { useWindowDimensions } from 'react-native';
import { useTextScale } from '@/ui/textScale';

/** The whole card may not fit above the buttons, so it scrolls. Most phones never get here. */
export function useCramped(): boolean {
  const scale = useTextScale();
  return useWindowDimensions().height < 480 + 160 * scale;
}
