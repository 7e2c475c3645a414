import type { ReactElement } from 'react';
import { type AlertRule, DEFAULT_QUIET_HOURS } from '@/alerts/alert-rule';
import { updateRule } from '@/alerts/hooks/useAlerts';
import { useServices } from '@/services/services';
import { Banner } from '@/ui/Banner';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';

const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

export function QuietHoursSheet({ rule, onClose }: { rule: AlertRule; onClose: () => void }): ReactElement {
  const { TimePicker } = useServices();
  const { spotId, quietStart, quietEnd } = rule;
  return (
    <Sheet title="Quiet hours" onClose={onClose}>
      <Section footer="Uses this phone’s time zone. Alerts that fall in quiet hours aren’t sent later.">
        <ListGroup>
          <SwitchRow
            title="Silence alerts each day"
            value={quietStart !== null}
            onValueChange={(isOn) => updateRule(spotId, isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
          />
          {quietStart !== null && (
            <ListRow
              title="From"
              trailing={
                <TimePicker
                  label="Quiet hours start"
                  value={quietStart}
                  onChange={(value) => updateRule(spotId, { quietStart: value })}
                />
              }
            />
          )}
          {quietEnd !== null && (
            <ListRow
              title="Until"
              trailing={
                <TimePicker
                  label="Quiet hours end"
                  value={quietEnd}
                  onChange={(value) => updateRule(spotId, { quietEnd: value })}
                />
              }
            />
          )}
        </ListGroup>
      </Section>
      {quietStart !== null && quietStart === quietEnd && (
        <Banner icon="warning" message="Pick two different times, or nothing is silenced." />
      )}
    </Sheet>
  );
}
