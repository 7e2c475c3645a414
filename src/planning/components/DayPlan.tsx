import { type ReactElement, useState } from 'react';
import {
  type ForecastDay,
  getDaylightHours,
  getHourSpan,
  getHoursInSpan,
  getSpanOfHours,
  getWakesInSpan,
  getWindowSpan,
  isInSpan,
  type TimeSpan,
  type WeeklyForecast,
} from '@/planning/week';
import { describeSources, formatHourSpan, listMissingData } from '@/planning/week-text';
import type { Spot } from '@/spots/spot';
import { HOUR_MS } from '@/time/durations';
import { Button } from '@/ui/Button';
import { Columns } from '@/ui/Columns';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';
import { DayChart } from './DayChart';
import { MissingDataNotes } from './MissingDataNotes';
import { ScheduledWakeRow } from './ScheduledWakeRow';
import { TypicalShipsRow } from './TypicalShipsRow';
import { WindowActions } from './WindowActions';

interface DayPlanProps {
  spot: Spot;
  forecast: WeeklyForecast;
  day: ForecastDay;
  nowMs: number;
}

/** The chart of one day, and the wakes of the best window or of the hour under the cursor. */
export function DayPlan({ spot, forecast, day, nowMs }: DayPlanProps): ReactElement {
  const { timeZone } = forecast;
  const { bestWindow, scheduledWakes } = day;
  const daylight = getSpanOfHours(getDaylightHours(day));
  const hours = getHoursInSpan(day, { startMs: daylight.startMs - HOUR_MS, endMs: daylight.endMs + HOUR_MS });
  const windowSpan = bestWindow && getWindowSpan(bestWindow);
  const [selectedTimeMs, setSelectedTimeMs] = useState<number>();
  const [isWholeDayListed, setIsWholeDayListed] = useState(false);
  const cursorTimeMs = selectedTimeMs ?? getMiddleMs(windowSpan ?? daylight);
  const isInWindow = windowSpan !== null && isInSpan(cursorTimeMs, windowSpan);
  const listedSpan = isInWindow
    ? windowSpan
    : (hours.map(getHourSpan).find((span) => isInSpan(cursorTimeMs, span)) ?? daylight);
  const listedWakes = getWakesInSpan(day, listedSpan);
  const renderWakeRow = (wake: ForecastDay['scheduledWakes'][number]): ReactElement => (
    <ScheduledWakeRow key={wake.passageId} spot={spot} wake={wake} nowMs={nowMs} />
  );

  return (
    <Columns
      leading={
        <>
          <DayChart
            spot={spot}
            day={day}
            hours={hours}
            cursorTimeMs={cursorTimeMs}
            onCursorChange={setSelectedTimeMs}
          />
          {bestWindow && <WindowActions spot={spot} day={{ ...day, bestWindow }} nowMs={nowMs} />}
          <MissingDataNotes notes={listMissingData(forecast, [day], nowMs)} />
        </>
      }
      trailing={
        <>
          <Section title={`${isInWindow ? 'Best window · ' : ''}${formatHourSpan(listedSpan, timeZone)}`}>
            <ListGroup>
              <TypicalShipsRow hours={getHoursInSpan(day, listedSpan)} />
              {listedWakes.map(renderWakeRow)}
            </ListGroup>
          </Section>
          <Section title={isWholeDayListed ? 'All sailings' : undefined} footer={describeSources(forecast)}>
            {isWholeDayListed && <ListGroup>{scheduledWakes.map(renderWakeRow)}</ListGroup>}
            {!isWholeDayListed && scheduledWakes.length > listedWakes.length && (
              <Button
                variant="plain"
                label={`Show all ${scheduledWakes.length} sailings`}
                onPress={() => setIsWholeDayListed(true)}
              />
            )}
          </Section>
        </>
      }
    />
  );
}

function getMiddleMs({ startMs, endMs }: TimeSpan): number {
  return (startMs + endMs) / 2;
}
