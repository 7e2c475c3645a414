import type { ReactElement } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { WARNING_HORIZON_S } from '@/on-water/geometry/contacts';
import { scaleVector } from '@/on-water/geometry/vectors';
import { type PlotterView, toScreenPoint } from '@/on-water/plotter-view';
import type { Situation } from '@/on-water/situation';
import type { ZoneWarning } from '@/on-water/warnings/find-warnings';
import { formatStopwatch, SECOND_MS } from '@/time/durations';
import { useTheme } from '@/ui/theme';
import { PlotterLabel } from './PlotterLabel';

const MEETING_LABEL_OFFSET_PT = 30;

interface OwnBoatProps {
  view: PlotterView;
  situation: Situation;
  zoneWarning: ZoneWarning | null;
  isPositionLost: boolean;
}

/** The boat and its held course: to the zone in a warning, else to the wake, else for the time that warnings cover. */
export function OwnBoat({ view, situation, zoneWarning, isPositionLost }: OwnBoatProps): ReactElement {
  const theme = useTheme();
  const { boatPoint } = view;
  const { velocity, courseDeg } = situation.boat;
  const meeting = zoneWarning || isPositionLost ? null : situation.wakeMeeting;
  const trackDurationS = zoneWarning?.entryTimeS ?? meeting?.timeS ?? WARNING_HORIZON_S;
  const trackEnd = toScreenPoint(view, scaleVector(velocity, trackDurationS));
  const boatPaint = { fill: isPositionLost ? theme.inactiveVessel : theme.label, stroke: theme.water };
  return (
    <>
      <Line
        x1={boatPoint.x}
        y1={boatPoint.y}
        x2={trackEnd.x}
        y2={trackEnd.y}
        stroke={zoneWarning ? theme.danger : theme.label}
        strokeDasharray="2 7"
        strokeLinecap="round"
        strokeWidth={3}
      />
      {meeting && (
        <>
          <Circle cx={trackEnd.x} cy={trackEnd.y} r={10} fill="none" stroke={theme.accent} strokeWidth={3} />
          <PlotterLabel
            point={{ x: trackEnd.x, y: trackEnd.y - MEETING_LABEL_OFFSET_PT }}
            color={theme.accent}
            fontSize={18}
          >
            {formatStopwatch(meeting.timeS * SECOND_MS)}
          </PlotterLabel>
        </>
      )}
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
