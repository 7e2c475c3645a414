import type { ReactElement } from 'react';
import { useOutlook } from '@/forecast/hooks/usePredictions';
import { getArrivalTimeMs } from '@/forecast/prediction';
import { describeQuality } from '@/forecast/quality';
import { formatShipName } from '@/forecast/wake-text';
import { sharePlan } from '@/planning/share-plan';
import { useServices } from '@/services/services';
import type { Spot } from '@/spots/spot';
import { formatClockTime, formatLocalTime, getTimeZone } from '@/time/time-zones';
import { RoundButton } from '@/ui/RoundButton';

/** Shares the spot's next wake, or only the spot while none is due. */
export function ShareWakeButton({ spot }: { spot: Spot }): ReactElement {
  const services = useServices();
  const { nextWake } = useOutlook(spot);

  function createText(): string {
    if (!nextWake) return `Ship wakes at ${spot.name}`;
    const timeZone = getTimeZone(spot);
    const timeMs = getArrivalTimeMs(nextWake);
    const time = `${formatLocalTime(timeMs, timeZone, 'ddd')} ${formatClockTime(timeMs, timeZone)}`;
    const subject = nextWake.isPossible ? 'Possible wake' : 'Wake';
    return `${subject} at ${spot.name}, ${time}: ${formatShipName(nextWake)}. ${nextWake.lengthM === null ? 'Size unknown' : describeQuality(nextWake.quality)}.`;
  }

  return (
    <RoundButton
      variant="plain"
      icon="share"
      label="Share"
      onPress={() => sharePlan(services, spot, createText())}
    />
  );
}
