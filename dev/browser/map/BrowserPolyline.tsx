import { projectCoordinate } from '@/map/projection';
import type { PolylineProps } from '@/services/map';
import type { ReactElement } from 'react';
import { useLiveViewport } from './viewport-context';

export function BrowserPolyline({ coordinates, color, width, dashPattern }: PolylineProps): ReactElement {
  const viewport = useLiveViewport();
  const points = coordinates.map((coordinate) => projectCoordinate(viewport, coordinate));
  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute', pointerEvents: 'none' }}>
      <polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeDasharray={dashPattern?.join(' ')}
        strokeLinejoin="round"
      />
    </svg>
  );
}
