import { createAccountsStandIn } from './accounts/accounts-stand-in.js';
import { createAccuracyStandIn } from './accuracy/accuracy-stand-in.js';
import { createBillingStandIn } from './billing/billing-stand-in.js';
import { createFeedStandIn } from './feed/feed-stand-in.js';
import { createHistoryStandIn } from './history/history-stand-in.js';
import { createPushStandIn } from './push/push-stand-in.js';
import { createSessionsStandIn } from './sessions/sessions-stand-in.js';
import type { StandIn, StandInContext } from './stand-in.js';
import { createWeatherStandIn } from './weather/weather-stand-in.js';

/** Lists the stand-ins in the order in which they seed. */
export function createStandIns(context: StandInContext): StandIn[] {
  return [
    createFeedStandIn(context),
    createHistoryStandIn(context),
    createWeatherStandIn(context),
    createPushStandIn(context),
    createBillingStandIn(context),
    createAccuracyStandIn(context),
    createAccountsStandIn(context),
    createSessionsStandIn(context),
  ];
}
