import type { ReactElement } from 'react';
import { useAccuracyNote } from '@/accuracy/useAccuracyNote';
import { CoverageBanner } from '@/chart/components/CoverageBanner';
import { PinHazardBanner } from '@/forecast/components/PinHazardBanner';
import { StaleForecastBanner } from '@/forecast/components/StaleForecastBanner';
import { WakeList } from '@/forecast/components/WakeList';
import { useOutlook, usePredictions } from '@/forecast/hooks/usePredictions';
import type { Spot } from '@/spots/spot';
import { useTideHeightAt } from '@/tides/hooks/useTides';
import { getTimeZone } from '@/time/time-zones';
import { Section } from '@/ui/Section';
import { NextWakeCard } from './NextWakeCard';

/** Keeps the tide and wind within reach at a spot beside a ferry route. */
const COLLAPSED_WAKE_COUNT = 4;

export function SpotForecast({ spot }: { spot: Spot }): ReactElement {
  const forecast = usePredictions(spot);
  const accuracyNote = useAccuracyNote(spot);
  const outlook = useOutlook(spot);
  const getTideHeightM = useTideHeightAt(spot);
  const timeZone = getTimeZone(spot);
  const { state, isCurrent, listedWakes, unsizedShips, nowMs } = outlook;

  return (
    <>
      <StaleForecastBanner forecast={forecast} timeZone={timeZone} nowMs={nowMs} />
      <CoverageBanner state={state} coordinate={spot} />
      <PinHazardBanner outlook={outlook} />
      <NextWakeCard spot={spot} outlook={outlook} />
      {listedWakes.length + unsizedShips.length > 0 && (
        <Section
          title={isCurrent || state === 'unheard' ? 'Coming up' : 'Last forecast'}
          footer={accuracyNote}
        >
          <WakeList
            outlook={outlook}
            timeZone={timeZone}
            correction={spot.correction}
            collapsedCount={COLLAPSED_WAKE_COUNT}
            getTideHeightM={getTideHeightM}
          />
        </Section>
      )}
    </>
  );
}
