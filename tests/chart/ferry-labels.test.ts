import { selectLabeledFerries } from '@/chart/ferry-labels';
import type { Rect } from '@/services/map';
import { MINUTE_MS } from '@/time/durations';
import type { Vessel } from '@/vessels/vessel';
import { CHART_SIZE, createVessel } from '../support/chart';
import { NOW_MS } from '../support/predictions';

const VIEWPORT = { center: { lat: 47.7, lon: -122.46 }, zoom: 11, ...CHART_SIZE };

/** Each ferry's MMSI is its index. */
function selectFerries(
  ferries: [leadMinutes: number, overrides?: Partial<Vessel>][],
  obstacles: Rect[] = [],
) {
  const vessels = ferries.map(([, overrides], mmsi) =>
    createVessel({ mmsi, type: 'ferry', sog: 0, ...overrides }),
  );
  const sailings = ferries.map(([leadMinutes]) => ({
    departureMs: NOW_MS + leadMinutes * MINUTE_MS,
    destination: 'Kingston',
  }));
  return selectLabeledFerries(sailings, { vessels, viewport: VIEWPORT, timeMs: NOW_MS, obstacles });
}

it('labels only the soonest of the ferries at one terminal', () => {
  expect(selectFerries([[40], [5], [25]])).toMatchObject([{ mmsi: 1 }]);
});

it('labels a departing ferry before one that is still arriving', () => {
  expect(selectFerries([[4, { sog: 12 }], [5]])).toMatchObject([{ mmsi: 1 }]);
});

it('gives the label to a visible ferry when a button hides the soonest', () => {
  const button = { x: 171, y: 371, width: 48, height: 48 };
  expect(selectFerries([[5], [40, { lon: -122.5 }]], [button])).toMatchObject([{ mmsi: 1 }]);
});

it('labels ferries that are far apart', () => {
  expect(selectFerries([[5], [25, { lat: 47.6 }]])).toHaveLength(2);
});

it.each([
  ['docked 5 min before its sailing', 5, 0, true],
  ['docked 60 min before its sailing', 60, 0, false],
  ['under way', 5, 17, false],
])('tells whether a ferry that is %s is departing', (_state, leadMinutes, sog, expected) => {
  expect(selectFerries([[leadMinutes, { sog }]])).toMatchObject([{ isDeparting: expected }]);
});
