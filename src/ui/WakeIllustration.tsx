import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from './theme';

const WAKE_LENGTH = 380;
const WAKE_SLOPE = 0.41;
const CREST_SPACING = 34;

const CRESTS_PATH = range(CREST_SPACING, WAKE_LENGTH, CREST_SPACING)
  .flatMap((distance) =>
    [-1, 1].map(
      (side) =>
        `M${-distance} ${side * distance * WAKE_SLOPE}l${4 + distance * 0.05} ${-side * (6 + distance * 0.08)}`,
    ),
  )
  .join('');
const ARMS_PATH = `M${-WAKE_LENGTH} ${-WAKE_LENGTH * WAKE_SLOPE}L0 0L${-WAKE_LENGTH} ${WAKE_LENGTH * WAKE_SLOPE}`;

/** A ship trailing its wake, as the header picture of a screen. */
export function WakeIllustration({ height }: { height: number }): ReactElement {
  const theme = useTheme();
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 390 240" preserveAspectRatio="xMidYMax meet">
      <Defs>
        <LinearGradient
          id="wakeFade"
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={-WAKE_LENGTH * 0.68}
          y2={0}
        >
          <Stop offset={0} stopColor={theme.accent} stopOpacity={1} />
          <Stop offset={1} stopColor={theme.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G transform="translate(296 150) rotate(10)">
        <Path
          d={ARMS_PATH}
          fill="url(#wakeFade)"
          fillOpacity={0.22}
          stroke="url(#wakeFade)"
          strokeWidth={2}
        />
        <Path d={CRESTS_PATH} stroke="url(#wakeFade)" strokeWidth={1.5} strokeLinecap="round" />
        <Path d="M-22 -8H24Q44 -6 54 0Q44 6 24 8H-22Q-25 8 -25 5V-5Q-25 -8 -22 -8Z" fill={theme.cargo} />
      </G>
    </Svg>
  );
}
