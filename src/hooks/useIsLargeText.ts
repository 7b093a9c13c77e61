import { useWindowDimensions } from 'react-native';
import { fontScales } from '../theme/tokens';

/** True if the system font is so large that a row must give the width of its decoration to its text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= fontScales.large;
}
