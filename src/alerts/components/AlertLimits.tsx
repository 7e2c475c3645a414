import { type ReactElement, useState } from 'react';
import { updateRule } from '@/alerts/alert-changes';
import { type AlertRule, getSnoozeEndMs, MAX_DAILY_LIMIT } from '@/alerts/alert-rule';
import { formatQuietHours, formatSnoozeEnd } from '@/alerts/alert-text';
import { MINUTE_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { QuietHoursSheet } from './QuietHoursSheet';
import { SnoozeSheet } from './SnoozeSheet';
import { Stepper } from './Stepper';

/** The settings that suppress alerts: quiet hours, daily limit and snooze. */
export function AlertLimits({ rule }: { rule: AlertRule }): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  const isNarrow = useIsNarrow();
  const quietHours = formatQuietHours(rule);
  const [openSheet, setOpenSheet] = useState<'quiet-hours' | 'snooze' | null>(null);
  const snoozeEndMs = getSnoozeEndMs(rule, nowMs);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListGroup>
        <ListRow
          title="Quiet hours"
          value={isNarrow ? undefined : quietHours}
          subtitle={isNarrow ? quietHours : undefined}
          onPress={() => setOpenSheet('quiet-hours')}
        />
        <ListRow
          title="Daily limit"
          trailing={
            <Stepper
              label="the daily limit"
              value={rule.dailyLimit}
              valueText={String(rule.dailyLimit)}
              min={1}
              max={MAX_DAILY_LIMIT}
              onChange={(dailyLimit) => updateRule(rule.spotId, { dailyLimit })}
            />
          }
        />
        <ListRow
          title="Snooze"
          value={snoozeEndMs === null ? 'Off' : `Until ${formatSnoozeEnd(snoozeEndMs, nowMs)}`}
          disabled={!rule.isEnabled}
          onPress={() => setOpenSheet('snooze')}
        />
      </ListGroup>
      {openSheet === 'quiet-hours' && <QuietHoursSheet rule={rule} onClose={closeSheet} />}
      {openSheet === 'snooze' && <SnoozeSheet rule={rule} onClose={closeSheet} />}
    </>
  );
}
