import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { TideDay } from '@/tides/tide-timeline';
import { useTheme } from '@/ui/theme';

const RADIUS = 7;

/** The moon of a day as seen from the northern hemisphere: lit on the right while waxing. */
export function MoonIcon({ day: { moonPhase, moonIllumination } }: { day: TideDay }): ReactElement {
  const theme = useTheme();
  const terminatorRadius = RADIUS * Math.abs(1 - 2 * moonIllumination);
  const limb = `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 1 0 ${RADIUS}`;
  const terminator = `A${terminatorRadius} ${RADIUS} 0 0 ${moonIllumination > 0.5 ? 1 : 0} 0 ${-RADIUS}Z`;
  return (
    <Svg aria-hidden width={16} height={16} viewBox="-8 -8 16 16">
      <Circle r={RADIUS} fill={theme.coastline} fillOpacity={0.7} />
      <Path d={limb + terminator} transform={`scale(${moonPhase < 0.5 ? 1 : -1} 1)`} fill={theme.label} />
    </Svg>
  );
}
