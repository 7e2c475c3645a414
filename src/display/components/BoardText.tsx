import type { ComponentProps, ReactElement } from 'react';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import { Text } from '@/ui/Text';

const MIN_FONT_SIZE = 13;
/** Large type is set tighter. */
const TIGHT_FONT_SIZE = 48;

interface BoardTextProps extends ComponentProps<typeof Text> {
  /** The font size on the reference screen. */
  size: number;
}

/** Text sized to the screen. It ignores the system's text size, since a board already fills the screen. */
export function BoardText({ size, style, ...props }: BoardTextProps): ReactElement {
  const fontSize = Math.max(MIN_FONT_SIZE, size * useBoardLayout().scale);
  const isTight = size >= TIGHT_FONT_SIZE;
  const typography = {
    fontSize,
    lineHeight: fontSize * (isTight ? 1.14 : 1.3),
    letterSpacing: fontSize * (isTight ? -0.025 : -0.01),
  };
  return <Text allowFontScaling={false} style={[typography, style]} {...props} />;
}
