import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT_LIMIT = 700;

/** Returns true on a short phone, where pictures shrink so that the main action stays on screen. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT;
}
