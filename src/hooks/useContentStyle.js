import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, size, spacing } from '../theme/metrics';

/** Returns the style of a screen's content: a centred column clear of notches and the home bar. */
export function useContentStyle() {
  const insets = useSafeAreaInsets();
  return {
    ...contentColumn,
    maxWidth: size.contentWidth + insets.left + insets.right,
    paddingTop: spacing.page,
    paddingLeft: spacing.page + insets.left,
    paddingRight: spacing.page + insets.right,
    paddingBottom: spacing.page + insets.bottom,
  };
}
