import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useCardColor } from './Card';
import { RADII } from './metrics';
import { MAX_FONT_SCALES, Text } from './Text';
import { useTheme } from './theme';
import { FONTS } from './typography';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = useCardColor();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const borderColor = error ? theme.warning : isFocused ? theme.accent : theme.separator;
  return (
    <View style={styles.field}>
      <Text variant="caption" color="labelSecondary" style={styles.note}>
        {label}
      </Text>
      <View style={[styles.box, { backgroundColor, borderColor }]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALES.row}
          keyboardAppearance="dark"
          placeholderTextColor={theme.labelTertiary}
          selectionColor={theme.accent}
          style={[inputTextStyle, styles.input, props.multiline && styles.multiline, { color: theme.label }]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {(error ?? hint) && (
        <Text
          role={error ? 'alert' : undefined}
          color={error ? 'warning' : 'labelSecondary'}
          style={styles.note}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

/** The surrounding box shows the focus, so the input draws no outline of its own. */
export const inputTextStyle = {
  flex: 1,
  minWidth: 0,
  fontFamily: FONTS.regular,
  fontSize: 17,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

const styles = StyleSheet.create({
  field: { gap: 8 },
  note: { marginHorizontal: 4 },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.button, borderWidth: 1 },
  input: { minHeight: 52, paddingHorizontal: 16 },
  multiline: { minHeight: 148, paddingVertical: 14, textAlignVertical: 'top' },
});
