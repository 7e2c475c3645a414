import { describe, expect, it } from 'vitest';
import { type DateOrder, parseSpreadsheetTime } from './spreadsheet-time.js';

describe('parseSpreadsheetTime', () => {
  it.each<[string, DateOrder | null]>([
    ['2025-05-07T13:09:00', null],
    ['2025-05-07 13:09', null],
    ['2025-05-07T06:09:00-07:00', null],
    ['2025-05-07 01:09:00 PM', null],
    ['2025/5/7 13:09', null],
    ['07.05.2025 13:09:00', null],
    ['7 May 2025 13:09:00', null],
    ['07-May-25 13:09', null],
    ['May 7, 2025 1:09 PM', null],
    ['45784.5479166667', null],
    ['5/7/2025 1:09:00 PM', 'month-first'],
    ['5/7/25 13:09', 'month-first'],
    ['07/05/2025 13:09', 'day-first'],
  ])('reads %s', (text, dateOrder) => {
    expect(parseSpreadsheetTime(text, dateOrder)).toBe(Date.parse('2025-05-07T13:09Z'));
  });

  it.each(['', '2025-02-30T00:00:00', '5/7/2025 13:09', '2025-05-07', '07.05.2025 25:00'])(
    'rejects "%s"',
    (text) => {
      expect(parseSpreadsheetTime(text, null)).toBeNull();
    },
  );
});
