import {
  type AisDimensions,
  isMmsi,
  normalizeAisDetails,
  normalizeNavigationalStatus,
  normalizePosition,
  normalizeUtcSecond,
} from '../ais-values.js';
import type { VesselReport } from '../vessel.js';

// Bit offsets are those of ITU-R M.1371, as tabulated at https://gpsd.gitlab.io/gpsd/AIVDM.html.
const BITS_PER_CHARACTER = 6;
const COORDINATE_UNITS_PER_DEGREE = 600_000;
/** In type 24, a craft carried by a ship sends that ship's MMSI in place of its dimensions. */
const AUXILIARY_CRAFT_MMSI_PATTERN = /^98\d{7}$/;

/** `ignored` is well-formed input with no report, such as a fragment or another message type. */
export type DecodeResult = VesselReport | 'ignored' | 'invalid';

interface MessageFormat {
  /** Up to the last field that is required. Transmitters often omit the padding at the end. */
  minBitCount: number;
  decode(bits: PayloadBits, timeMs: number): Omit<VesselReport, 'mmsi'>;
}

/** Reads fields from the 6-bit characters of a payload. Bits past its end read as 0. */
class PayloadBits {
  constructor(private readonly payload: string) {}

  getUnsigned(start: number, length: number): number {
    let value = 0;
    for (let index = start; index < start + length; index += 1) {
      const code = this.payload.charCodeAt(Math.floor(index / BITS_PER_CHARACTER)) - 48;
      const sixBits = code > 40 ? code - 8 : code;
      value = 2 * value + ((sixBits >> (BITS_PER_CHARACTER - 1 - (index % BITS_PER_CHARACTER))) & 1);
    }
    return value;
  }

  getSigned(start: number, length: number): number {
    const value = this.getUnsigned(start, length);
    return value < 2 ** (length - 1) ? value : value - 2 ** length;
  }

  /** The text ends at the first "@", after which some transmitters leave arbitrary characters. */
  getText(start: number, characterCount: number): string {
    let text = '';
    for (let index = 0; index < characterCount; index += 1) {
      const code = this.getUnsigned(start + index * BITS_PER_CHARACTER, BITS_PER_CHARACTER);
      if (code === 0) break;
      text += String.fromCharCode(code < 32 ? code + 64 : code);
    }
    return text;
  }
}

const CLASS_A_POSITION: MessageFormat = {
  minBitCount: 137,
  decode: (bits, timeMs) => ({
    ...getMotion(bits, 50, timeMs),
    navigationalStatus: normalizeNavigationalStatus(bits.getUnsigned(38, 4)),
    isClassB: false,
  }),
};

const FORMATS_BY_TYPE: Record<number, MessageFormat> = {
  1: CLASS_A_POSITION,
  2: CLASS_A_POSITION,
  3: CLASS_A_POSITION,
  // A base station.
  4: {
    minBitCount: 134,
    decode: (bits, timeMs) => ({ position: normalizePosition({ timeMs, ...getCoordinate(bits, 79) }) }),
  },
  5: {
    minBitCount: 270,
    decode: (bits) => ({
      details: normalizeAisDetails({
        name: bits.getText(112, 20),
        shipType: bits.getUnsigned(232, 8),
        dimensionsM: getDimensionsM(bits, 240),
        draughtM: bits.getUnsigned(294, 8) / 10,
        destination: bits.getText(302, 20),
      }),
    }),
  },
  18: { minBitCount: 133, decode: (bits, timeMs) => ({ ...getMotion(bits, 46, timeMs), isClassB: true }) },
  19: {
    minBitCount: 301,
    decode: (bits, timeMs) => ({
      ...getMotion(bits, 46, timeMs),
      isClassB: true,
      details: normalizeAisDetails({
        name: bits.getText(143, 20),
        shipType: bits.getUnsigned(263, 8),
        dimensionsM: getDimensionsM(bits, 271),
      }),
    }),
  },
  // An aid to navigation.
  21: {
    minBitCount: 219,
    decode: (bits, timeMs) => ({ position: normalizePosition({ timeMs, ...getCoordinate(bits, 164) }) }),
  },
  24: { minBitCount: 160, decode: decodeStaticDataPart },
};

/** Decodes the payload of a complete AIS message, whose fix is dated `timeMs`. */
export function decodeAisPayload(payload: string, timeMs: number): DecodeResult {
  const bits = new PayloadBits(payload);
  const format = FORMATS_BY_TYPE[bits.getUnsigned(0, 6)];
  if (!format) return 'ignored';
  const mmsi = bits.getUnsigned(8, 30);
  if (payload.length * BITS_PER_CHARACTER < format.minBitCount || !isMmsi(mmsi)) return 'invalid';
  return { mmsi, ...format.decode(bits, timeMs) };
}

function decodeStaticDataPart(bits: PayloadBits): Pick<VesselReport, 'details'> {
  if (bits.getUnsigned(38, 2) === 0) return { details: normalizeAisDetails({ name: bits.getText(40, 20) }) };
  const hasDimensions = !AUXILIARY_CRAFT_MMSI_PATTERN.test(String(bits.getUnsigned(8, 30)));
  const dimensionsM = hasDimensions ? getDimensionsM(bits, 132) : undefined;
  return { details: normalizeAisDetails({ shipType: bits.getUnsigned(40, 8), dimensionsM }) };
}

/** Classes A and B have the same fields, starting with the speed at bit `start`. */
function getMotion(
  bits: PayloadBits,
  start: number,
  timeMs: number,
): Pick<VesselReport, 'position' | 'utcSecond'> {
  return {
    position: normalizePosition({
      timeMs,
      sog: bits.getUnsigned(start, 10) / 10,
      ...getCoordinate(bits, start + 11),
      cog: bits.getUnsigned(start + 66, 12) / 10,
      heading: bits.getUnsigned(start + 78, 9),
    }),
    utcSecond: normalizeUtcSecond(bits.getUnsigned(start + 87, 6)),
  };
}

function getCoordinate(bits: PayloadBits, start: number): { lat: number; lon: number } {
  return {
    lon: bits.getSigned(start, 28) / COORDINATE_UNITS_PER_DEGREE,
    lat: bits.getSigned(start + 28, 27) / COORDINATE_UNITS_PER_DEGREE,
  };
}

function getDimensionsM(bits: PayloadBits, start: number): AisDimensions {
  return {
    bow: bits.getUnsigned(start, 9),
    stern: bits.getUnsigned(start + 9, 9),
    port: bits.getUnsigned(start + 18, 6),
    starboard: bits.getUnsigned(start + 24, 6),
  };
}
