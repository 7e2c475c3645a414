import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '@/services/map';

/** The sizes at which a board's dimensions are in points. On any other screen they are multiplied by `scale`. */
const LANDSCAPE_REFERENCE: Size = { width: 1060, height: 820 };
const PORTRAIT_REFERENCE: Size = { width: 620, height: 1120 };
const LANDSCAPE_MARGIN = 52;
const PORTRAIT_MARGIN = 32;

export interface BoardLayout {
  isLandscape: boolean;
  scale: number;
  padding: { paddingTop: number; paddingRight: number; paddingBottom: number; paddingLeft: number };
}

export function useBoardLayout(): BoardLayout {
  const { width, height } = useWindowDimensions();
  const safeArea = useSafeAreaInsets();
  const isLandscape = width > height;
  const reference = isLandscape ? LANDSCAPE_REFERENCE : PORTRAIT_REFERENCE;
  const scale = Math.min(
    (width - safeArea.left - safeArea.right) / reference.width,
    (height - safeArea.top - safeArea.bottom) / reference.height,
  );
  const margin = (isLandscape ? LANDSCAPE_MARGIN : PORTRAIT_MARGIN) * scale;
  return {
    isLandscape,
    scale,
    padding: {
      paddingTop: safeArea.top + margin,
      paddingRight: safeArea.right + margin,
      paddingBottom: safeArea.bottom + margin,
      paddingLeft: safeArea.left + margin,
    },
  };
}
