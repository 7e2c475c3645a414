import { chunk } from 'es-toolkit';
import type { SharedFile } from '@/services/sharing';
import { formatLocalTime } from '@/time/time-zones';
import type { TimeSpan } from './week';

// The `ics` package calls `crypto.getRandomValues`, which Hermes lacks, and ical.js is large for one event.

/** RFC 5545 allows 75 bytes in a line, of which a continuation uses one. A code point takes up to four. */
const MAX_LINE_CODE_POINT_COUNT = 18;
const MAX_ASCII_LINE_LENGTH = 74;

export interface CalendarEvent extends TimeSpan {
  /** A calendar that imports the same id again updates its event. */
  id: string;
  title: string;
  description: string;
}

export function createCalendarFile({ id, title, description, startMs, endMs }: CalendarEvent): SharedFile {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Wakefront//EN',
    'BEGIN:VEVENT',
    `UID:${id}@wakefront`,
    `DTSTAMP:${formatUtcTime(Date.now())}`,
    `DTSTART:${formatUtcTime(startMs)}`,
    `DTEND:${formatUtcTime(endMs)}`,
    `SUMMARY:${escapeText(title)}`,
    `DESCRIPTION:${escapeText(description)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  const content = lines.map((line) => `${foldLine(line)}\r\n`).join('');
  return { name: 'wakefront.ics', content, mimeType: 'text/calendar', uti: 'com.apple.ical.ics' };
}

function formatUtcTime(timeMs: number): string {
  return formatLocalTime(timeMs, 'UTC', 'YYYYMMDD[T]HHmmss[Z]');
}

function escapeText(text: string): string {
  return text.replaceAll(/[\u0000-\u001F\u007F]/g, ' ').replaceAll(/[\\;,]/g, '\\$&');
}

function foldLine(line: string): string {
  const maxLength = /^[ -~]*$/.test(line) ? MAX_ASCII_LINE_LENGTH : MAX_LINE_CODE_POINT_COUNT;
  return chunk([...line], maxLength)
    .map((codePoints) => codePoints.join(''))
    .join('\r\n ');
}
