import type { ReactElement } from 'react';
import { SECURITY_DISTANCE_TEXTS } from '@/safety/safety-distances';
import { SafetyRules } from '@/safety/SafetyRules';
import { ZoneDiagram } from '@/safety/ZoneDiagram';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { useUnits } from '@/units/useUnits';

export function SafetyScreen(): ReactElement {
  const securityDistance = SECURITY_DISTANCE_TEXTS[useUnits().height];
  return (
    <Screen title="Safety">
      <ZoneDiagram />
      <SafetyRules />
      <Section title="Also keep in mind">
        <ListGroup>
          <ListRow
            title="Some ships need more room"
            subtitle={`Ferries, cruise ships and tankers can have a legal security zone, commonly ${securityDistance}. Local rules always come first.`}
          />
          <ListRow
            title="Not every boat is on the chart"
            subtitle="Positions arrive late, and many boats send none. Keep your own lookout."
          />
          <ListRow
            title="A wake can be much bigger than forecast"
            subtitle="Heights are estimates, before the wave breaks. A wake can also pull the water out first, then surge up the beach. Keep children and gear well above the waterline."
          />
          <ListRow
            title="Alerts can be late or missed"
            subtitle="No alert does not mean no ship. They work only where ships are tracked."
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
