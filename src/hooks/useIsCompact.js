import { useWindowDimensions } from 'react-native';
import { size } from '../theme/metrics';

const MIN_REGULAR_WIDTH = 350;

/** Tells whether a narrow screen or large text leaves no room for side-by-side controls. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, size.contentWidth) / fontScale < MIN_REGULAR_WIDTH;
}
