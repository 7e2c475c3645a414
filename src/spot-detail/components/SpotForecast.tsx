import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useAccuracyNote } from '@/accuracy/useAccuracyNote';
import { openCoverageRequest } from '@/feedback/open-coverage-request';
import { StaleForecastBanner } from '@/forecast/components/StaleForecastBanner';
import { WakeRow } from '@/forecast/components/WakeRow';
import { useOutlook, usePredictions } from '@/forecast/hooks/usePredictions';
import { getArrivalTimeMs, type Prediction } from '@/forecast/prediction';
import { formatArrivalWindow } from '@/forecast/wake-text';
import type { Spot } from '@/spots/spot';
import { useTideHeightAt } from '@/tides/hooks/useTides';
import { getTimeZone } from '@/time/time-zones';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { joinDetails } from '@/ui/line-breaks';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';
import { useUnitFormat } from '@/units/useUnits';
import { VESSEL_TYPE_LABELS } from '@/vessels/vessel-labels';
import { NextWakeCard } from './NextWakeCard';

/** Keeps the tide and wind within reach at a spot beside a ferry route. */
const COLLAPSED_WAKE_COUNT = 4;

export function SpotForecast({ spot }: { spot: Spot }): ReactElement {
  const forecast = usePredictions(spot);
  const accuracyNote = useAccuracyNote(spot);
  const outlook = useOutlook(spot);
  const getTideHeightM = useTideHeightAt(spot);
  const units = useUnitFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const timeZone = getTimeZone(spot);
  const { dueWakes, reason, nowMs } = outlook;
  const shownWakes = isExpanded ? dueWakes : dueWakes.slice(0, COLLAPSED_WAKE_COUNT);
  const isCurrent = reason === undefined || reason === 'allFiltered';

  function describeDetails(prediction: Prediction): string {
    const tideHeightM = getTideHeightM(getArrivalTimeMs(prediction));
    const details = [
      // The row's filter reason already says that it is a ferry.
      prediction.filterReason !== 'ferry' && VESSEL_TYPE_LABELS[prediction.vesselType],
      tideHeightM !== null && `tide ${units.formatHeight(tideHeightM).text}`,
      formatArrivalWindow(prediction, timeZone),
    ];
    return joinDetails(compact(details));
  }

  return (
    <>
      <StaleForecastBanner forecast={forecast} timeZone={timeZone} nowMs={nowMs} />
      {reason === 'uncovered' && (
        <Banner
          icon="info"
          message="Outside ship coverage"
          action={{
            label: 'Request it',
            onPress: () => openCoverageRequest(spot),
          }}
        />
      )}
      <NextWakeCard outlook={outlook} timeZone={timeZone} />
      {dueWakes.length > 0 && (
        <Section title={isCurrent ? 'Coming up' : 'Last forecast'} footer={accuracyNote}>
          <ListGroup>
            {shownWakes.map((prediction) => (
              <WakeRow
                key={prediction.id}
                prediction={prediction}
                nowMs={nowMs}
                timeZone={timeZone}
                note={describeDetails(prediction)}
              />
            ))}
            {shownWakes.length < dueWakes.length && (
              <Button
                variant="plain"
                label={`Show all ${dueWakes.length}`}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
