import fc from 'fast-check';
import type { Schemas } from '@/api/client';
import { toTideTimeline } from '@/tides/tide-timeline';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';
import { getUnitFormat } from '@/units/useUnits';
import { createEntries, type WidgetData } from '@/widgets/widget-entries';
import { createTides, createWind } from '../support/conditions';
import { createPrediction, NOW_MS } from '../support/predictions';
import { addTestSpot } from '../support/spots';

function createForecast(overrides: Partial<Schemas['Forecast']>): WidgetData['forecast'] {
  const response = {
    feedStatus: 'live' as const,
    asOf: new Date(NOW_MS).toISOString(),
    predictions: [],
    unsizedShips: [],
    ...overrides,
  };
  return { response, receivedTimeMs: NOW_MS };
}

/** Returns the entry that the system shows `elapsedMs` after a refresh at 2:02 PM. */
function getShownEntry(data: Partial<WidgetData>, elapsedMs = 0) {
  const entries = createEntries(
    { spot: data.spot ?? addTestSpot(), units: getUnitFormat(), ...data },
    NOW_MS,
  );
  return entries.findLast(({ timeMs }) => timeMs <= NOW_MS + elapsedMs)!;
}

describe('wakes', () => {
  const forecast = createForecast({
    predictions: [createPrediction(18), createPrediction(30, { quality: 5 })],
  });

  it('shows the next wake, the later ones and the age', () => {
    expect(getShownEntry({ forecast }).wake).toMatchObject({
      clockTime: '2:20 PM',
      quality: 7,
      shipName: 'Pacific Meridian',
      laterWakes: 'Then 2:32 (5)',
      asOf: 'as of 2:02 PM',
    });
  });

  it('marks a wake as arriving from its arrival time', () => {
    expect(getShownEntry({ forecast }, 18 * MINUTE_MS).wake).toMatchObject({
      clockTime: '2:20 PM',
      isArriving: true,
    });
  });

  it('moves to the following wake 2 min later', () => {
    expect(getShownEntry({ forecast }, 20 * MINUTE_MS).wake).toMatchObject({ clockTime: '2:32 PM' });
  });

  it('is out of date after an hour', () => {
    expect(getShownEntry({ forecast }, HOUR_MS).wake).toMatchObject({
      headline: 'Forecast is out of date',
      detail: 'Last update 2:02 PM',
    });
  });

  it.each<[string, Partial<Schemas['Forecast']>]>([
    ['No ships due for this spot in the next 3 h', {}],
    [
      'No wakes match this spot’s filters in the next 3 h',
      { predictions: [createPrediction(18, { filterReason: 'tide' })] },
    ],
    ['Ships pass too close to ride here', { predictions: [createPrediction(18, { isUnsafe: true })] }],
    ['Waiting for ship positions', { feedStatus: 'delayed', predictions: [createPrediction(18)] }],
    ['Ships aren’t tracked here', { feedStatus: 'uncovered' }],
    ['We can’t hear ships here yet', { feedStatus: 'uncovered', isNeverHeard: true }],
  ])('says "%s"', (headline, response) => {
    expect(getShownEntry({ forecast: createForecast(response) }).wake).toMatchObject({ headline });
  });

  it('names the zone of a spot in another one', () => {
    const spot = addTestSpot({ lat: 29.36, lon: -94.78 });
    expect(getShownEntry({ spot, forecast }).wake).toMatchObject({ clockTime: '4:20 PM', zoneLabel: 'CST' });
  });

  it('never shows a passed wake as coming', () => {
    const spot = addTestSpot();
    const leadsMinutes = fc.uniqueArray(fc.integer({ min: -10, max: 90 }), { minLength: 1, maxLength: 8 });
    const property = fc.property(leadsMinutes, (leads) => {
      const predictions = leads.sort((first, second) => first - second).map((lead) => createPrediction(lead));
      const entries = createEntries(
        { spot, units: getUnitFormat(), forecast: createForecast({ predictions }) },
        NOW_MS,
      );
      return entries.every(
        ({ wake }, index) =>
          'headline' in wake || wake.isArriving || entries[index + 1]!.timeMs <= wake.arrivalTimeMs,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe('tide', () => {
  const tide = toTideTimeline(createTides());

  it('shows the height and the next extreme', () => {
    expect(getShownEntry({ tide }).tide).toMatchObject({
      height: { text: '2.6 ft' },
      arrow: '↑',
      nextExtreme: 'High 6:00 PM',
    });
  });

  it('runs for days without a refresh', () => {
    expect(getShownEntry({ tide }, 2 * DAY_MS + 4 * HOUR_MS).tide).toMatchObject({
      height: { text: '10.0 ft' },
      arrow: '↓',
    });
  });

  it('ends on a request to refresh instead of a frozen height', () => {
    expect(getShownEntry({ tide }, 10 * DAY_MS).tide).toMatchObject({ action: 'Tap to refresh' });
  });

  it('says when no station is in range', () => {
    expect(getShownEntry({ tide: null }).tide).toMatchObject({ headline: 'No tide station nearby' });
  });
});

describe('wind', () => {
  const wind = createWind().forecast;

  it('shows the speed and the verdict of the display board', () => {
    expect(getShownEntry({ wind }).wind).toMatchObject({
      speed: { text: '6 kn' },
      direction: 'SW',
      verdict: 'Light. Clean faces until 5\u00A0PM.',
    });
  });

  it('ends with its forecast', () => {
    expect(getShownEntry({ wind }, 7 * HOUR_MS).wind).toMatchObject({ headline: 'Wind unavailable' });
  });
});

it.each([
  ['noSpot', 'No spot yet', 'new-spot'],
  ['deleted', 'This spot was deleted', 'settings/widgets'],
] as const)('leads from %s to the screen that resolves it', (spot, headline, path) => {
  expect(getShownEntry({ spot })).toMatchObject({
    path,
    wake: { headline },
    tide: { headline },
    wind: { headline },
  });
});
