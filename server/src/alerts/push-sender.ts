export interface PushMessage {
  token: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
  /** The gateway discards the message if the device stays unreachable for this long. */
  timeToLiveS: number;
}

export type PushFailure =
  /** The app was removed from the device, so its token will never work again. */
  | { status: 'unregistered' }
  /** The message is invalid, so a retry would fail too. */
  | { status: 'rejected'; reason: string }
  /** The gateway is unreachable or overloaded. */
  | { status: 'unavailable'; reason: string };

/** The gateway's response to one message. */
export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;

/** The later response of Apple's or Google's service to an accepted message. */
export type PushReceipt = { status: 'delivered' } | PushFailure;

export abstract class PushSender {
  /** Resolves with one ticket per message, in order. A failed request gives `unavailable` tickets. */
  abstract sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;

  /** Resolves with the receipts that are ready, by id. */
  abstract getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>;
}
