import { describe, expect, it } from 'vitest';
import { type AlertDelivery, createAlertMessage } from './alert-message.js';

const NOW_MS = Date.parse('2027-01-10T22:00:00Z');

function createMessage(overrides: Partial<AlertDelivery> = {}) {
  const delivery: AlertDelivery = {
    token: 'ExponentPushToken[a]',
    heightUnit: 'ft',
    spotId: 'spot',
    spotName: 'West Point',
    lat: 47.662,
    lon: -122.436,
    predictionId: 'prediction',
    mmsi: 366000001,
    vesselName: 'NORTHERN AURORA',
    arrivalTime: new Date('2027-01-10T22:20:00Z'),
    leaveTime: null,
    timeZone: 'America/Los_Angeles',
    quality: 7,
    heightM: 0.42,
    isPossible: false,
    ...overrides,
  };
  return createAlertMessage(delivery, NOW_MS);
}

describe('createAlertMessage', () => {
  it('gives the arrival time at the spot as the title', () => {
    expect(createMessage().title).toBe('2:20 PM, in 20 min · West Point');
  });

  it('counts down to the time to leave, if there is one', () => {
    expect(createMessage({ leaveTime: new Date('2027-01-10T22:05:00Z') })).toMatchObject({
      title: 'Leave by 2:05 PM, in 5 min · West Point',
      body: 'Quality 7 wake at 2:20 PM, about 1.4 ft, from Northern Aurora',
    });
  });

  it('describes the wake in the body', () => {
    expect(createMessage().body).toBe('Quality 7 wake, about 1.4 ft, from Northern Aurora');
  });

  it.each([
    ['Galveston', 29.33, -94.73, '4:20 PM CST'],
    ['Vancouver', 49.3, -123.15, '3:20 PM PDT'],
  ])('gives the time in the zone of a spot in %s', (_name, lat, lon, clockTime) => {
    expect(createMessage({ lat, lon }).title).toContain(clockTime);
  });

  it('gives the height in the unit of the device', () => {
    expect(createMessage({ heightUnit: 'm' }).body).toContain('0.42 m');
  });

  it.each([
    ['MSC ANNA II', 'MSC Anna II'],
    ["NEPTUNE'S PRIDE", "Neptune's Pride"],
    [null, 'an unnamed ship'],
  ])('writes the ship name %s as %s', (vesselName, expected) => {
    expect(createMessage({ vesselName }).body).toContain(`from ${expected}`);
  });

  it('expires at arrival', () => {
    expect(createMessage().timeToLiveS).toBe(1200);
  });
});
