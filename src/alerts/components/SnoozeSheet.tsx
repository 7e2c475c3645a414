import { type ReactElement, useState } from 'react';
import { snoozeSpot } from '@/alerts/alert-changes';
import { type AlertRule, getSnoozeEndMs } from '@/alerts/alert-rule';
import { formatSnoozeEnd } from '@/alerts/alert-text';
import { getNextOccurrenceMs } from '@/alerts/snooze-time';
import { useServices } from '@/services/services';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/time/durations';
import { getDeviceTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

const DURATIONS = [
  { label: '1 hour', durationMs: HOUR_MS },
  { label: '3 hours', durationMs: 3 * HOUR_MS },
  { label: '1 day', durationMs: DAY_MS },
  { label: '1 week', durationMs: 7 * DAY_MS },
];

export function SnoozeSheet({ rule, onClose }: { rule: AlertRule; onClose: () => void }): ReactElement {
  const { haptics, TimePicker } = useServices();
  const nowMs = useNow(5 * SECOND_MS);
  const [timeOfDay, setTimeOfDay] = useState('07:00');
  const customEndMs = getNextOccurrenceMs(timeOfDay, getDeviceTimeZone(), nowMs);

  function applySnooze(untilMs: number | null): void {
    haptics.playEffect('selection');
    snoozeSpot(rule.spotId, untilMs);
    onClose();
  }

  return (
    <Sheet title="Snooze alerts" onClose={onClose}>
      {getSnoozeEndMs(rule, nowMs) !== null && (
        <Button icon="bell" label="End snooze now" onPress={() => applySnooze(null)} />
      )}
      <ListGroup>
        {DURATIONS.map(({ label, durationMs }) => (
          <ListRow
            key={label}
            title={label}
            value={formatSnoozeEnd(nowMs + durationMs, nowMs)}
            trailing={null}
            onPress={() => applySnooze(nowMs + durationMs)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          title="Pick a time"
          trailing={<TimePicker label="Snooze end" value={timeOfDay} onChange={setTimeOfDay} />}
        />
        <Button
          variant="plain"
          label={`Snooze until ${formatSnoozeEnd(customEndMs, nowMs)}`}
          onPress={() => applySnooze(customEndMs)}
        />
      </ListGroup>
    </Sheet>
  );
}
