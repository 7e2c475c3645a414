import { createContext, type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorRole, useTheme } from './theme';
import { FONTS, TEXT_STYLES, type TextVariant } from './typography';

/** Display sizes are already large, so they grow less with the system's text size than body text does. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  hero: 1.25,
  title: 1.25,
  heading: 1.5,
  row: 1.8,
  body: 2,
  footnote: 2,
  caption: 1.5,
};

const IsNestedContext = createContext(false);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: keyof typeof FONTS;
  align?: 'center' | 'right';
  /** Gives digits equal widths, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'label',
  weight,
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  const isNested = use(IsNestedContext);
  // Nested text inherits its line height and scale limit. Android applies a span's line height to the whole
  // line, so a small unit would clip the large figure before it.
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={isNested ? undefined : MAX_FONT_SCALES[variant]}
        style={[
          fontStyle,
          !isNested && { lineHeight },
          { color: theme[color], textAlign: align },
          weight && { fontFamily: FONTS[weight] },
          isTabular && { fontVariant: ['tabular-nums'] },
          style,
        ]}
        {...props}
      />
    </IsNestedContext>
  );
}
