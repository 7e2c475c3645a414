import { XMLParser } from 'fast-xml-parser';
import { createGpxFile } from '@/sessions/gpx';
import { createFixes, createSession, createWake } from './support/factories';

function parseGpx(...parameters: Parameters<typeof createGpxFile>) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(createGpxFile(...parameters).content, true).gpx;
}

it('writes a point for each fix', () => {
  expect(parseGpx(createSession(), createFixes(3), []).trk.trkseg.trkpt).toHaveLength(3);
});

it('writes a point as its position at an ISO time', () => {
  const { trkpt } = parseGpx(createSession(), createFixes(3), []).trk.trkseg;

  expect(trkpt[0]).toEqual({ lat: '47.680000', lon: '-122.455000', time: '2027-01-10T19:04:00.000Z' });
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
