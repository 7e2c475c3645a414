import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import type { PlacedLabel } from '@/chart/chart-layout';
import { type ChartPin, getPinFrame } from '@/chart/chart-pin';
import { MapLabel } from '@/map/components/MapLabel';
import { getLabelFrame } from '@/map/label-placement';
import { getLabelSize } from '@/map/label-text';
import { MARKER_Z_INDEXES } from '@/map/marker-layers';
import { createCenteredRect, toViewBox } from '@/map/rects';
import type { Rect } from '@/services/map';
import { useServices } from '@/services/services';
import { MIN_TOUCH_SIZE } from '@/ui/metrics';
import { useTheme } from '@/ui/theme';
import { FONTS } from '@/ui/typography';

const DOT_TOUCH_FRAME = createCenteredRect(MIN_TOUCH_SIZE, MIN_TOUCH_SIZE);
const LARGE_PIN_TOUCH_FRAME: Rect = {
  x: -MIN_TOUCH_SIZE / 2,
  y: -42,
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
};
const HALO_RADIUS_PT = 22;
const HALO_FRAME = createCenteredRect(2 * HALO_RADIUS_PT, 2 * HALO_RADIUS_PT);
const LARGE_PIN_PATH = 'M0 0C-4 -7 -14 -15 -14 -25A14 14 0 0 1 14 -25C14 -15 4 -7 0 0Z';

interface PinMarkerProps {
  pin: ChartPin;
  label: PlacedLabel | null;
  onPress?: (id: string) => void;
}

function PinMarkerContent({ pin, label, onPress }: PinMarkerProps): ReactElement {
  const theme = useTheme();
  const { Marker } = useServices().map;
  const isLarge = pin.badge !== undefined;
  const frame = isLarge ? LARGE_PIN_TOUCH_FRAME : DOT_TOUCH_FRAME;
  const handlePress = onPress && (() => onPress(pin.id));

  return (
    <>
      {/* The halo is a marker of its own, below the ships, so that a ship passing close can still be tapped. */}
      {isLarge && (
        <Marker coordinate={pin} frame={HALO_FRAME} zIndex={MARKER_Z_INDEXES.wake}>
          <Svg width={HALO_FRAME.width} height={HALO_FRAME.height} viewBox={toViewBox(HALO_FRAME)}>
            <Circle r={HALO_RADIUS_PT} fill={theme.accent} fillOpacity={0.18} />
          </Svg>
        </Marker>
      )}
      <Marker
        coordinate={pin}
        frame={frame}
        zIndex={isLarge ? MARKER_Z_INDEXES.selectedPin : MARKER_Z_INDEXES.pin}
        accessibilityLabel={pin.name ? `Pin: ${pin.name}` : 'Pin'}
        onPress={handlePress}
      >
        <Svg width={frame.width} height={frame.height} viewBox={toViewBox(frame)}>
          {isLarge ? (
            <>
              <Path
                d={LARGE_PIN_PATH}
                fill={theme.accent}
                stroke={theme.background}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
              <SvgText
                y={-19.5}
                textAnchor="middle"
                fontFamily={FONTS.extraBold}
                fontSize={15}
                fill={theme.onAccent}
              >
                {pin.badge}
              </SvgText>
            </>
          ) : (
            <Circle r={6} fill={theme.label} stroke={theme.background} strokeWidth={2} />
          )}
        </Svg>
      </Marker>
      {label && (
        <Marker
          coordinate={pin}
          frame={getLabelFrame(getPinFrame(pin), getLabelSize(label.text), label.side)}
          zIndex={MARKER_Z_INDEXES.label}
          onPress={handlePress}
        >
          <MapLabel text={label.text} side={label.side} />
        </Marker>
      )}
    </>
  );
}

/** A pin and its name. Each layout creates new props, so they are compared by value. */
export const PinMarker = memo(PinMarkerContent, isEqual);
