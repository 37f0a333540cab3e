import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';

/** Returns true at a system text size at which side-by-side content must stack, or words would break. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE_LIMIT;
}
