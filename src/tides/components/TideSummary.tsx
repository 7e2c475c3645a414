import type { ReactElement } from 'react';
import { type TideTarget, usePresentTide } from '@/tides/hooks/useTides';
import { Icon } from '@/ui/Icon';
import { InlineReading } from '@/ui/InlineReading';
import { useUnitFormat } from '@/units/useUnits';

export function TideSummary({ spot }: { spot: TideTarget }): ReactElement {
  const { reading, problem } = usePresentTide(spot);
  const { formatHeight } = useUnitFormat();
  if (!reading)
    return <InlineReading icon={<Icon name="tide" size={16} color="labelTertiary" />} text={problem} />;
  return (
    <InlineReading
      icon={<Icon name={reading.trend === 'rising' ? 'arrowUp' : 'arrowDown'} size={16} color="tide" />}
      text={`${formatHeight(reading.heightM).text} ${reading.trend}`}
    />
  );
}
