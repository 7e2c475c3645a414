import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { Schemas } from '@/api/client';
import type { Coordinate } from '@/geometry/coordinates';
import { getBounds } from '@/map/bounds';
import { Shoreline } from '@/map/components/Shoreline';
import { decodePolyline } from '@/map/polyline';
import { createViewport, fitViewport, NO_INSETS, projectCoordinate, type Viewport } from '@/map/projection';
import type { Point, Size } from '@/services/map';
import { useTheme } from '@/ui/theme';

const MAX_ZOOM = 15.5;
const PADDING_RATIO = 0.14;
/** Closer points add nothing that can be seen, and a long track has tens of thousands. */
const MIN_STEP_PT = 1;

export interface TrackShapes {
  lines: Coordinate[][];
  onWaveLines?: Coordinate[][];
  wakes?: (Coordinate & { id: string })[];
}

interface TrackMapProps extends TrackShapes {
  size: Size;
  /** The height at the top that the track stays out of. */
  topInset?: number;
  isThumbnail?: boolean;
}

export function decodeTrackShapes({ lines, onWaveLines, wakes }: Schemas['PublicSession']): TrackShapes {
  return { lines: lines.map(decodePolyline), onWaveLines: onWaveLines.map(decodePolyline), wakes };
}

function createPathData(viewport: Viewport, lines: Coordinate[][]): string {
  const commands: string[] = [];
  for (const line of lines) {
    let previous: Point | null = null;
    for (const coordinate of line) {
      const point = projectCoordinate(viewport, coordinate);
      if (previous && Math.hypot(point.x - previous.x, point.y - previous.y) < MIN_STEP_PT) continue;
      commands.push(`${previous ? 'L' : 'M'}${point.x.toFixed(1)} ${point.y.toFixed(1)}`);
      // A line of one point still draws its round cap.
      if (!previous) commands.push('l0 0');
      previous = point;
    }
  }
  return commands.join('');
}

/** A track on the shoreline, with its on-wave stretches and the places where it met a wake. */
export function TrackMap({
  lines,
  onWaveLines = [],
  wakes = [],
  size,
  topInset = 0,
  isThumbnail,
}: TrackMapProps): ReactElement | null {
  const theme = useTheme();
  const coordinates = lines.flat();
  if (coordinates.length === 0) return null;

  const clearSize = { width: size.width, height: size.height - topInset };
  const paddingPt = PADDING_RATIO * clearSize.height;
  const camera = fitViewport(getBounds(coordinates), clearSize, { paddingPt, maxZoom: MAX_ZOOM });
  const viewport = createViewport(camera, size, { ...NO_INSETS, top: topInset });
  const lineProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <Svg width={size.width} height={size.height}>
      <Rect width={size.width} height={size.height} fill={theme.water} />
      <Shoreline viewport={viewport} shoreBandPt={isThumbnail ? 4 : 10} />
      <Path
        {...lineProps}
        d={createPathData(viewport, lines)}
        stroke={isThumbnail ? theme.accent : theme.labelSecondary}
        strokeWidth={isThumbnail ? 1.75 : 2.25}
      />
      {onWaveLines.length > 0 && (
        <Path
          {...lineProps}
          d={createPathData(viewport, onWaveLines)}
          stroke={theme.accent}
          strokeWidth={4.5}
        />
      )}
      {wakes.map((wake) => {
        const { x, y } = projectCoordinate(viewport, wake);
        return (
          <Circle
            key={wake.id}
            cx={x}
            cy={y}
            r={6.5}
            fill={theme.label}
            stroke={theme.background}
            strokeWidth={2.5}
          />
        );
      })}
    </Svg>
  );
}
