import { Fragment, type ReactElement } from 'react';
import { Circle, Line, Text as SvgText } from 'react-native-svg';
import { scaleVector, type Vector } from '@/on-water/geometry/vectors';
import { type PlotterView, separateMarkers, toScreenPoint } from '@/on-water/plotter-view';
import { getBestMeeting, type WakeMeeting } from '@/on-water/wake-meetings';
import { useTheme } from '@/ui/theme';
import { FONTS } from '@/ui/typography';

const RADIUS_PT = 12;
const MIN_SPACING_PT = 29;

interface MeetPointsProps {
  view: PlotterView;
  meetings: WakeMeeting[];
  boatVelocity: Vector;
}

/** Numbers the points where the boat meets each wake. A marker that would overlap another is moved and linked. */
export function MeetPoints({ view, meetings, boatVelocity }: MeetPointsProps): ReactElement {
  const theme = useTheme();
  const best = getBestMeeting(meetings);
  const points = meetings.map(({ timeS }) => toScreenPoint(view, scaleVector(boatVelocity, timeS)));
  const markers = separateMarkers(view, points, MIN_SPACING_PT);
  return (
    <>
      {markers.map(({ point, anchor }, index) => (
        <Line
          key={index}
          x1={anchor.x}
          y1={anchor.y}
          x2={point.x}
          y2={point.y}
          stroke={theme.accent}
          strokeWidth={1.5}
        />
      ))}
      {markers.map(({ point: { x, y } }, index) => {
        const isBest = meetings[index] === best;
        return (
          <Fragment key={index}>
            <Circle
              cx={x}
              cy={y}
              r={RADIUS_PT}
              fill={isBest ? theme.accent : theme.water}
              stroke={theme.accent}
              strokeWidth={2}
            />
            <SvgText
              x={x}
              y={y + 5}
              fontSize={14}
              fontFamily={FONTS.bold}
              textAnchor="middle"
              fill={isBest ? theme.onAccent : theme.accent}
            >
              {index + 1}
            </SvgText>
          </Fragment>
        );
      })}
    </>
  );
}
