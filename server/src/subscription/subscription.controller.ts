import { Body, Controller, Get, Post } from '@nestjs/common';
import { CurrentPrincipal, type Principal } from '../accounts/principal.js';
import { RateLimit } from '../accounts/rate-limit.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { ReceiptsService } from './receipts.service.js';
import {
  type EntitlementResponse,
  entitlementSchema,
  type ReceiptRequest,
  receiptSchema,
} from './subscription.schemas.js';
import { SubscriptionService } from './subscription.service.js';

@Controller('subscription')
export class SubscriptionController {
  constructor(
    private readonly subscriptions: SubscriptionService,
    private readonly receipts: ReceiptsService,
  ) {}

  @Get()
  @ResponseSchema(entitlementSchema)
  getEntitlement(@CurrentPrincipal() principal: Principal): Promise<EntitlementResponse> {
    return this.subscriptions.getEntitlement(principal);
  }

  @Post('receipts')
  @RateLimit({ perHour: 200 })
  @ResponseSchema(entitlementSchema)
  redeemReceipt(
    @CurrentPrincipal() principal: Principal,
    @Body({ schema: receiptSchema }) { receipt }: ReceiptRequest,
  ): Promise<EntitlementResponse> {
    return this.receipts.redeemReceipt(principal, receipt);
  }
}
