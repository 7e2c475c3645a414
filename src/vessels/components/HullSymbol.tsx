import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { toViewBox } from '@/map/rects';
import type { Rect, Size } from '@/services/map';
import { useTheme } from '@/ui/theme';

const OUTLINE_WIDTH_PT = 1;

interface HullSymbolProps {
  frame: Rect;
  hullSize: Size;
  /** A ship whose heading is unknown is a dot. */
  headingDeg: number | null;
  color: string;
  isSelected: boolean;
}

/** Returns a hull around the origin, with its bow toward negative y. */
export function createHullPath({ width, height }: Size): string {
  const side = width / 2;
  const end = height / 2;
  const bowLength = Math.min(height * 0.55, width * 1.35);
  const shoulder = bowLength - end;
  const bowControl = bowLength * 0.35 - end;
  const sternRadius = side * 0.45;
  return [
    `M0 ${-end}Q${side} ${bowControl} ${side} ${shoulder}`,
    `V${end - sternRadius}Q${side} ${end} ${side - sternRadius} ${end}`,
    `H${sternRadius - side}Q${-side} ${end} ${-side} ${end - sternRadius}`,
    `V${shoulder}Q${-side} ${bowControl} 0 ${-end}Z`,
  ].join('');
}

/** The turn is drawn inside the picture, because Apple Maps ignores a marker's rotation. */
export function HullSymbol({
  frame,
  hullSize,
  headingDeg,
  color,
  isSelected,
}: HullSymbolProps): ReactElement {
  const theme = useTheme();
  const paint = {
    fill: color,
    stroke: isSelected ? theme.label : theme.background,
    strokeWidth: isSelected ? 1.5 * OUTLINE_WIDTH_PT : OUTLINE_WIDTH_PT,
  };
  return (
    <Svg width={frame.width} height={frame.height} viewBox={toViewBox(frame)}>
      {headingDeg === null ? (
        <Circle r={hullSize.width / 2} {...paint} />
      ) : (
        <Path
          d={createHullPath(hullSize)}
          transform={`rotate(${headingDeg})`}
          strokeLinejoin="round"
          {...paint}
        />
      )}
    </Svg>
  );
}
