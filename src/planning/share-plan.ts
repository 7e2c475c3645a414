import { createURL } from 'expo-linking';
import type { Services } from '@/services/services';
import type { Spot } from '@/spots/spot';
import { logFailure } from '@/storage/failure-log';
import { showToast } from '@/ui/Toast';
import { type CalendarEvent, createCalendarFile } from './calendar-file';

/** Shares `text` with a link to the pin's preview, once the rider has agreed to reveal its position. */
export async function sharePlan({ dialogs, sharing }: Services, spot: Spot, text: string): Promise<void> {
  const isConfirmed = await dialogs.requestConfirmation({
    title: 'Share this spot’s location?',
    message: `Anyone who gets the message can see exactly where ${spot.name} is.`,
    confirmLabel: 'Share',
  });
  if (!isConfirmed) return;
  const link = createURL('new-spot', { queryParams: { lat: String(spot.lat), lon: String(spot.lon) } });
  await sharing.shareText(`${text}\n${link}`).catch(reportFailure);
}

/** The event names the spot and contains no position. */
export async function shareCalendarEvent({ sharing }: Services, event: CalendarEvent): Promise<void> {
  await sharing.shareFile(createCalendarFile(event)).catch(reportFailure);
}

function reportFailure(error: unknown): void {
  logFailure('Share a plan', error);
  showToast('Sharing didn’t open. Try again.');
}
