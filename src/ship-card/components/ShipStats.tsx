import type { ReactElement } from 'react';
import { StatGrid, type Stats } from '@/ui/StatGrid';
import { useUnitFormat } from '@/units/useUnits';
import { getHeadingDeg, type Vessel } from '@/vessels/vessel';

const UNKNOWN = { value: '–' };

export function ShipStats({ vessel }: { vessel: Vessel }): ReactElement {
  const { formatLength, formatSpeed, formatHeight } = useUnitFormat();
  const { lengthM, beamM, sog, wakeHeightM, wakePeriodS } = vessel;
  const headingDeg = getHeadingDeg(vessel);
  const knownWake = wakeHeightM ? formatHeight(wakeHeightM) : { value: 'None' };

  const stats: Stats = {
    Length: lengthM === null ? UNKNOWN : formatLength(lengthM),
    Beam: beamM === null ? UNKNOWN : formatLength(beamM),
    Heading: headingDeg === null ? UNKNOWN : { value: `${Math.round(headingDeg) % 360}°` },
    Speed: sog === null ? UNKNOWN : formatSpeed(sog),
    Wake: wakeHeightM === null ? UNKNOWN : knownWake,
    Period: wakePeriodS === null ? UNKNOWN : { value: wakePeriodS.toFixed(1), unit: 's' },
  };

  return <StatGrid stats={stats} />;
}
