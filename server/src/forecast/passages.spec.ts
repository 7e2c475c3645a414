import { validate as isUuid } from 'uuid';
import { describe, expect, it } from 'vitest';
import { createReports, DOGLEG, type Leg } from '../../test/support/route-prediction.js';
import { DAY_MS, MINUTE_MS } from '../common/units.js';
import { toTrack } from '../route-prediction/route-prediction.js';
import {
  appendPassages,
  createPinId,
  createPredictionId,
  createSailingPassageId,
  extendPassages,
  findPassageEnds,
  identifyPassages,
  type PassageLog,
} from './passages.js';

const OUTBOUND = { cog: 0, sog: 15, minutes: 20 };
const INBOUND = { ...OUTBOUND, cog: 180 };
const STOP = { cog: 0, sog: 0, minutes: 10 };
const MANEUVER = { cog: 90, sog: 5, minutes: 2 };

const createTrack = (legs: Leg[], startMs = 0) => toTrack(createReports(legs, { startMs }));

describe('findPassageEnds', () => {
  it.each([
    { name: 'a turn', legs: DOGLEG, endMinutes: [] },
    { name: 'a stop', legs: [OUTBOUND, STOP, OUTBOUND], endMinutes: [20] },
    { name: 'a reversal with no stop', legs: [OUTBOUND, INBOUND], endMinutes: [21] },
    { name: 'a stop and a reversal together', legs: [OUTBOUND, STOP, INBOUND], endMinutes: [20] },
    { name: 'maneuvers at a berth', legs: [OUTBOUND, STOP, MANEUVER, STOP], endMinutes: [20] },
  ])('ends passages at minutes $endMinutes for $name', ({ legs, endMinutes }) => {
    expect(findPassageEnds(createTrack(legs)).map((timeMs) => timeMs / MINUTE_MS)).toEqual(endMinutes);
  });
});

describe('extendPassages', () => {
  const roundTrips = createTrack([OUTBOUND, STOP, INBOUND, STOP, OUTBOUND, STOP, INBOUND]);

  it('gives the same passages fix by fix, from the last hour, as from the whole track', () => {
    let log: PassageLog | undefined;
    for (const [index, { timeMs }] of roundTrips.entries()) {
      const lastHour = roundTrips.slice(Math.max(0, index - 60), index + 1);
      log = { passages: extendPassages(log, lastHour, null), lastFixTimeMs: timeMs };
    }

    expect(log!.passages).toEqual(extendPassages(undefined, roundTrips, null));
  });

  it('gives a return crossing the id that was predicted for it, though it departs late', () => {
    const predicted = appendPassages(
      extendPassages(undefined, roundTrips.slice(0, 5), null),
      roundTrips.slice(0, 40),
    );
    const lateTrack = createTrack([{ ...OUTBOUND, minutes: 23 }, { ...STOP, minutes: 25 }, INBOUND]);

    const observed = extendPassages(undefined, lateTrack, null);

    expect(identifyPassages(1, observed).map(({ id }) => id)).toEqual(
      identifyPassages(1, predicted).map(({ id }) => id),
    );
    expect(observed).toHaveLength(2);
  });

  it('starts a new passage when a ship returns after an absence', () => {
    const log = {
      passages: extendPassages(undefined, createTrack([OUTBOUND]), null),
      lastFixTimeMs: 20 * MINUTE_MS,
    };

    const [first, second] = extendPassages(log, createTrack([OUTBOUND], DAY_MS), null);

    expect(second!.number).toBeGreaterThan(first!.number);
  });

  it('names a passage after the sailing that it serves', () => {
    const passages = extendPassages(undefined, createTrack([OUTBOUND]), 'sailing-1');

    expect(identifyPassages(1, passages)).toMatchObject([{ id: createSailingPassageId('sailing-1') }]);
  });
});

describe('createPredictionId', () => {
  it('is a valid UUID', () => {
    expect(isUuid(createPredictionId(createPinId({ lat: 47, lon: -122 }), createSailingPassageId('a')))).toBe(
      true,
    );
  });
});
