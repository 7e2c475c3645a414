import { expect, it } from 'vitest';
import { createBoatTrack, PASS_TIME_MS } from '../../test/support/sessions.js';
import { MINUTE_MS } from '../common/units.js';
import { decodePolyline } from '../geography/polyline.js';
import { summarizeTrack } from './track-summary.js';

it.each([
  [7.9, 0],
  [8, 240],
  [16, 240],
  [16.1, 0],
])('at %f kn counts %i s on the wave around one meeting', (speedKn, expectedS) => {
  expect(summarizeTrack([createBoatTrack({ speedKn })], [PASS_TIME_MS])?.onWaveSec).toBe(expectedS);
});

it('counts overlapping on-wave windows once', () => {
  const summary = summarizeTrack(
    [createBoatTrack({ speedKn: 12 })],
    [PASS_TIME_MS, PASS_TIME_MS + MINUTE_MS],
  );

  expect(summary?.onWaveSec).toBe(300);
});

it('does not count a gap in the track as time on the wave', () => {
  const track = [...createBoatTrack({ speedKn: 12, toS: 0 }), ...createBoatTrack({ speedKn: 12, fromS: 60 })];

  expect(summarizeTrack([track], [PASS_TIME_MS])?.onWaveSec).toBe(180);
});

it('downsamples a seven-hour track for the map', () => {
  const summary = summarizeTrack([createBoatTrack({ speedKn: 2, fromS: 0, toS: 25_199 })], []);

  expect(decodePolyline(summary!.lines[0]!).length).toBeLessThanOrEqual(3001);
});
