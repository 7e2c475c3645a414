import type { ReactElement } from 'react';
import { setQuietHours } from '@/alerts/alert-changes';
import type { AlertRule } from '@/alerts/alert-rule';
import { describeQuietHoursZone } from '@/alerts/alert-text';
import { useServices } from '@/services/services';
import { Banner } from '@/ui/Banner';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';

export function QuietHoursSheet({ rule, onClose }: { rule: AlertRule; onClose: () => void }): ReactElement {
  const { TimePicker } = useServices();
  const { spotId, quietStart, quietEnd } = rule;
  const hasQuietHours = quietStart !== null && quietEnd !== null;
  return (
    <Sheet title="Quiet hours" onClose={onClose}>
      <Section footer={`${describeQuietHoursZone(rule)} Alerts that fall in quiet hours aren’t sent later.`}>
        <ListGroup>
          <SwitchRow
            title="Silence alerts each day"
            value={hasQuietHours}
            onValueChange={(isOn) => setQuietHours(spotId, isOn ? rule.lastQuietHours : null)}
          />
          {hasQuietHours && (
            <ListRow
              title="From"
              trailing={
                <TimePicker
                  label="Quiet hours start"
                  value={quietStart}
                  onChange={(value) => setQuietHours(spotId, { quietStart: value, quietEnd })}
                />
              }
            />
          )}
          {hasQuietHours && (
            <ListRow
              title="Until"
              trailing={
                <TimePicker
                  label="Quiet hours end"
                  value={quietEnd}
                  onChange={(value) => setQuietHours(spotId, { quietStart, quietEnd: value })}
                />
              }
            />
          )}
        </ListGroup>
      </Section>
      {hasQuietHours && quietStart === quietEnd && (
        <Banner icon="warning" message="Pick two different times, or nothing is silenced." />
      )}
    </Sheet>
  );
}
