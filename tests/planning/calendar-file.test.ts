import fc from 'fast-check';
import ICAL from 'ical.js';
import { createCalendarFile } from '@/planning/calendar-file';

const EVENT = {
  id: 'spot-2027-03-14',
  title: 'Wakes at West Point',
  description: 'Rising tide.',
  startMs: Date.parse('2027-03-14T16:00:00Z'),
  endMs: Date.parse('2027-03-14T18:00:00Z'),
};

function parseEvents(title = EVENT.title) {
  const calendar = new ICAL.Component(ICAL.parse(createCalendarFile({ ...EVENT, title }).content));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

it('keeps the start time on a day when the clocks change', () => {
  expect(parseEvents()[0]!.startDate.toJSDate().getTime()).toBe(EVENT.startMs);
});

it('keeps a name with calendar syntax as text', () => {
  const events = parseEvents('A\rEND:VEVENT\nBEGIN:VEVENT');
  expect(events.map(({ summary }) => summary)).toEqual(['A END:VEVENT BEGIN:VEVENT']);
});

it('keeps any printable name', () => {
  const name = fc.stringOf(fc.constantFrom('a', ' ', ',', ';', '\\', ':', 'n', '"', '🏄'), {
    minLength: 1,
    maxLength: 90,
  });
  fc.assert(
    fc.property(name, (text) => void expect(parseEvents(`At ${text}.`)[0]!.summary).toBe(`At ${text}.`)),
    { seed: 1 },
  );
});
