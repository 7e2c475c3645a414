import type { ReactElement } from 'react';
import { formatCompassPoint } from '@/geometry/compass';
import type { Coordinate } from '@/geometry/coordinates';
import { Icon } from '@/ui/Icon';
import { InlineReading } from '@/ui/InlineReading';
import { useUnitFormat } from '@/units/useUnits';
import { useWind } from '@/wind/hooks/useWind';
import { WindArrow } from './WindArrow';

export function WindSummary({ spot }: { spot: Coordinate }): ReactElement {
  const { hours, ageNote, problem } = useWind(spot);
  const { formatSpeed } = useUnitFormat();
  const [present] = hours;
  const windIcon = <Icon name="wind" size={16} color="labelTertiary" />;
  if (!present) return <InlineReading icon={windIcon} text={problem} />;

  const speed = formatSpeed(present.speedKn, 0).text + (ageNote ? ' · old forecast' : '');
  if (present.directionDeg === null) return <InlineReading icon={windIcon} text={speed} />;
  return (
    <InlineReading
      icon={<WindArrow directionDeg={present.directionDeg} size={16} />}
      text={`${formatCompassPoint(present.directionDeg)} ${speed}`}
    />
  );
}
