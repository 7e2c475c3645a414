import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  CALENDAR_HEADER,
  createGtfsZip,
  createTwoAgencyFiles,
  STOP_TIMES_HEADER,
} from '../../../test/support/gtfs.js';
import { formatClockTime, parseLocalTime } from '../../common/time-zones.js';
import { HOUR_MS } from '../../common/units.js';
import { SailingCalendar } from '../scheduled-sailings.js';
import { parseTimetables } from './parse-timetable.js';

const TIME_ZONE = 'America/Los_Angeles';
const SATURDAY = '2027-01-16';
const STOPS_HEADER = 'stop_id,stop_name,stop_lat,stop_lon';
const THREE_STOPS = [STOPS_HEADER, 'A,A,48.5,-122.7', 'B,B,48.57,-122.88', 'C,C,48.53,-123.01'];

type Files = Parameters<typeof createGtfsZip>[0];

/** Lists the sailings from 01:00 to 23:00 on `date` as "origin destination departure". */
async function listSailings(files: Files, date = SATURDAY) {
  const [timetable] = (await parseTimetables(createGtfsZip(files))).timetables;
  const fromMs = parseLocalTime(date, '01:00', TIME_ZONE);
  return new SailingCalendar(timetable!)
    .getSailings(fromMs, fromMs + 22 * HOUR_MS)
    .map(
      ({ crossing, departureMs }) =>
        `${crossing.origin.name} ${crossing.destination.name} ${formatClockTime(departureMs, TIME_ZONE)}`,
    );
}

function createStopTimes(departure: string, arrival: string) {
  return {
    'stop_times.txt': [
      STOP_TIMES_HEADER,
      `out,${departure},${departure},SEA,1`,
      `out,${arrival},${arrival},BAI,2`,
    ],
  };
}

describe('sailings of a GTFS feed', () => {
  it('lists the trips of the day', async () => {
    expect(await listSailings({})).toEqual(['Seattle Bainbridge 2:10 PM', 'Bainbridge Seattle 3:00 PM']);
  });

  it("shows Friday's 25:30 sailing on Saturday at 1:30 AM", async () => {
    const fridays = { 'calendar.txt': [CALENDAR_HEADER, 'daily,0,0,0,0,1,0,0,20270101,20271231'] };
    expect(await listSailings({ ...fridays, ...createStopTimes('25:30:00', '26:05:00') })).toEqual([
      'Seattle Bainbridge 1:30 AM',
    ]);
  });

  it.each(['2027-03-14', '2027-11-07'])('keeps clock times on %s, when the clocks change', async (date) => {
    expect(await listSailings(createStopTimes('6:00:00', '6:30:00'), date)).toEqual([
      'Seattle Bainbridge 6:00 AM',
    ]);
  });

  it('gives none after the calendar ends', async () => {
    expect(await listSailings({}, '2028-01-01')).toEqual([]);
  });

  it('gives none on a removed date', async () => {
    expect(
      await listSailings({ 'calendar_dates.txt': ['service_id,date,exception_type', 'daily,20270116,2'] }),
    ).toEqual([]);
  });

  it('runs on an added date with no calendar', async () => {
    const files = {
      'calendar.txt': null,
      'calendar_dates.txt': ['service_id,date,exception_type', 'daily,20270116,1'],
    };
    expect(await listSailings(files)).toHaveLength(2);
  });

  it('repeats a trip by its frequency, excluding the end time', async () => {
    const frequencies = {
      'frequencies.txt': ['trip_id,start_time,end_time,headway_secs', 'out,07:00:00,08:00:00,1800'],
    };
    expect(await listSailings({ ...frequencies, ...createStopTimes('0:00:00', '0:25:00') })).toEqual([
      'Seattle Bainbridge 7:00 AM',
      'Seattle Bainbridge 7:30 AM',
    ]);
  });

  it('names a berth after its parent station', async () => {
    const stops = [
      `${STOPS_HEADER},parent_station`,
      'SEA,Slip 3,47.6,-122.34,P',
      'P,Colman Dock,47.6,-122.33,',
      'BAI,Bainbridge,47.6,-122.49,',
    ];
    expect(await listSailings({ 'stops.txt': stops })).toContain('Colman Dock Bainbridge 2:10 PM');
  });

  it('omits "Ferry Terminal" from a name', async () => {
    const stops = [
      STOPS_HEADER,
      'SEA,Denman Ferry Terminal (West),47.6,-122.34',
      'BAI,Buckley Bay,47.6,-122.49',
    ];
    expect(await listSailings({ 'stops.txt': stops })).toContain('Denman (West) Buckley Bay 2:10 PM');
  });

  it('omits a bus route, even a malformed one named Ferry', async () => {
    const files = {
      'routes.txt': ['\uFEFFroute_id,route_long_name,route_type', 'r1,Boat,4', 'r2,Ferry Take Home,3'],
      'trips.txt': ['route_id,service_id,trip_id', 'r1,daily,out', 'r2,daily,back'],
      'stop_times.txt': [...createStopTimes('9:00:00', '9:30:00')['stop_times.txt'], 'back,soon,soon,SEA,1'],
    };
    expect(await listSailings(files)).toEqual(['Seattle Bainbridge 9:00 AM']);
  });

  it('splits a trip with three calls into two sailings', async () => {
    const stopTimes = [
      STOP_TIMES_HEADER,
      'out,10:30:00,10:30:00,C,10',
      'out,9:00:00,9:00:00,A,1',
      'out,9:40:00,9:50:00,B,2',
    ];
    expect(await listSailings({ 'stops.txt': THREE_STOPS, 'stop_times.txt': stopTimes })).toEqual([
      'A B 9:00 AM',
      'B C 9:50 AM',
    ]);
  });

  it('drops the through listing of a boat whose legs are listed too', async () => {
    const files = {
      'stops.txt': THREE_STOPS,
      'trips.txt': ['route_id,service_id,trip_id', 'r1,daily,ab', 'r1,daily,bc', 'r1,daily,ac'],
      'stop_times.txt': [
        STOP_TIMES_HEADER,
        'ab,,9:00:00,A,1',
        'ab,9:40:00,,B,2',
        'bc,,9:50:00,B,1',
        'bc,10:30:00,,C,2',
        'ac,,9:00:00,A,1',
        'ac,10:30:00,,C,2',
      ],
    };
    expect(await listSailings(files)).toEqual(['A B 9:00 AM', 'B C 9:50 AM']);
  });
});

