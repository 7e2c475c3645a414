import { requestApi } from '@/api/client';
import { snapBounds } from '@/map/bounds';
import { getViewportBounds, projectCoordinate } from '@/map/projection';
import { intersectsRect, padRect } from '@/map/rects';
import { useTheme } from '@/ui/theme';
import { FONTS } from '@/ui/typography';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef } from 'react';
import { useLiveViewport } from './viewport-context';

const MAX_TOWN_COUNT = 8;
const COLLISION_CHECK_INTERVAL_MS = 400;
const CLEARANCE_PX = 6;

/** Hides each town that is cut off by the map's edge or touches a marker or a more prominent town. */
function hideCollidingTowns(layer: HTMLElement, coveredLeftWidth: number): void {
  const markers = layer.parentElement?.querySelectorAll('[data-map-marker]') ?? [];
  const occupiedRects = [...markers].map((marker) => marker.getBoundingClientRect());
  const { left, right } = layer.getBoundingClientRect();
  for (const town of layer.querySelectorAll('span')) {
    const rect = town.getBoundingClientRect();
    const isFree =
      rect.left >= left + coveredLeftWidth &&
      rect.right <= right &&
      !occupiedRects.some((occupied) => intersectsRect(occupied, padRect(rect, CLEARANCE_PX)));
    town.style.opacity = isFree ? '1' : '0';
    if (isFree) occupiedRects.push(rect);
  }
}

/** Stands in for the place names of a phone's base map. */
export function TownLabels({ coveredLeftWidth }: { coveredLeftWidth: number }): ReactElement {
  const theme = useTheme();
  const viewport = useLiveViewport();
  const layerRef = useRef<HTMLDivElement>(null);
  const bbox = snapBounds(getViewportBounds(viewport)).join(',');
  const { data } = useQuery({
    queryKey: ['towns', bbox],
    queryFn: ({ signal }) => requestApi('get', '/places/towns', { query: { bbox }, signal }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  useEffect(() => {
    const intervalId = setInterval(
      () => layerRef.current && hideCollidingTowns(layerRef.current, coveredLeftWidth),
      COLLISION_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [coveredLeftWidth]);

  return (
    <div ref={layerRef} aria-hidden style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}>
      {data?.towns.slice(0, MAX_TOWN_COUNT).map((town) => {
        const { x, y } = projectCoordinate(viewport, town);
        return (
          <span
            key={`${town.lat},${town.lon}`}
            style={{
              position: 'absolute',
              transform: `translate(${x}px, ${y}px) translate(-50%, -50%)`,
              opacity: 0,
              transition: 'opacity 200ms',
              color: theme.labelSecondary,
              font: `10px ${FONTS.semibold}`,
              letterSpacing: 1.6,
              whiteSpace: 'nowrap',
            }}
          >
            {town.name.toUpperCase()}
          </span>
        );
      })}
    </div>
  );
}
