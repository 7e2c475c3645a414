import { Stack } from 'expo-router';
import { HeaderHeightContext } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { usePageStyle } from './usePageStyle';

interface ScreenProps {
  title: string;
  headerRight?: ReactNode;
  /** Set when `children` has `Columns`, which need a wider page on a tablet. */
  hasColumns?: boolean;
  children: ReactNode;
}

/** A pushed screen: the platform's header over content that scrolls and stays clear of the keyboard. */
export function Screen({ title, headerRight, hasColumns, children }: ScreenProps): ReactElement {
  const pageStyle = usePageStyle({ hasColumns });
  return (
    <KeyboardAvoidingView
      // On iOS the scroll view insets itself, which also brings the focused field into view.
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={use(HeaderHeightContext)}
      style={styles.fill}
    >
      <Stack.Screen
        options={{ title, headerShown: true, headerRight: headerRight ? () => headerRight : undefined }}
      />
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyle}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