describe('parseTimetables', () => {
  it('reads files in a subdirectory', async () => {
    expect((await parseTimetables(createGtfsZip({}, 'feed/'))).timetables[0]!.agencyName).toBe(
      'Sound Ferries',
    );
  });

  it('uses the zone of British Columbia for its terminals under a US zone', async () => {
    const stops = [STOPS_HEADER, 'SEA,Horseshoe Bay,49.375,-123.27', 'BAI,Departure Bay,49.19,-123.95'];
    expect((await parseTimetables(createGtfsZip({ 'stops.txt': stops }))).timetables[0]!.timeZone).toBe(
      'America/Vancouver',
    );
  });

  describe('with a trip that arrives nine days later', () => {
    const zip = createGtfsZip({
      'stop_times.txt': [
        ...createStopTimes('7:00:00', '224:20:00')['stop_times.txt'],
        'back,,15:00:00,BAI,1',
        'back,15:25:00,,SEA,2',
      ],
    });

    it('reports the trip as invalid', async () => {
      expect((await parseTimetables(zip)).invalidTrips).toEqual([{ id: 'out', cause: 'impossible times' }]);
    });

    it('keeps the other trips', async () => {
      expect((await parseTimetables(zip)).timetables[0]!.services).toMatchObject([
        { departures: [[1, 54_000, 55_500]] },
      ]);
    });
  });

  it.each<[string, string[], Files]>([
    ['an untimed first or last stop', ['back,,15:00:00,BAI,1', 'back,,,SEA,2'], {}],
    ['an untimed first or last stop', ['back,,,BAI,1', 'back,15:25:00,,SEA,2'], {}],
    ['fewer than two stops', ['back,,15:00:00,BAI,1'], {}],
    [
      'a service_id with no calendar',
      ['back,,15:00:00,BAI,1', 'back,15:25:00,,SEA,2'],
      { 'trips.txt': ['route_id,service_id,trip_id', 'r1,daily,out', 'r1,summer,back'] },
    ],
  ])('reports a trip with %s', async (cause, rows, files) => {
    const stopTimes = [...createStopTimes('9:00:00', '9:30:00')['stop_times.txt'], ...rows];
    const zip = createGtfsZip({ ...files, 'stop_times.txt': stopTimes });
    expect((await parseTimetables(zip)).invalidTrips).toEqual([{ id: 'back', cause }]);
  });

  it('puts each route under its own agency', async () => {
    expect((await parseTimetables(createGtfsZip(createTwoAgencyFiles()))).timetables).toMatchObject([
      { agencyName: 'Alder Ferries', crossings: [{ routeName: 'Alder route' }] },
      { agencyName: 'Birch Ferries', crossings: [{ routeName: 'Birch route' }] },
    ]);
  });

  it.each<[string, Files]>([
    [
      'no row for agency_id "cedar" of route r1',
      { ...createTwoAgencyFiles(), 'routes.txt': ['route_id,agency_id,route_type', 'r1,cedar,4'] },
    ],
    ['stops.txt is missing', { 'stops.txt': null }],
    ['routes.txt has no ferry route', { 'routes.txt': ['route_id,route_type', 'r1,3'] }],
    ['stop_times.txt: line 2: arrival_time "noon" is invalid', createStopTimes('noon', '13:00:00')],
    ['stops.txt: line 2: stop_lat "" is invalid', { 'stops.txt': [STOPS_HEADER, 'SEA,Seattle,,-122'] }],
    ['calls at BAI, which stops.txt lacks', { 'stops.txt': [STOPS_HEADER, 'SEA,Seattle,47,-122'] }],
    ['list no ferry service', { 'calendar.txt': null }],
    [
      'agency_timezone "Pacific" is invalid',
      { 'agency.txt': ['agency_name,agency_timezone', 'Sound,Pacific'] },
    ],
    [
      'headway_secs "0" is invalid',
      { 'frequencies.txt': ['trip_id,start_time,end_time,headway_secs', 'out,7:00:00,8:00:00,0'] },
    ],
  ])('rejects a feed with "%s"', async (message, files) => {
    await expect(parseTimetables(createGtfsZip(files))).rejects.toThrow(message);
  });

  it('rejects a file that is not a zip archive', async () => {
    await expect(parseTimetables(Buffer.from('<html>Not found</html>'))).rejects.toThrow(
      'not a readable zip',
    );
  });

  it('reads a corrupted row or names its file', async () => {
    const row = 'out,14:35:00,14:35:00,BAI,2';
    const property = fc.asyncProperty(fc.nat(row.length), fc.string(), async (index, text) => {
      const lines = [
        STOP_TIMES_HEADER,
        'out,14:10:00,14:10:00,SEA,1',
        row.slice(0, index) + text + row.slice(index),
      ];
      const outcome = await listSailings({ 'stop_times.txt': lines }).then(
        () => 'read',
        (error: Error) => error.message,
      );
      expect(outcome).toMatch(/^read$|^stop_times\.txt/);
    });
    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
