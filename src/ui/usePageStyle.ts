import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from './metrics';

const MIN_COLUMNS_WINDOW_WIDTH = 960;
const MAX_COLUMNS_WIDTH = 1120;

export function useHasRoomForColumns(): boolean {
  return useWindowDimensions().width >= MIN_COLUMNS_WINDOW_WIDTH;
}

/** Returns the `contentContainerStyle` of a page: centered on a tablet and clear of notches and the home bar. */
export function usePageStyle({ hasColumns = false } = {}): ViewStyle {
  const insets = useSafeAreaInsets();
  const maxWidth = useHasRoomForColumns() && hasColumns ? MAX_COLUMNS_WIDTH : MAX_CONTENT_WIDTH;
  const sideInset = Math.max(insets.left, insets.right);
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: maxWidth + 2 * sideInset,
    alignSelf: 'center',
    gap: 12,
    paddingTop: 8,
    paddingHorizontal: PAGE_MARGIN + sideInset,
    paddingBottom: PAGE_MARGIN + insets.bottom,
  };
}
