import { z } from 'zod';
import { getErrorMessage } from '../../common/errors.js';
import { SECOND_MS } from '../../common/units.js';

const DEFAULT_POLL_INTERVAL_S = 10;
/** Water that is unheard for 5 min is delayed. */
const MAX_POLL_INTERVAL_S = 300;
/** A comma separates sources only before a scheme, since a query string can contain commas. */
const SEPARATOR_PATTERN = /\s*,\s*(?=[a-z]+:\/\/)/i;

export type FeedFormat = 'json' | 'nmea' | 'aisstream';

/** The first format of a protocol is its default. */
const FORMATS_BY_PROTOCOL: Record<string, FeedFormat[]> = {
  'http:': ['json'],
  'https:': ['json'],
  'tcp:': ['nmea'],
  'udp:': ['nmea'],
  'ws:': ['nmea', 'aisstream'],
  'wss:': ['nmea', 'aisstream'],
};

export interface SourceSettings {
  /** Identifies the source in logs and in the database. It omits the parts of `url` that can contain a key. */
  name: string;
  /** Without the options that follow "#". */
  url: string;
  format: FeedFormat;
  pollIntervalMs: number;
}

export const sourceListSchema = z.string().transform((text, context) => {
  try {
    return parseSourceList(text);
  } catch (error) {
    context.addIssue(getErrorMessage(error));
    return z.NEVER;
  }
});

/** Parses a comma-separated list of addresses. An error names the source by its number, never by its address. */
export function parseSourceList(text: string): SourceSettings[] {
  const sources = text
    .replace(/[\s,]+$/, '')
    .split(SEPARATOR_PATTERN)
    .map((address, index) => parseSource(address, `source ${index + 1}`));
  return sources.map((source, index) => {
    const sameNameCount = sources.slice(0, index).filter(({ name }) => name === source.name).length;
    return sameNameCount === 0 ? source : { ...source, name: `${source.name} (${sameNameCount + 1})` };
  });
}

function parseSource(address: string, label: string): SourceSettings {
  const url = URL.canParse(address) ? new URL(address) : null;
  const formats = FORMATS_BY_PROTOCOL[url?.protocol ?? ''];
  if (!url || !formats) {
    throw new Error(`${label} must be an http://, https://, tcp://, udp://, ws:// or wss:// address`);
  }
  if (/^(tcp|udp):$/.test(url.protocol) && !(url.hostname && url.port)) {
    throw new Error(`${label} must have a host and a port`);
  }

  const {
    format: formatName,
    interval,
    ...otherOptions
  } = Object.fromEntries(new URLSearchParams(url.hash.slice(1)));
  if (Object.keys(otherOptions).length > 0) {
    throw new Error(
      `${label} has an option other than format and interval after "#". Write "#" in a key as %23`,
    );
  }
  const format = formats.find((name) => name === (formatName ?? formats[0]));
  if (!format) throw new Error(`${label} must have the format ${formats.join(' or ')}`);
  if (interval !== undefined && format !== 'json')
    throw new Error(`${label} is not polled, so it takes no interval`);
  const intervalS = Number(interval ?? DEFAULT_POLL_INTERVAL_S);
  if (!(intervalS >= 1 && intervalS <= MAX_POLL_INTERVAL_S)) {
    throw new Error(`${label} must have an interval from 1 to ${MAX_POLL_INTERVAL_S} seconds`);
  }

  url.hash = '';
  return {
    name: `${url.protocol}//${url.host}`,
    url: url.href,
    format,
    pollIntervalMs: intervalS * SECOND_MS,
  };
}
