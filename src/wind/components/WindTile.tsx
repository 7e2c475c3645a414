import type { ReactElement } from 'react';
import { formatCompassPoint } from '@/geometry/compass';
import type { Coordinate } from '@/geometry/coordinates';
import { ReadingTile } from '@/ui/ReadingTile';
import { useUnitFormat } from '@/units/useUnits';
import { useWind } from '@/wind/hooks/useWind';

export function WindTile({ spot, scale }: { spot: Coordinate; scale?: number }): ReactElement {
  const { hours, verdict, ageNote, problem } = useWind(spot);
  const { formatSpeed } = useUnitFormat();
  const [present] = hours;
  if (!present) return <ReadingTile label="Wind" message={problem ?? undefined} scale={scale} />;
  return (
    <ReadingTile
      label="Wind"
      value={formatSpeed(present.speedKn, 0).text}
      qualifier={present.directionDeg === null ? undefined : formatCompassPoint(present.directionDeg)}
      message={verdict ?? undefined}
      note={ageNote}
      scale={scale}
    />
  );
}
