import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createVessel } from '../../test/support/vessels.js';
import { getDestination } from '../common/geometry.js';
import { DAY_MS, MINUTE_MS } from '../common/units.js';
import type { StationKind } from '../vessels/ais-values.js';
import { getCell } from './cells.js';
import { ReceptionMap } from './reception-map.js';
import { ReceptionRecorder } from './reception-recorder.js';

const BEACH = { lat: 47.576, lon: -122.421 };
const START_MS = 100 * DAY_MS;

/** A transmitter north of the beach, heard each minute from `from` to `to`. */
interface Station {
  km: number;
  from?: number;
  to?: number;
  mmsi?: number;
  sog?: number;
  source?: string;
  kind?: StationKind;
}

function getStatus(stations: Station[], nowMinutes = 60, position = BEACH) {
  const map = new ReceptionMap();
  const recorders = new Map(stations.map(({ source = 'a' }) => [source, new ReceptionRecorder()]));
  for (const minute of range(61)) {
    for (const [
      index,
      { km, from = 0, to = 60, mmsi = index, sog = 0, source = 'a', kind = 'vessel' },
    ] of stations.entries()) {
      if (minute < from || minute > to) continue;
      const vessel = createVessel({
        ...getDestination(position, km * 1000, 0),
        mmsi,
        sog,
        timeMs: START_MS + minute * MINUTE_MS,
      });
      recorders.get(source)!.recordFix(vessel, kind);
      if (kind === 'vessel') map.setLastFix(vessel);
    }
  }
  for (const [source, recorder] of recorders) {
    const { activity, cells } = recorder.takeChanges();
    map.setSourceActivity(source, activity);
    for (const cell of cells) map.setHeardCell(source, cell);
  }
  const reception = map.getReception(getCell(position), START_MS + nowMinutes * MINUTE_MS);
  if (!reception) return 'never heard';
  return reception.isLive ? 'live' : 'delayed';
}

const PASSING_SHIP: Station[] = [
  { km: 2, to: 10, mmsi: 99, sog: 18 },
  { km: 13, from: 11, to: 20, mmsi: 99, sog: 18 },
];

describe('ReceptionMap', () => {
  it.each<[string, Station[], string]>([
    ['a vessel is heard nearby', [{ km: 3 }], 'live'],
    ['vessels are heard only 19 km away', [{ km: 19 }], 'never heard'],
    ['only a shore station is heard', [{ km: 3, kind: 'remote' }], 'never heard'],
    ['the source has stopped', [{ km: 3, to: 54 }], 'delayed'],
    ['a ship has left, and the receiver hears a boat', [...PASSING_SHIP, { km: 25 }], 'live'],
    [
      'a ship has left, and the receiver hears a shore station',
      [...PASSING_SHIP, { km: 40, kind: 'remote' }],
      'live',
    ],
    ['a ship has left, and the source hears a boat 80 km away', [...PASSING_SHIP, { km: 80 }], 'delayed'],
    [
      'a ship has left, and only another source still works',
      [...PASSING_SHIP, { km: 25, source: 'b' }],
      'delayed',
    ],
    ['one boat has switched off', [{ km: 3, to: 30 }, { km: 25 }], 'live'],
    ['two boats fell silent together', [{ km: 3, to: 30 }, { km: 1, to: 31 }, { km: 25 }], 'delayed'],
    [
      'two buoys fell silent together',
      [{ km: 4, to: 30, kind: 'buoy' }, { km: 0, to: 30, kind: 'buoy' }, { km: 25 }],
      'delayed',
    ],
    [
      'a harbor fell silent with the last boat nearby, while the other side is heard',
      [{ km: 3, to: 30 }, { km: -12, to: 30 }, { km: -12, to: 30 }, { km: 12 }],
      'delayed',
    ],
    [
      'a harbor fell silent while the water was quiet',
      [{ km: 3, to: 10 }, ...range(3).map(() => ({ km: -12, to: 30 })), { km: 12 }],
      'delayed',
    ],
    ['a ship under way fell silent', [{ km: 3, to: 30, sog: 18 }, { km: 25 }], 'delayed'],
    [
      'a harbor further away fell silent',
      [...PASSING_SHIP, ...range(3).map(() => ({ km: 13, to: 30 })), { km: 40 }],
      'delayed',
    ],
    [
      'the source lost a ship in an outage that has ended',
      [
        { km: 3, to: 10, sog: 18 },
        { km: 25, from: 40 },
      ],
      'live',
    ],
    [
      'one of two sources has stopped',
      [
        { km: 3, to: 30, sog: 18 },
        { km: 3, source: 'b' },
      ],
      'live',
    ],
  ])('when %s', (_description, stations, expected) => {
    expect(getStatus(stations)).toBe(expected);
  });

  it('forgets water that has been silent for five weeks', () => {
    expect(getStatus([{ km: 3 }], (36 * DAY_MS) / MINUTE_MS)).toBe('never heard');
  });

  it('counts a vessel within 4 km and none beyond 12 km, anywhere on the grid', () => {
    const position = fc.record({
      lat: fc.double({ min: 25, max: 56, noNaN: true }),
      lon: fc.double({ min: -134, max: -93, noNaN: true }),
    });
    const property = fc.property(position, (beach) => {
      expect([4, 12].map((km) => getStatus([{ km }], 60, beach))).toEqual(['live', 'never heard']);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
