import { type ErrorBoundaryProps, router } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { logFailure } from '@/storage/failure-log';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useTheme } from '@/ui/theme';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => logFailure('Render a screen', error), [error]);
  return (
    <FailurePage>
      <EmptyState
        icon="warning"
        color="warning"
        title="Something went wrong"
        message="Wakefront couldn’t show this screen. Your spots and sessions are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </FailurePage>
  );
}

export function StorageFailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <FailurePage>
      <EmptyState
        icon="warning"
        color="warning"
        title="Can’t open your saved data"
        message="Your spots and sessions are untouched, and Wakefront keeps trying. If this stays, free up some space or restart your phone."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </FailurePage>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="chart"
        title="Off the chart"
        message="That link doesn’t lead anywhere in Wakefront."
        action={{ label: 'Open the chart', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

/** Stands in for `Screen`, which needs a navigator. */
function FailurePage({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      style={{ backgroundColor: theme.background }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {children}
    </ScrollView>
  );
}
