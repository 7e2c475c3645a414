import type { Coordinate } from '../common/geometry.js';
import { coordinateSchema } from '../common/schemas.js';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Degrees, then optional minutes and seconds, once every unit symbol has become a space. */
const ANGLE = String.raw`([+-]?${NUMBER}(?: ${NUMBER}){0,2})`;
const SIGNED_PATTERN = new RegExp(`^${ANGLE} ?[,;] ?${ANGLE}$`);
const SPACED_PATTERN = new RegExp(`^([+-]?${NUMBER}) ([+-]?${NUMBER})$`);
const SUFFIX_PATTERN = new RegExp(`^${ANGLE} ?([NS])[ ,;]*${ANGLE} ?([EW])$`);
const PREFIX_PATTERN = new RegExp(`^([NS]) ?${ANGLE}[ ,;]*([EW]) ?${ANGLE}$`);

/** Reads latitude then longitude, as decimal degrees or with minutes and seconds. Returns null for any other text. */
export function parseCoordinates(text: string): Coordinate | null {
  const plainText = text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[°º'′’"″”()\s]+/g, ' ')
    .trim();
  const result = coordinateSchema.safeParse(matchCoordinates(plainText));
  return result.success ? result.data : null;
}

export function formatCoordinates({ lat, lon }: Coordinate): string {
  return `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
}

function matchCoordinates(text: string): Coordinate | null {
  const suffixed = SUFFIX_PATTERN.exec(text);
  if (suffixed)
    return { lat: parseAngle(suffixed[1], suffixed[2]), lon: parseAngle(suffixed[3], suffixed[4]) };
  const prefixed = PREFIX_PATTERN.exec(text);
  if (prefixed)
    return { lat: parseAngle(prefixed[2], prefixed[1]), lon: parseAngle(prefixed[4], prefixed[3]) };
  const signed = SIGNED_PATTERN.exec(text) ?? SPACED_PATTERN.exec(text);
  return signed && { lat: parseAngle(signed[1]), lon: parseAngle(signed[2]) };
}

/** Returns NaN when minutes or seconds are 60 or more. */
function parseAngle(text = '', hemisphere = ''): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = text.split(' ').map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  const isNegative = text.startsWith('-') || hemisphere === 'S' || hemisphere === 'W';
  return (isNegative ? -1 : 1) * (Math.abs(degrees) + minutes / 60 + seconds / 3600);
}
