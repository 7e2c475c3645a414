import { type DateOrder, needsDateOrder, parseSpreadsheetTime } from '../common/spreadsheet-time.js';
import type { TableRow } from '../common/table-file.js';
import { parseDecimal } from '../common/table-records.js';
import {
  getVesselType,
  isMmsi,
  normalizeAisShipType,
  normalizeBeamM,
  normalizeDraughtM,
  normalizeNavigationalStatus,
  normalizeLengthM,
  normalizeName,
  normalizePosition,
} from './ais-values.js';
import { removeImplausibleValues } from './plausible-values.js';
import { UNKNOWN_DETAILS, type Vessel } from './vessel.js';

/** The archive renamed its columns in 2025. */
export const COLUMN_NAMES = {
  mmsi: ['MMSI'],
  time: ['BaseDateTime'],
  lat: ['LAT', 'Latitude'],
  lon: ['LON', 'Longitude'],
  sog: ['SOG'],
  cog: ['COG'],
  heading: ['Heading'],
  name: ['VesselName'],
  type: ['VesselType'],
  length: ['Length'],
  width: ['Width'],
  draught: ['Draft'],
  status: ['Status'],
  transceiverClass: ['TransceiverClass', 'Transceiver'],
};
export type CadastreColumn = keyof typeof COLUMN_NAMES;

export interface CadastreRow extends TableRow {
  columnIndexes: Record<CadastreColumn, number>;
  dateOrder: DateOrder | null;
}

const EMPTY_VALUE_PATTERN = /^(|-|#?n\/?a|nan|null|none)$/i;
/** Files before 2021 store a course above 204.7° as a signed 12-bit count of tenths. */
const SIGNED_COURSE_OFFSET_DEG = 409.6;
/** Files from 2015 to 2017 give NOAA's service codes, 1001 to 1025, where others give the AIS ship type. */
const AIS_SHIP_TYPE_BY_SERVICE_CODE: Record<number, number> = {
  1001: 30, // Fishing vessel
  1002: 30, // Fish processing vessel
  1003: 70, // Freight barge
  1004: 70, // Freight ship
  1012: 60, // Passenger vessels and barges, inspected or not
  1013: 60,
  1014: 60,
  1015: 60,
  1016: 70, // Public freight vessel
  1017: 80, // Public tanker
  1019: 37, // Recreational vessel
  1024: 80, // Tanker
  1025: 52, // Tug
};
/** The same files give the navigational status as text. */
const NAVIGATIONAL_STATUS_NAMES = [
  'under way using engine',
  'at anchor',
  'not under command',
  'restricted maneuverability',
  'constrained by her draught',
  'moored',
  'aground',
  'engaged in fishing',
  'under way sailing',
];

/** Returns null for a row that has no valid MMSI or no position. */
export function parseCadastreRow(row: CadastreRow): Vessel | null {
  const mmsi = getNumber(row, 'mmsi');
  const cog = getNumber(row, 'cog');
  const position = normalizePosition({
    timeMs: getTimeMs(row),
    lat: getNumber(row, 'lat'),
    lon: getNumber(row, 'lon'),
    sog: getNumber(row, 'sog'),
    cog: cog !== null && cog < 0 ? cog + SIGNED_COURSE_OFFSET_DEG : cog,
    heading: getNumber(row, 'heading'),
  });
  if (mmsi === null || !isMmsi(mmsi) || !position) return null;
  const typeCode = getNumber(row, 'type') ?? 0;
  const aisShipType = normalizeAisShipType(AIS_SHIP_TYPE_BY_SERVICE_CODE[typeCode] ?? typeCode);
  const vessel = {
    ...UNKNOWN_DETAILS,
    mmsi,
    name: normalizeName(getText(row, 'name')),
    type: getVesselType(aisShipType ?? 0),
    aisShipType,
    lengthM: normalizeLengthM(getNumber(row, 'length')),
    beamM: normalizeBeamM(getNumber(row, 'width')),
    draughtM: normalizeDraughtM(getNumber(row, 'draught')),
    navigationalStatus: getNavigationalStatus(row),
    ...position,
  };
  return removeImplausibleValues(vessel, getText(row, 'transceiverClass') === 'B');
}

function getNavigationalStatus(row: CadastreRow): number | null {
  const text = getText(row, 'status');
  if (text === null) return null;
  const nameIndex = NAVIGATIONAL_STATUS_NAMES.indexOf(text.toLowerCase());
  return nameIndex >= 0 ? nameIndex : normalizeNavigationalStatus(parseDecimal(text));
}

function getText({ cells, columnIndexes }: CadastreRow, column: CadastreColumn): string | null {
  const text = cells[columnIndexes[column]]?.trim() ?? '';
  return EMPTY_VALUE_PATTERN.test(text) ? null : text;
}

/** Only an MMSI is large enough to have thousands separators. */
function getNumber(row: CadastreRow, column: CadastreColumn): number | null {
  const text = getText(row, column);
  if (text === null) return null;
  const digits = column === 'mmsi' ? text.replaceAll(/[\s,.'](?=\d{3})/g, '') : text;
  const value = parseDecimal(digits);
  if (!Number.isFinite(value)) throw createCellError(row, column, 'is not a number');
  return value;
}

function getTimeMs(row: CadastreRow): number {
  const text = getText(row, 'time') ?? '';
  const timeMs = parseSpreadsheetTime(text, row.dateOrder);
  if (timeMs !== null) return timeMs;
  const problem =
    needsDateOrder(text) && !row.dateOrder ? 'can be day-first or month-first' : 'is not a valid time';
  throw createCellError(row, 'time', `${problem}; format the column as YYYY-MM-DD HH:MM:SS`);
}

function createCellError(row: CadastreRow, column: CadastreColumn, problem: string): Error {
  const value = row.cells[row.columnIndexes[column]] ?? '';
  return new Error(`line ${row.lineNumber}: ${COLUMN_NAMES[column][0]} "${value}" ${problem}`);
}
