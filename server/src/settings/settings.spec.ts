import { describe, expect, it } from 'vitest';
import { parseEnvironment, settingsSchema } from './settings.js';

const REQUIRED = { DATABASE_URL: 'postgres://localhost/wakefront', VESSEL_FEED_URL: 'tcp://localhost:10110' };

describe('parseEnvironment', () => {
  it('names a missing setting', () => {
    expect(() => parseEnvironment(settingsSchema, { ...REQUIRED, VESSEL_FEED_URL: undefined })).toThrow(
      'VESSEL_FEED_URL',
    );
  });

  it('reads an empty variable as unset', () => {
    const settings = parseEnvironment(settingsSchema, { ...REQUIRED, WIND_FORECAST_URL: '' });
    expect(settings.WIND_FORECAST_URL).toBeUndefined();
  });

  it('splits a list of addresses at commas', () => {
    const settings = parseEnvironment(settingsSchema, {
      ...REQUIRED,
      FERRY_SCHEDULE_URLS: 'http://localhost/a.zip, http://localhost/b.zip',
    });
    expect(settings.FERRY_SCHEDULE_URLS).toEqual(['http://localhost/a.zip', 'http://localhost/b.zip']);
  });
});
