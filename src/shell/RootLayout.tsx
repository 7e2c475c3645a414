import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from '@/api/query-client';
import { useServices } from '@/services/services';
import { SelectionFeedbackContext } from '@/ui/Choice';
import { darkTheme } from '@/ui/theme';
import { useStackOptions } from '@/ui/useStackOptions';
import { WelcomeScreen } from '@/welcome/components/WelcomeScreen';
import { useWelcome } from '@/welcome/hooks/useWelcome';
import { BackgroundEffects } from './BackgroundEffects';
import { StorageFailureScreen } from './FailureScreens';
import { Notices } from './Notices';
import { SecondTapGuard } from './SecondTapGuard';
import { useStartup } from './useStartup';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: darkTheme.accent,
    background: darkTheme.background,
    card: darkTheme.surface,
    border: darkTheme.separator,
    text: darkTheme.label,
  },
};

export function RootLayout(): ReactElement | null {
  const startup = useStartup();
  const { isAcknowledged } = useWelcome();
  const { haptics } = useServices();
  const stackOptions = useStackOptions();
  if (startup.status === 'loading') return null;
  if (startup.status === 'failed') return <StorageFailureScreen onRetry={startup.retry} />;
  return (
    <GestureHandlerRootView style={styles.root}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          {isAcknowledged ? (
            <SelectionFeedbackContext value={() => haptics.playEffect('selection')}>
              <Stack screenOptions={stackOptions} />
              <BackgroundEffects />
            </SelectionFeedbackContext>
          ) : (
            <WelcomeScreen />
          )}
          <Notices />
          <SecondTapGuard />
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: darkTheme.background },
});
