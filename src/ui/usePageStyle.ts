import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from './metrics';

/** Returns the `contentContainerStyle` of a page: centered on a tablet and clear of notches and the home bar. */
export function usePageStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const sideInset = Math.max(insets.left, insets.right);
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * sideInset,
    alignSelf: 'center',
    gap: 12,
    paddingTop: 8,
    paddingHorizontal: PAGE_MARGIN + sideInset,
    paddingBottom: PAGE_MARGIN + insets.bottom,
  };
}
