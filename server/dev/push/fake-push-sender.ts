import { randomUUID } from 'node:crypto';
import {
  type PushMessage,
  type PushReceipt,
  PushSender,
  type PushTicket,
} from '../../src/alerts/push-sender.js';

export type DeliveredPush = PushMessage & { id: string };

/** A gateway that keeps what it delivers in memory. */
export class FakePushSender extends PushSender {
  readonly messages: DeliveredPush[] = [];
  /** Tokens that tickets and receipts report as unregistered. */
  readonly unregisteredTokens = new Set<string>();
  /** The next this many requests fail. */
  remainingFailureCount = 0;
  requestCount = 0;
  private readonly tokensByReceiptId = new Map<string, string>();

  async sendMessages(messages: PushMessage[]): Promise<PushTicket[]> {
    if (messages.length === 0) return [];
    this.requestCount += 1;
    if (this.remainingFailureCount > 0) {
      this.remainingFailureCount -= 1;
      return messages.map(() => ({ status: 'unavailable', reason: 'The fake gateway is set to fail' }));
    }
    return messages.map((message) => this.deliverMessage(message));
  }

  async getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>> {
    const receipts = new Map<string, PushReceipt>();
    for (const id of receiptIds) {
      const token = this.tokensByReceiptId.get(id);
      if (token)
        receipts.set(id, { status: this.unregisteredTokens.has(token) ? 'unregistered' : 'delivered' });
    }
    return receipts;
  }

  private deliverMessage(message: PushMessage): PushTicket {
    if (this.unregisteredTokens.has(message.token)) return { status: 'unregistered' };
    const id = randomUUID();
    this.messages.push({ ...message, id });
    this.tokensByReceiptId.set(id, message.token);
    return { status: 'accepted', receiptId: id };
  }
}
