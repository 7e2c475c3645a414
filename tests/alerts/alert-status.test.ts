import { type AlertRule, createDefaultRule } from '@/alerts/alert-rule';
import { type AlertContext, getAlertStatus } from '@/alerts/alert-status';
import { NOW_MS } from '../support/predictions';

const MIDNIGHT = '2027-01-11T08:00:00Z';

describe('getAlertStatus at 2:02 PM', () => {
  it.each<[string, Partial<AlertRule>, Partial<AlertContext>]>([
    ['On', {}, {}],
    ['Off', { isEnabled: false }, {}],
    ['Paused', {}, { isSubscribed: false }],
    ['Notifications off', {}, { pushStatus: 'denied' }],
    ['Notifications off', {}, { pushStatus: 'undetermined' }],
    ['Not being sent', {}, { canSendPush: false }],
    ['Ship feed delayed', {}, { feedState: 'delayed' }],
    ['No ships heard here', {}, { feedState: 'unheard' }],
    ['Snoozed until 5:00 PM', { snoozeUntil: '2027-01-11T01:00:00Z' }, {}],
    ['On', { snoozeUntil: '2027-01-10T22:00:00Z' }, {}],
    ['Daily limit reached', { sentToday: { count: 6, resetTime: MIDNIGHT } }, {}],
    ['On', { sentToday: { count: 6, resetTime: MIDNIGHT }, dailyLimit: 7 }, {}],
    ['On', { sentToday: { count: 6, resetTime: '2027-01-10T08:00:00Z' } }, {}],
    ['Quiet until 3:00 PM', { quietStart: '14:00', quietEnd: '15:00' }, {}],
    ['Quiet until 6:30 AM', { timeZone: 'UTC' }, {}],
  ])('is "%s" for %j and %j', (label, rule, context) => {
    const status = getAlertStatus(
      { ...createDefaultRule('spot'), isEnabled: true, ...rule },
      { isSubscribed: true, canSendPush: true, pushStatus: 'registered', feedState: 'live', ...context },
      NOW_MS,
    );
    expect(status.label.replaceAll('\u00a0', ' ')).toBe(label);
  });
});
