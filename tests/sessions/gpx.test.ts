import { XMLParser } from 'fast-xml-parser';
import { createGpxFile } from '@/sessions/gpx';
import { createFixes, createSession, createWake } from './support/factories';

function parseGpx(...parameters: Parameters<typeof createGpxFile>) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(createGpxFile(...parameters).content, true).gpx;
}

it('writes each point with its position and time', () => {
  const { trkpt } = parseGpx(createSession(), createFixes(3), []).trk.trkseg;

  expect([trkpt.length, trkpt[0]]).toEqual([
    3,
    { lat: '47.680000', lon: '-122.455000', time: '2027-01-10T19:04:00.000Z' },
  ]);
});

it('starts a new segment after an interruption', () => {
  expect(parseGpx(createSession(), [...createFixes(3), ...createFixes(3, 900)], []).trk.trkseg).toHaveLength(
    2,
  );
});

it('keeps markup in a ship’s name as text', () => {
  const wake = createWake({ vesselName: 'Salt & <b>Sea</b>' });

  expect(parseGpx(createSession(), createFixes(3), [wake]).wpt.name).toBe('Wake of Salt & <b>Sea</b>');
});
