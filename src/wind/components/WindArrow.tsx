import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { type ColorRole, useTheme } from '@/ui/theme';

interface WindArrowProps {
  /** Where the wind comes from. The arrow points where it goes. */
  directionDeg: number;
  size: number;
  color?: ColorRole;
}

export function WindArrow({ directionDeg, size, color = 'labelSecondary' }: WindArrowProps): ReactElement {
  const theme = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -12 24 24">
      <Path
        d="M0 10L-7 -8L0 -4L7 -8Z"
        transform={`rotate(${directionDeg})`}
        fill={theme[color]}
        stroke={theme[color]}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
