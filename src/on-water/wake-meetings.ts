import { maxBy, sortBy } from 'es-toolkit';
import { SECOND_MS } from '@/time/durations';
import type { Contact } from './geometry/contacts';

const MAX_MEETING_COUNT = 3;
/** A wake this near counts as arrived, since the next update may find the boat already past its line. */
const ARRIVAL_TOLERANCE_MS = 1.5 * SECOND_MS;
const ARRIVED_DURATION_MS = 30 * SECOND_MS;

export interface WakeMeeting {
  contact: Contact;
  arrivalTimeMs: number;
  /** 0 once the wake has arrived. */
  timeS: number;
  heightM: number;
}

function hasArrived({ arrivalTimeMs }: WakeMeeting, nowMs: number): boolean {
  return nowMs >= arrivalTimeMs - ARRIVAL_TOLERANCE_MS && nowMs < arrivalTimeMs + ARRIVED_DURATION_MS;
}

/**
 * Returns the next three wakes that the boat meets before it enters a zone of any ship, soonest first. A wake
 * of `previous` that has arrived stays for 30 s.
 */
export function findWakeMeetings(contacts: Contact[], previous: WakeMeeting[], nowMs: number): WakeMeeting[] {
  const firstEntryS = Math.min(
    ...contacts.flatMap(({ zoneEntries }) => zoneEntries.map(({ timeS }) => timeS)),
  );
  const meetings = contacts.flatMap((contact): WakeMeeting[] => {
    const earlier = previous.find((meeting) => meeting.contact.vessel.mmsi === contact.vessel.mmsi);
    if (earlier && hasArrived(earlier, nowMs)) return [{ ...earlier, contact, timeS: 0 }];
    const { wakeCrossing } = contact;
    if (!wakeCrossing) return [];
    return [{ ...wakeCrossing, contact, arrivalTimeMs: nowMs + wakeCrossing.timeS * SECOND_MS }];
  });
  const safeMeetings = meetings.filter(({ timeS }) => timeS < firstEntryS);
  return sortBy(safeMeetings, ['arrivalTimeMs']).slice(0, MAX_MEETING_COUNT);
}

/** Returns the highest wake. */
export function getBestMeeting(meetings: WakeMeeting[]): WakeMeeting | null {
  return maxBy(meetings, ({ heightM }) => heightM) ?? null;
}
