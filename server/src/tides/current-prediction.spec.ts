import { bbox, type Station, stationsById } from '@neaps/tide-database';
import { median, windowed } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../common/units.js';
import { type CurrentEvent, isSlack, predictCurrent, removeReversedEvents } from './current-prediction.js';
import { isUsableCurrentStation } from './stations.js';

const START_MS = Date.parse('2026-06-01T00:00Z');

type CurrentPrediction = ReturnType<typeof predictCurrent>;

function predictDays(station: Station, dayCount: number) {
  return predictCurrent(station, { startMs: START_MS, endMs: START_MS + dayCount * DAY_MS });
}

function hasOrderedEvents({ events }: CurrentPrediction) {
  return windowed(events, 2).every(([first, second]) => second!.timeMs > first!.timeMs);
}

function createEvents(...events: [CurrentEvent['type'], number][]): CurrentEvent[] {
  return events.map(([type, minute]) => ({ type, timeMs: minute * MINUTE_MS, value: 0 }));
}

describe('predictCurrent', () => {
  it.each([
    [
      'reference',
      'noaa/PUG1741',
      ['2026-06-01T03:05Z', '2026-06-01T20:44Z', '2026-06-02T03:51Z', '2026-06-02T21:27Z'],
    ],
    [
      'subordinate',
      'noaa/PCT0236',
      [
        '2026-06-01T02:10Z',
        '2026-06-01T06:18Z',
        '2026-06-01T15:36Z',
        '2026-06-01T21:15Z',
        '2026-06-02T02:54Z',
        '2026-06-02T06:55Z',
        '2026-06-02T16:17Z',
        '2026-06-02T21:58Z',
      ],
    ],
  ])(
    "has a median error of at most 5 min against NOAA's slacks at a %s station",
    (_type, stationId, noaaTimes) => {
      const slacks = predictDays(stationsById.get(stationId)!, 2).events.filter(isSlack);
      const errorsMs = noaaTimes.map((time, index) => Math.abs(slacks[index]!.timeMs - Date.parse(time)));
      expect(median(errorsMs)).toBeLessThanOrEqual(5 * MINUTE_MS);
    },
  );

  it("scales a subordinate station's flood to NOAA's 0.51 kn", () => {
    const { events } = predictDays(stationsById.get('noaa/PCT0236')!, 1);
    expect(events.find(({ type }) => type === 'flood')!.value).toBeCloseTo(0.51, 1);
  });

  it('reports no slack or flood at the weakest point between two ebbs', () => {
    const { events } = predictDays(stationsById.get('noaa/PUG1741')!, 1);
    expect(events.map(({ type }) => type)).toEqual(['slack-before-ebb', 'ebb', 'ebb', 'slack-before-flood']);
  });

  it.each<[string, (prediction: CurrentPrediction) => boolean]>([
    ['a finite curve', ({ curve }) => curve.values.every(Number.isFinite)],
    ['ordered events', hasOrderedEvents],
  ])('gives %s at every station of the West Coast and Texas', (_name, isValidPrediction) => {
    const stations = bbox([-134, 25, -93, 56], { filter: isUsableCurrentStation });
    const invalidStations = stations.filter((station) => !isValidPrediction(predictDays(station, 15)));
    expect(invalidStations.map(({ id }) => id)).toEqual([]);
  });
});

describe('removeReversedEvents', () => {
  it('removes a flood that ends before it begins', () => {
    const events = createEvents(
      ['slack-before-ebb', 0],
      ['ebb', 100],
      ['slack-before-flood', 260],
      ['flood', 250],
      ['slack-before-ebb', 240],
      ['ebb', 400],
      ['slack-before-flood', 500],
    );
    expect(removeReversedEvents(events)).toEqual(
      createEvents(['slack-before-ebb', 0], ['ebb', 100], ['ebb', 400], ['slack-before-flood', 500]),
    );
  });

  it('moves a maximum that lies outside its slacks between them', () => {
    const events = createEvents(['slack-before-flood', 0], ['flood', 70], ['slack-before-ebb', 60]);
    expect(removeReversedEvents(events)).toEqual(
      createEvents(['slack-before-flood', 0], ['flood', 30], ['slack-before-ebb', 60]),
    );
  });
});
