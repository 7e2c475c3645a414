import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { leaveScreen } from '@/ui/leave-screen';
import { RADII } from '@/ui/metrics';
import { RoundButton } from '@/ui/RoundButton';
import { inputTextStyle } from '@/ui/TextField';
import { useTheme } from '@/ui/theme';
import { useIsLargeText } from '@/ui/useIsLargeText';

const MAX_QUERY_LENGTH = 200;
const BAR_HEIGHT = 52;
const MAX_FONT_SCALE = 1.5;

interface SearchBarProps extends TextInputProps {
  value: string;
  isBusy: boolean;
  onChangeText: (text: string) => void;
}

export function SearchBar({ isBusy, ...inputProps }: SearchBarProps): ReactElement {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <FloatingSurface style={styles.bar}>
      <RoundButton variant="plain" icon="chevronLeft" label="Back" onPress={() => leaveScreen('/')} />
      <TextInput
        role="searchbox"
        aria-label="Search for a beach, address or landmark"
        placeholder={isLargeText ? 'Beach or address' : 'Beach, address or landmark'}
        placeholderTextColor={theme.labelTertiary}
        selectionColor={theme.accent}
        keyboardAppearance="dark"
        returnKeyType="search"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        style={[inputTextStyle, styles.input, { color: theme.label }]}
        {...inputProps}
      />
      {isBusy && <ActivityIndicator color={theme.labelSecondary} />}
      {inputProps.value.length > 0 && (
        <RoundButton
          variant="plain"
          icon="clear"
          iconColor="labelTertiary"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, borderRadius: RADII.pill },
  input: { minHeight: BAR_HEIGHT },
});
