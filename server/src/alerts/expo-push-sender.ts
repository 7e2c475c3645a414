import { chunk } from 'es-toolkit';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage, type ExpoPushTicket } from 'expo-server-sdk';
import pThrottle from 'p-throttle';
import { Agent } from 'undici';
import { z } from 'zod';
import { getErrorMessage } from '../common/errors.js';
import { SECOND_MS } from '../common/units.js';
import type { Settings } from '../settings/settings.js';
import {
  type PushFailure,
  type PushMessage,
  type PushReceipt,
  PushSender,
  type PushTicket,
} from './push-sender.js';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** Expo's rate limit for one project. */
const MAX_PUSHES_PER_SECOND = 600;

/** The app creates an Android channel and an action category with this id. */
const WAKE_ALERT_ID = 'wakeAlert';

/** Expo rejects a whole request that mixes the tokens of several projects, and lists the tokens of each. */
const mixedProjectsErrorSchema = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
});

export class ExpoPushSender extends PushSender {
  private readonly client: Expo;
  private readonly postMessages = pThrottle({
    limit: MAX_PUSHES_PER_SECOND,
    interval: SECOND_MS,
    strict: true,
    weight: (messages: PushMessage[]) => messages.length,
  })((messages: PushMessage[]) => this.client.sendPushNotificationsAsync(messages.map(toExpoMessage)));

  constructor(accessToken: string, timeoutMs = REQUEST_TIMEOUT_MS) {
    super();
    // expo-server-sdk sets no timeout of its own.
    const httpAgent = new Agent({
      connectTimeout: timeoutMs,
      headersTimeout: timeoutMs,
      bodyTimeout: timeoutMs,
    });
    this.client = new Expo({ accessToken, httpAgent });
  }

  async sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    const chunks = chunk(messages, Expo.pushNotificationChunkSizeLimit);
    return (await Promise.all(chunks.map((messageChunk) => this.sendChunk(messageChunk)))).flat();
  }

  async getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>> {
    const receipts = new Map<string, PushReceipt>();
    for (const idChunk of this.client.chunkPushNotificationReceiptIds(receiptIds)) {
      const response = await this.client.getPushNotificationReceiptsAsync(idChunk);
      for (const [id, receipt] of Object.entries(response)) {
        receipts.set(id, receipt.status === 'ok' ? { status: 'delivered' } : toFailure(receipt));
      }
    }
    return receipts;
  }

  private async sendChunk(messages: PushMessage[]): Promise<PushTicket[]> {
    try {
      return (await this.postMessages(messages)).map(toTicket);
    } catch (error) {
      const [projectTokens = []] = Object.values(
        mixedProjectsErrorSchema.safeParse(error).data?.details ?? {},
      );
      const projectMessages = messages.filter(({ token }) => projectTokens.includes(token));
      if (projectMessages.length > 0 && projectMessages.length < messages.length) {
        return this.sendSeparately(messages, projectMessages);
      }
      return messages.map(() => ({ status: 'unavailable', reason: getErrorMessage(error) }));
    }
  }

  /** Sends `subset` and the other messages in two requests, so that one foreign token blocks nobody else. */
  private async sendSeparately(messages: PushMessage[], subset: PushMessage[]): Promise<PushTicket[]> {
    const [subsetTickets, otherTickets] = await Promise.all([
      this.sendChunk(subset),
      this.sendChunk(messages.filter((message) => !subset.includes(message))),
    ]);
    return messages.flatMap((message) =>
      (subset.includes(message) ? subsetTickets : otherTickets).splice(0, 1),
    );
  }
}

/** Returns null, which turns alerts off, until the operator sets `EXPO_ACCESS_TOKEN`. */
export function createExpoPushSender({
  EXPO_ACCESS_TOKEN,
}: Pick<Settings, 'EXPO_ACCESS_TOKEN'>): PushSender | null {
  return EXPO_ACCESS_TOKEN ? new ExpoPushSender(EXPO_ACCESS_TOKEN) : null;
}

function toExpoMessage({ token, title, body, data, timeToLiveS }: PushMessage): ExpoPushMessage {
  return {
    to: token,
    title,
    body,
    data,
    ttl: timeToLiveS,
    sound: 'default',
    priority: 'high',
    // An iOS Focus delays every other level until the Focus ends.
    interruptionLevel: 'time-sensitive',
    channelId: WAKE_ALERT_ID,
    categoryId: WAKE_ALERT_ID,
  };
}

function toTicket(ticket: ExpoPushTicket): PushTicket {
  return ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : toFailure(ticket);
}

// The reason is the error code, because the error message quotes the device's token and reasons are logged.
function toFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  switch (details?.error) {
    case 'DeviceNotRegistered':
      return { status: 'unregistered' };
    case 'MessageRateExceeded':
    case 'ExpoError':
    case 'ProviderError':
      return { status: 'unavailable', reason: details.error };
    default:
      return { status: 'rejected', reason: details?.error ?? 'UnknownError' };
  }
}
