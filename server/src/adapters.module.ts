import { type DynamicModule, Module } from '@nestjs/common';
import { PushSender } from './alerts/push-sender.js';
import { Clock } from './common/clock.js';
import { ReceiptVerifier } from './subscription/receipt-verifier.js';

/** The parts that an entry point hands in. `null` turns the feature off. */
export interface Adapters {
  clock: Clock;
  pushSender: PushSender | null;
  receiptVerifier: ReceiptVerifier | null;
}

@Module({})
export class AdaptersModule {
  static register(adapters: Adapters): DynamicModule {
    const providers = [
      { provide: Clock, useValue: adapters.clock },
      { provide: PushSender, useValue: adapters.pushSender },
      { provide: ReceiptVerifier, useValue: adapters.receiptVerifier },
    ];
    return { module: AdaptersModule, global: true, providers, exports: providers };
  }
}
