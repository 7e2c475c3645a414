import type { ReactElement, ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { scaleVector } from '@/on-water/geometry/vectors';
import { type PlotterView, toScreenPoint } from '@/on-water/plotter-view';
import type { TrafficSnapshot } from '@/on-water/traffic-snapshot';
import { useTheme } from '@/ui/theme';

interface OwnBoatProps {
  view: PlotterView;
  boat: TrafficSnapshot['boat'];
  trackDurationS: number;
  hasZoneWarning: boolean;
  isPositionLost: boolean;
  /** Drawn over the track and under the boat. */
  children: ReactNode;
}

/** The boat, and its track on the present course. */
export function OwnBoat({
  view,
  boat,
  trackDurationS,
  hasZoneWarning,
  isPositionLost,
  children,
}: OwnBoatProps): ReactElement {
  const theme = useTheme();
  const { boatPoint } = view;
  const { velocity, courseDeg } = boat;
  const trackEnd = toScreenPoint(view, scaleVector(velocity, isPositionLost ? 0 : trackDurationS));
  const boatPaint = { fill: isPositionLost ? theme.inactiveVessel : theme.label, stroke: theme.water };
  return (
    <>
      <Line
        x1={boatPoint.x}
        y1={boatPoint.y}
        x2={trackEnd.x}
        y2={trackEnd.y}
        stroke={hasZoneWarning ? theme.danger : theme.label}
        strokeDasharray="2 7"
        strokeLinecap="round"
        strokeWidth={3}
      />
      {children}
      {courseDeg === null ? (
        <>
          <Circle cx={boatPoint.x} cy={boatPoint.y} r={18} fill={boatPaint.fill} opacity={0.16} />
          <Circle cx={boatPoint.x} cy={boatPoint.y} r={8} strokeWidth={2} {...boatPaint} />
        </>
      ) : (
        <Path
          d="M0-17L12 13L0 7L-12 13Z"
          transform={`translate(${boatPoint.x} ${boatPoint.y}) rotate(${courseDeg - view.upBearingDeg})`}
          strokeLinejoin="round"
          strokeWidth={2}
          {...boatPaint}
        />
      )}
    </>
  );
}
