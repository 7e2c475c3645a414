import type { ReactElement } from 'react';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

/** The three rules that the welcome screen, Settings and the on-water safety card all state. */
export function SafetyRules(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon="ruler"
        title="Stay 300 ft off every hull"
        subtitle="That’s 91 m. Ships can’t see you, stop or turn."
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
