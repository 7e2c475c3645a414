import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import type { CurveScale } from '@/tides/curve-geometry';
import type { TideCursor } from '@/tides/hooks/useTideCursor';
import { getDayIndex, type TideTimeline } from '@/tides/tide-timeline';
import { TideDayLabels } from './TideDayLabels';
import { TideDayPlot } from './TideDayPlot';

/** Enough for a fling to stay ahead of rendering. Android keeps a bitmap for each mounted day. */
const MOUNTED_NEIGHBOR_COUNT = 2;

interface TideDaysProps {
  timeline: TideTimeline;
  scale: CurveScale;
  cursor: TideCursor;
  /** Of the chart, in points. */
  width: number;
}

/** Mounts the days around the cursor. */
export function TideDays({ timeline, scale, cursor, width }: TideDaysProps): ReactElement {
  const dayIndex = getDayIndex(timeline, useSnapshot(cursor.state).dayStartMs);
  const viewport = { positionMin: cursor.positionMin, width };
  const days = timeline.days.filter((_, index) => Math.abs(index - dayIndex) <= MOUNTED_NEIGHBOR_COUNT);
  return (
    <>
      {days.map((day) => (
        <TideDayPlot key={day.startMs} timeline={timeline} day={day} scale={scale} />
      ))}
      {days.map((day) => (
        <TideDayLabels key={day.startMs} viewport={viewport} timeline={timeline} day={day} scale={scale} />
      ))}
    </>
  );
}
