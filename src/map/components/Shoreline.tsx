import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useShoreline } from '@/map/hooks/useShoreline';
import { getViewportBounds, projectCoordinate, type Viewport } from '@/map/projection';
import { useTheme } from '@/ui/theme';

interface ShorelineProps {
  viewport: Viewport;
  /** Width of the lighter water along the coast. */
  shoreBandPt?: number;
}

/** Land, its coastline and the shore band, for an `Svg` of the viewport's size. The water is the caller's background. */
export function Shoreline({ viewport, shoreBandPt = 10 }: ShorelineProps): ReactElement | null {
  const theme = useTheme();
  const shoreline = useShoreline(getViewportBounds(viewport));
  if (!shoreline) return null;

  const { pathData } = shoreline;
  const origin = projectCoordinate(viewport, shoreline.origin);
  const scale = 2 ** (viewport.zoom - shoreline.zoom);
  // A stroke is centered on the coast and the land covers its inner half.
  const bandStrokeWidth = (2 * shoreBandPt) / scale;

  return (
    <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`} fill="none" strokeLinejoin="round">
      <Path d={pathData} stroke={theme.shoreBand} strokeOpacity={0.45} strokeWidth={bandStrokeWidth} />
      <Path d={pathData} stroke={theme.shoreBand} strokeWidth={bandStrokeWidth * 0.45} />
      <Path
        d={pathData}
        fill={theme.land}
        fillRule="evenodd"
        stroke={theme.coastline}
        strokeWidth={0.8 / scale}
      />
    </G>
  );
}
