import { describe, expect, it } from 'vitest';
import { parseEnvironment, productionSettingsSchema, settingsSchema } from './settings.js';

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

describe('TRUSTED_PROXY_COUNT in production', () => {
  it.each([undefined, '', 'yes'])('rejects %j with the expected value', (value) => {
    expect(() =>
      parseEnvironment(productionSettingsSchema, { ...REQUIRED, TRUSTED_PROXY_COUNT: value }),
    ).toThrow('TRUSTED_PROXY_COUNT: must be the number of proxies');
  });

  it('accepts 0', () => {
    const settings = parseEnvironment(productionSettingsSchema, { ...REQUIRED, TRUSTED_PROXY_COUNT: '0' });
    expect(settings.TRUSTED_PROXY_COUNT).toBe(0);
  });
});
