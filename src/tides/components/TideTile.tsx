import type { ReactElement } from 'react';
import { type TideTarget, usePresentTide } from '@/tides/hooks/useTides';
import { ReadingTile } from '@/ui/ReadingTile';
import { useUnitFormat } from '@/units/useUnits';
import { MiniTideCurve } from './MiniTideCurve';

export function TideTile({ spot, scale }: { spot: TideTarget; scale?: number }): ReactElement {
  const { timeline, reading, problem, nowMs } = usePresentTide(spot);
  const { formatHeight } = useUnitFormat();
  if (!timeline || !reading) return <ReadingTile label="Tide" message={problem ?? undefined} scale={scale} />;
  return (
    <ReadingTile
      label="Tide"
      value={formatHeight(reading.heightM).text}
      qualifier={reading.trend}
      qualifierColor="tide"
      scale={scale}
    >
      <MiniTideCurve timeline={timeline} nowMs={nowMs} scale={scale} />
    </ReadingTile>
  );
}
