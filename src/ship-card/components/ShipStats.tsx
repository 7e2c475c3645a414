import type { ReactElement } from 'react';
import { preventLineBreaks } from '@/ui/line-breaks';
import { Section } from '@/ui/Section';
import { StatGrid, type Stats } from '@/ui/StatGrid';
import { useUnitFormat } from '@/units/useUnits';
import { getHeadingDeg, hasWake, type Vessel } from '@/vessels/vessel';

/** The distance from the track at which the server states a ship's `wakeHeightM`. */
const WAKE_REFERENCE_DISTANCE_M = 1000;
const UNKNOWN = { value: '–' };

export function ShipStats({ vessel }: { vessel: Vessel }): ReactElement {
  const { formatLength, formatSpeed, formatHeight, formatDistance } = useUnitFormat();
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
  const referenceDistance = preventLineBreaks(formatDistance(WAKE_REFERENCE_DISTANCE_M).text);
  const footer = `Wake is an estimate for ${referenceDistance} off the ship’s track.`;

  return (
    <Section footer={hasWake(vessel) ? footer : undefined}>
      <StatGrid stats={stats} />
    </Section>
  );
}
