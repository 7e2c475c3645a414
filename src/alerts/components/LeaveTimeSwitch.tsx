import type { ReactElement } from 'react';
import { updateRule } from '@/alerts/alert-changes';
import type { AlertRule } from '@/alerts/alert-rule';
import type { Spot } from '@/spots/spot';
import { ListGroup } from '@/ui/ListGroup';
import { SwitchRow } from '@/ui/SwitchRow';

export function LeaveTimeSwitch({ rule, spot }: { rule: AlertRule; spot: Spot }): ReactElement {
  const { travelMinutes } = spot;
  return (
    <ListGroup>
      <SwitchRow
        title="Count from the time to leave"
        subtitle={
          travelMinutes
            ? `${travelMinutes} min before the wake`
            : 'First set your time to get there on the spot’s page'
        }
        value={isCountingFromLeaveTime(rule, spot)}
        disabled={!travelMinutes}
        onValueChange={(countsFromLeaveTime) => updateRule(spot.id, { countsFromLeaveTime })}
      />
    </ListGroup>
  );
}

/** A spot with no travel time counts from the arrival, whatever its rule says. */
export function isCountingFromLeaveTime(rule: AlertRule, spot: Spot): boolean {
  return rule.countsFromLeaveTime && Boolean(spot.travelMinutes);
}
