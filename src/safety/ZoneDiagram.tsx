import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { RADII } from '@/ui/metrics';
import { useTheme } from '@/ui/theme';
import { FONTS } from '@/ui/typography';

const HEIGHT = 132;

// The ship is at the origin, heading right. The wake runs past the left edge of the widest page.
const WAKE_PATH = 'M-420 -148L0 0L-420 148';
const WAIT_BAND_PATH = 'M-66 23L-138 49L-143 35L-71 9Z';
const ZONE_PATH = 'M-26 -17H30L130 -38Q138 0 130 38L30 17H-26A17 17 0 0 1 -26 -17Z';
const HULL_PATH = 'M-26 -5H12Q25 -4 32 0Q25 4 12 5H-26Z';

/** A key to the plotter: a ship in its keep-out zone, and the band on its wake where a boat waits. */
export function ZoneDiagram(): ReactElement {
  const theme = useTheme();
  const labelProps = { fontFamily: FONTS.bold, fontSize: 13, textAnchor: 'middle' } as const;
  return (
    <View
      accessible
      role="img"
      aria-label="A ship’s keep-out zone surrounds its hull and widens ahead of its bow. Boats wait on the wake, well behind it."
      style={[styles.frame, { backgroundColor: theme.water, borderColor: theme.separator }]}
    >
      <Svg width="100%" height={HEIGHT} viewBox={`-156 ${-HEIGHT / 2} 304 ${HEIGHT}`}>
        <G strokeLinejoin="round" strokeWidth={1.5}>
          <Path d={WAKE_PATH} fill={theme.accent} fillOpacity={0.11} stroke={theme.accent} />
          <Path
            d={WAIT_BAND_PATH}
            fill={theme.accent}
            fillOpacity={0.22}
            stroke={theme.accent}
            strokeDasharray="5 4"
          />
          <Path d={ZONE_PATH} fill={theme.danger} fillOpacity={0.16} stroke={theme.danger} />
          <Path d={HULL_PATH} fill={theme.cargo} stroke={theme.cargo} />
          <Circle cx={-104} cy={29} r={5} fill={theme.label} stroke={theme.water} />
        </G>
        <SvgText {...labelProps} x={86} y={5} fill={theme.danger}>
          KEEP OUT
        </SvgText>
        <SvgText {...labelProps} x={-110} y={2} fill={theme.accent}>
          Wait here
        </SvgText>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
});
