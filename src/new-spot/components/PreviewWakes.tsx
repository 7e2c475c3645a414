import type { ReactElement } from 'react';
import { CoverageBanner } from '@/chart/components/CoverageBanner';
import { NoWakeNotice } from '@/forecast/components/NoWakeNotice';
import { PinHazardBanner } from '@/forecast/components/PinHazardBanner';
import { StalenessNote } from '@/forecast/components/StalenessNote';
import { WakeList } from '@/forecast/components/WakeList';
import type { OutlookResult } from '@/forecast/hooks/usePredictions';
import type { NoWakeReason } from '@/forecast/outlook';
import { describeForecastAge } from '@/forecast/outlook-text';
import type { Coordinate } from '@/geometry/coordinates';
import { getTimeZone } from '@/time/time-zones';
import { Card } from '@/ui/Card';

const DETAILS: Partial<Record<NoWakeReason, string>> = {
  noShips: 'Save it to check back later, or try a spot closer to the shipping lanes.',
  delayed: 'Ship feed delayed. You can still save it.',
  offline: 'You’re offline. You can still save it.',
  unheard: 'You can still save it for its tide and wind.',
  uncovered: 'Wakefront covers the West Coast, the Columbia River and the Texas coast.',
};

export function PreviewWakes({ outlook, pin }: { outlook: OutlookResult; pin: Coordinate }): ReactElement {
  const timeZone = getTimeZone(pin);
  const hasRows = outlook.isCurrent && outlook.dueWakes.length + outlook.unsizedShips.length > 0;
  return (
    <>
      <PinHazardBanner outlook={outlook} />
      <CoverageBanner state={outlook.state} coordinate={pin} />
      {outlook.nextWake || hasRows ? (
        <>
          <StalenessNote message={describeForecastAge(outlook)} />
          <WakeList outlook={outlook} timeZone={timeZone} />
        </>
      ) : (
        <Card>
          <NoWakeNotice
            outlook={outlook}
            timeZone={timeZone}
            detail={outlook.noWakeHint || outlook.pinHazard ? null : DETAILS[outlook.reason]}
          />
        </Card>
      )}
    </>
  );
}
