import {
  type ActiveWarning,
  updateActiveWarnings,
  selectVisibleWarnings,
} from '@/on-water/warnings/active-warnings';
import type { Warning, ZoneWarning } from '@/on-water/warnings/find-warnings';
import { createShip } from './support/factories';

function createWarning(mmsi: number, entryTimeS: number, zone: ZoneWarning['zone'] = 'bow'): ZoneWarning {
  return { kind: 'zone', vessel: createShip({ mmsi }), zone, entryTimeS };
}

/** Feeds one list of warnings a second, and returns what is visible after each. */
function replayWarnings(updates: Warning[][]) {
  let active: ActiveWarning[] = [];
  return updates.map((warnings, index) => {
    active = updateActiveWarnings(active, warnings, { nowMs: index * 1000, fixTimeMs: index * 1000 });
    return selectVisibleWarnings(active);
  });
}

function getShownMmsis(updates: Warning[][]) {
  return replayWarnings(updates).map(({ zoneWarning }) => zoneWarning?.vessel.mmsi ?? null);
}

it('keeps a warning while the course oscillates across the edge of a zone', () => {
  expect(getShownMmsis([[createWarning(1, 80)], [], [], [createWarning(1, 77)], []])).toEqual([
    1, 1, 1, 1, 1,
  ]);
});

it('clears a warning 5 s after its cause', () => {
  expect(getShownMmsis([[createWarning(1, 80)], [], [], [], [], []]).slice(-2)).toEqual([1, null]);
});

it('does not alternate between two ships that are about as near', () => {
  const updates = [
    [createWarning(1, 60), createWarning(2, 61)],
    [createWarning(1, 60), createWarning(2, 59)],
  ];
  expect(getShownMmsis(updates)).toEqual([1, 1]);
});

it('switches at once to a ship that is clearly sooner', () => {
  expect(getShownMmsis([[createWarning(1, 60)], [createWarning(1, 59), createWarning(2, 30)]])).toEqual([
    1, 2,
  ]);
});

it('ranks being inside a zone above any countdown', () => {
  expect(getShownMmsis([[createWarning(1, 1)], [createWarning(1, 0.5), createWarning(2, 0)]])).toEqual([
    1, 2,
  ]);
});

it('counts a further ship once, whatever its zones', () => {
  const [visible] = replayWarnings([
    [createWarning(1, 10), createWarning(2, 20), createWarning(2, 70, 'stand-off')],
  ]);
  expect(visible?.otherShipCount).toBe(1);
});

it('shows a data warning beside a zone warning', () => {
  const [visible] = replayWarnings([[{ kind: 'offline' }, createWarning(1, 10)]]);
  expect(visible).toMatchObject({ zoneWarning: { kind: 'zone' }, dataWarnings: [{ kind: 'offline' }] });
});

it('lists a lost GPS before the other data warnings', () => {
  const [visible] = replayWarnings([[{ kind: 'offline' }, { kind: 'gps-lost' }]]);
  expect(visible?.dataWarnings).toEqual([{ kind: 'gps-lost' }, { kind: 'offline' }]);
});
