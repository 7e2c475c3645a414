import { Fragment, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import type { Coordinate } from '@/geometry/coordinates';
import { createProjection } from '@/on-water/geometry/vectors';
import { findEdgePoint, type PlotterView, toScreenPoint } from '@/on-water/plotter-view';
import { useSpots } from '@/spots/hooks/useSpots';
import { useTheme } from '@/ui/theme';
import { PlotterLabel } from './PlotterLabel';

const LABEL_OFFSET_PT = 11;
const MAX_LABEL_LENGTH = 20;

/** The saved spots that lie in the clear area. Each label extends toward the middle of that area. */
export function SpotMarks({ view, center }: { view: PlotterView; center: Coordinate }): ReactElement {
  const theme = useTheme();
  const project = createProjection(center);
  const middleX = (view.clearArea.left + view.clearArea.right) / 2;
  return (
    <>
      {useSpots().map((spot) => {
        const point = toScreenPoint(view, project(spot));
        if (findEdgePoint(view, point, 0)) return null;
        const isOnRight = point.x > middleX;
        return (
          <Fragment key={spot.id}>
            <Circle
              cx={point.x}
              cy={point.y}
              r={5.5}
              fill={theme.label}
              stroke={theme.water}
              strokeWidth={2}
            />
            <PlotterLabel
              point={{ x: point.x + (isOnRight ? -LABEL_OFFSET_PT : LABEL_OFFSET_PT), y: point.y }}
              anchor={isOnRight ? 'end' : 'start'}
              color={theme.label}
              fontSize={13}
            >
              {spot.name.length > MAX_LABEL_LENGTH
                ? `${spot.name.slice(0, MAX_LABEL_LENGTH - 1)}…`
                : spot.name}
            </PlotterLabel>
          </Fragment>
        );
      })}
    </>
  );
}
