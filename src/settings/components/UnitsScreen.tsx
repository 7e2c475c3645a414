import type { ReactElement } from 'react';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { DISTANCE_UNITS, HEIGHT_UNITS, SPEED_UNITS, type UnitPreferences } from '@/units/measurements';
import { setUnits, useUnits } from '@/units/useUnits';

const UNIT_NAMES: Record<UnitPreferences[keyof UnitPreferences], string> = {
  ft: 'Feet',
  m: 'Meters',
  kn: 'Knots',
  mph: 'Miles per hour',
  'km/h': 'Kilometers per hour',
  nm: 'Nautical miles',
  mi: 'Miles',
  km: 'Kilometers',
};

const QUANTITIES = [
  { quantity: 'height', title: 'Waves, tides and hulls', units: HEIGHT_UNITS },
  { quantity: 'speed', title: 'Speed and wind', units: SPEED_UNITS },
  { quantity: 'distance', title: 'Distance', units: DISTANCE_UNITS },
] as const;

export function UnitsScreen(): ReactElement {
  const preferences = useUnits();
  return (
    <Screen title="Units">
      {QUANTITIES.map(({ quantity, title, units }) => (
        <Section key={quantity} title={title}>
          <ListGroup>
            {units.map((unit) => (
              <ListRow
                key={unit}
                title={UNIT_NAMES[unit]}
                isSelected={preferences[quantity] === unit}
                onPress={() => setUnits({ [quantity]: unit })}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
