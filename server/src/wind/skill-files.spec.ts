import { describe, expect, it } from 'vitest';
import { writeTemporaryFile } from '../../test/support/temporary-files.js';
import { readArchivedObservations } from './skill-files.js';

const HEADER = 'station_id,time_utc,speed_10m_kn';

async function readText(text: string) {
  return readArchivedObservations(await writeTemporaryFile('observations.csv', text));
}

describe('readArchivedObservations', () => {
  it.each([
    `${HEADER}\n46025,2026-12-03T13:00Z,3.9\n`,
    `\uFEFFStation_ID;Time_UTC;Speed_10m_kn\r\n46025;2026-12-03 13:00:00;3.9\r\n;;\r\n`,
    `${HEADER}\n46025,2026-12-03T12:00Z,\n46025,2026-12-03T05:00:00-08:00,3.9`,
    'Buoy readings\n\nstation_id;time_utc;speed_10m_kn\n46025;03.12.2026 13:00;3,9',
  ])('reads %j', async (text) => {
    expect(await readText(text)).toEqual([
      { stationId: '46025', timeMs: Date.parse('2026-12-03T13:00Z'), speedKn: 3.9 },
    ]);
  });

  it.each([
    [`${HEADER}\n46025,12/03/2026 13:00,3.9`, 'line 2: time_utc "12/03/2026 13:00"'],
    ['station_id,time_utc\n46025,2026-12-03T13:00Z', 'no header with the columns speed_10m_kn'],
  ])('names the error in %j', async (text, expectedMessage) => {
    await expect(readText(text)).rejects.toThrow(expectedMessage);
  });
});
