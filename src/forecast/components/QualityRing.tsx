import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { describeQuality, getQualityLevel, MAX_QUALITY } from '@/forecast/quality';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

const RING = { cx: 50, cy: 50, r: 45.5, strokeWidth: 9, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function QualityRing({ quality, size = 64 }: { quality: number; size?: number }): ReactElement {
  const theme = useTheme();
  const { label, color } = getQualityLevel(quality);
  return (
    <View
      accessible
      role="img"
      aria-label={describeQuality(quality)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={theme.separator} />
        {quality > 0 && (
          <Circle
            {...RING}
            stroke={theme[color]}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * quality) / MAX_QUALITY, CIRCUMFERENCE]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text
        weight="extraBold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.42 }}
      >
        {quality}
      </Text>
      <Text
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.17, lineHeight: size * 0.2 }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
