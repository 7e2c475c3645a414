import { getSessionNotes } from '@/sessions/session-notes';
import { createSession } from './support/factories';

const GAP = { startedAt: '2027-01-10T19:30:00Z', endedAt: '2027-01-10T20:15:00Z' };
const SESSION_WITH_GAP = createSession({ durationS: 6120 - 2700 });

function getTexts(...parameters: Parameters<typeof getSessionNotes>) {
  return getSessionNotes(...parameters).map(({ title, subtitle }) =>
    `${title}: ${subtitle}`.replace(/\s/g, ' '),
  );
}

it('has no note for a complete session', () => {
  expect(getTexts(createSession())).toEqual([]);
});

it('states when a gap was, and what the duration leaves out', () => {
  expect(getTexts(SESSION_WITH_GAP, { gaps: [GAP] })).toEqual([
    'No GPS track for 45 min: 11:30 AM to 12:15 PM. Time and distance leave out 45 min. Wakes you met then may be missing.',
  ]);
});

it('states the length of the gaps in a session of release 1.1.0', () => {
  expect(getTexts(SESSION_WITH_GAP)).toEqual([expect.stringContaining('No GPS track for 45 min')]);
});

it('states a gap that is too short to change the duration', () => {
  expect(getTexts(createSession(), { gaps: [{ ...GAP, endedAt: '2027-01-10T19:32:00Z' }] })).toEqual([
    'No GPS track for 2 min: 11:30 AM to 11:32 AM. Wakes you met then may be missing.',
  ]);
});

it.each([
  ['storage-full', 'Your phone’s storage was full. Nothing after 12:46 PM was saved.'],
  ['time-limit', 'A recording ends after 12 hours. Nothing after 12:46 PM was recorded.'],
] as const)('says where a track stops for the reason %s', (truncationReason, expected) => {
  expect(getTexts(createSession(), { truncationReason })).toEqual([`Track cut short: ${expected}`]);
});

it.each([
  [180_000, ['Times corrected: Your phone’s clock was 3 min slow.']],
  [-180_000, ['Times corrected: Your phone’s clock was 3 min fast.']],
  [4000, []],
])('describes a clock offset of %i ms', (clockOffsetMs, expected) => {
  expect(getTexts(createSession(), { clockOffsetMs })).toEqual(expected);
});
