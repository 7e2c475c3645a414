import moment from 'moment-timezone';
import { DAY_MS, SECOND_MS } from './units.js';

export type DateOrder = 'day-first' | 'month-first';

const YEAR_FIRST_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:/;
/** A date that starts with two numbers, either of which can be the month. */
const AMBIGUOUS_DATE_PATTERN = /^(\d\d?)[/-](\d\d?)[/-]\d\d/;
const CLOCK_TIME_PATTERN = /\s\d\d?:\d\d(:\d\d)?(\s?[AP]M)?$/i;
const SERIAL_TIME_PATTERN = /^\d{5}([.,]\d+)?$/;
/** Day 0 of a spreadsheet's serial dates. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MONTH_COUNT = 12;

const FORMATS_BY_DATE_ORDER = { 'day-first': 'D M YYYY', 'month-first': 'M D YYYY' };
const UNAMBIGUOUS_DATE_FORMATS: [pattern: RegExp, format: string][] = [
  [/^\d{4}[/.-]\d\d?[/.-]\d\d?\s/, 'YYYY M D'],
  [/^\d\d?\.\d\d?\.\d\d/, 'D M YYYY'],
  [/^\d\d?[ -][a-z]{3,9}[ -]\d\d/i, 'D MMM YYYY'],
  [/^[a-z]{3,9} \d\d?, \d{4}/i, 'MMM D YYYY'],
];

export function needsDateOrder(text: string): boolean {
  return AMBIGUOUS_DATE_PATTERN.test(text);
}

/** Returns the order that `text` proves by a day above 12, or null. */
export function detectDateOrder(text: string): DateOrder | null {
  const [, first, second] = AMBIGUOUS_DATE_PATTERN.exec(text) ?? [];
  if (Number(first) > MONTH_COUNT) return 'day-first';
  return Number(second) > MONTH_COUNT ? 'month-first' : null;
}

/** Reads a date and time as ISO 8601 or as a spreadsheet rewrites it, in UTC unless it has an offset. */
export function parseSpreadsheetTime(text: string, dateOrder: DateOrder | null): number | null {
  if (SERIAL_TIME_PATTERN.test(text)) {
    return SERIAL_EPOCH_MS + Math.round((Number(text.replace(',', '.')) * DAY_MS) / SECOND_MS) * SECOND_MS;
  }
  const isIso = YEAR_FIRST_PATTERN.test(text) && !/M$/i.test(text);
  const time = isIso ? moment.utc(text, moment.ISO_8601) : parseLocalizedTime(text, dateOrder);
  return time?.isValid() ? time.valueOf() : null;
}

/** moment's forgiving mode skips text that it does not expect, so the patterns decide what is accepted. */
function parseLocalizedTime(text: string, dateOrder: DateOrder | null): moment.Moment | null {
  const dateFormat =
    dateOrder && needsDateOrder(text)
      ? FORMATS_BY_DATE_ORDER[dateOrder]
      : UNAMBIGUOUS_DATE_FORMATS.find(([pattern]) => pattern.test(text))?.[1];
  if (!dateFormat || !CLOCK_TIME_PATTERN.test(text)) return null;
  return moment.utc(text.replaceAll(/[-/.,:\s]+/g, ' '), `${dateFormat} H m s A`);
}
