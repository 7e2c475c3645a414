import type { ReactElement } from 'react';
import type { Prediction } from '@/forecast/prediction';
import { useShipArrivals } from '@/ship-card/hooks/useShipArrivals';
import { preventLineBreaks } from '@/ui/line-breaks';
import { Section } from '@/ui/Section';
import { StatGrid, type Stats } from '@/ui/StatGrid';
import { useUnitFormat } from '@/units/useUnits';
import { useWakeModel } from '@/vessels/hooks/useWakeModel';
import { getHeadingDeg, hasWake, type Vessel } from '@/vessels/vessel';

const UNKNOWN = { value: '–' };

/** Returns the ship's first forecast wake at a saved spot. */
function useFirstArrival(vessel: Vessel): { spotName: string; wake: Prediction } | undefined {
  return useShipArrivals(vessel).arrivals.flatMap(({ spot, wake }) =>
    'quality' in wake ? { spotName: spot.name, wake } : [],
  )[0];
}

export function ShipStats({ vessel }: { vessel: Vessel }): ReactElement {
  const { formatLength, formatSpeed, formatHeight, formatDistance } = useUnitFormat();
  const wakeModel = useWakeModel();
  const firstArrival = useFirstArrival(vessel);
  const { lengthM, beamM, sog } = vessel;
  const headingDeg = getHeadingDeg(vessel);
  // A ship that is too slow for a wake now can have made one, or can be expected to speed up.
  const arrival = vessel.wakeHeightM ? undefined : firstArrival;
  const heightM = arrival?.wake.heightM ?? vessel.wakeHeightM;
  const periodS = arrival?.wake.periodS ?? vessel.wakePeriodS;
  const knownWake = heightM ? formatHeight(heightM) : { value: 'None' };

  const stats: Stats = {
    Length: lengthM === null ? UNKNOWN : formatLength(lengthM),
    Beam: beamM === null ? UNKNOWN : formatLength(beamM),
    Heading: headingDeg === null ? UNKNOWN : { value: `${Math.round(headingDeg) % 360}°` },
    Speed: sog === null ? UNKNOWN : formatSpeed(sog),
    Wake: heightM === null ? UNKNOWN : knownWake,
    Period: periodS === null ? UNKNOWN : { value: periodS.toFixed(1), unit: 's' },
  };

  function getFooter(): string | undefined {
    if (arrival) {
      const passSpeed = preventLineBreaks(formatSpeed(arrival.wake.speedKn).text);
      return `Wake is an estimate for ${arrival.spotName}, from a pass at ${passSpeed}.`;
    }
    if (!wakeModel || !hasWake(vessel)) return undefined;
    const distance = preventLineBreaks(formatDistance(wakeModel.referenceDistanceM).text);
    return `Wake is an estimate for ${distance} off the ship’s track.`;
  }

  return (
    <Section footer={getFooter()}>
      <StatGrid stats={stats} />
    </Section>
  );
}
