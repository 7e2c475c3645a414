import type { ReactElement } from 'react';
import { SECURITY_DISTANCE_TEXTS } from '@/safety/safety-distances';
import { SafetyRules } from '@/safety/SafetyRules';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useUnits } from '@/units/useUnits';
import { GateLayout } from './GateLayout';

export function SafetyCard({ onAcknowledge }: { onAcknowledge: () => void }): ReactElement {
  const securityDistance = SECURITY_DISTANCE_TEXTS[useUnits().height];
  return (
    <GateLayout title="Before you head out" action={{ label: 'I’ll keep clear', onPress: onAcknowledge }}>
      <SafetyRules />
      <ListGroup>
        <ListRow
          icon="shield"
          title="Keep outside dashed rings"
          subtitle={`Ferries, cruise ships and tankers can have a legal security zone, commonly ${securityDistance}.`}
        />
        <ListRow
          icon="eye"
          title="Keep your own lookout"
          subtitle="Not every boat or tow is tracked. Warnings work only while this screen is open. Turn the volume up."
        />
      </ListGroup>
    </GateLayout>
  );
}
