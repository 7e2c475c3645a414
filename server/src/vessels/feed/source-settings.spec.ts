import { describe, expect, it } from 'vitest';
import { parseSourceList } from './source-settings.js';

describe('parseSourceList', () => {
  it('reads the format of each source', () => {
    const text =
      'https://a.test/ships, tcp://b.test:1,udp://0.0.0.0:2,ws://c.test,wss://:KEY@d.test/v0#format=aisstream,';
    expect(parseSourceList(text).map(({ format }) => format)).toEqual([
      'json',
      'nmea',
      'nmea',
      'nmea',
      'aisstream',
    ]);
  });

  it('keeps the commas of a query string', () => {
    expect(parseSourceList('https://a.test/?bbox=1,2,3,4#interval=30')).toMatchObject([
      { url: 'https://a.test/?bbox=1,2,3,4', pollIntervalMs: 30_000 },
    ]);
  });

  it('names the sources of one host apart, without their keys', () => {
    const sources = parseSourceList('wss://:KEY@a.test/KEY?key=KEY,wss://a.test/other');
    expect(sources.map(({ name }) => name)).toEqual(['wss://a.test', 'wss://a.test (2)']);
  });

  it.each([
    ['ftp://:KEY@a.test', 'source 1 must be an http://, https://, tcp://, udp://, ws:// or wss:// address'],
    ['https://a.test,udp://a.test', 'source 2 must have a host and a port'],
    ['tcp://a.test:1#format=aisstream', 'source 1 must have the format nmea'],
    ['ws://a.test#interval=5', 'source 1 is not polled, so it takes no interval'],
    ['https://a.test#interval=soon', 'source 1 must have an interval from 1 to 300 seconds'],
    ['https://a.test?key=A#KEY', 'source 1 has an option other than format and interval'],
  ])('rejects %s', (text, message) => {
    expect(() => parseSourceList(text)).toThrow(message);
  });
});
