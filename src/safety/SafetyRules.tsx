import type { ReactElement } from 'react';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useUnits } from '@/units/useUnits';
import { STAND_OFF_DISTANCE_TEXTS } from './safety-distances';

/** The three rules that the welcome screen, Settings and the on-water safety card all state. */
export function SafetyRules(): ReactElement {
  const { height: unit } = useUnits();
  const otherUnit = unit === 'ft' ? 'm' : 'ft';
  return (
    <ListGroup>
      <ListRow
        icon="ruler"
        title={`Stay ${STAND_OFF_DISTANCE_TEXTS[unit]} off every hull`}
        subtitle={`That’s ${STAND_OFF_DISTANCE_TEXTS[otherUnit]}. Ships can’t see you, stop or turn.`}
      />
      <ListRow icon="ship" title="Never cross a bow" subtitle="A ship is closer and faster than it looks." />
      <ListRow
        icon="safety"
        title="Treat every prediction as uncertain"
        subtitle="Wakefront is a heads-up, not a navigation or safety aid."
      />
    </ListGroup>
  );
}
