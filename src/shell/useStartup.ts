import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { loadAuthState } from '@/api/auth-state';
import { connectQueriesToDevice, queryPersister } from '@/api/query-client';
import { useServices } from '@/services/services';
import { showSpotsOfSignedInUser } from '@/spots/sync/spot-owner';
import { logFailure } from '@/storage/failure-log';
import { loadStores } from '@/storage/persisted-store';
import type { TokenStorage } from '@/storage/token-storage';
import { SECOND_MS } from '@/time/durations';
import { FONT_FILES } from '@/ui/typography';

const RETRY_DELAY_MS = 3 * SECOND_MS;

void SplashScreen.preventAutoHideAsync();

interface Startup {
  status: 'loading' | 'failed' | 'ready';
  retry: () => void;
}

/** Loads the fonts and the stored data behind the splash screen, and retries until the data has been read. */
export function useStartup(): Startup {
  const { tokenStorage } = useServices();
  const [status, setStatus] = useState<Startup['status']>('loading');
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failedAttemptIndex, setFailedAttemptIndex] = useState<number | null>(null);
  const hasAttemptFailed = failedAttemptIndex === attemptIndex;

  useEffect(connectQueriesToDevice, []);

  useEffect(() => {
    void Promise.all([loadDeviceData(tokenStorage), loadFonts()]).then(([isLoaded]) => {
      setStatus(isLoaded ? 'ready' : 'failed');
      if (!isLoaded) setFailedAttemptIndex(attemptIndex);
      SplashScreen.hide();
    });
  }, [tokenStorage, attemptIndex]);

  useEffect(() => {
    if (!hasAttemptFailed) return;
    const timer = setTimeout(() => setAttemptIndex((index) => index + 1), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasAttemptFailed]);

  useEffect(() => {
    if (status === 'ready')
      queryPersister.persisterGc().catch((error) => logFailure('Delete expired responses', error));
  }, [status]);

  // An attempt that overlapped a successful one would reset the stores of the running app.
  return { status, retry: () => hasAttemptFailed && setAttemptIndex(attemptIndex + 1) };
}

async function loadDeviceData(tokenStorage: TokenStorage): Promise<boolean> {
  const results = await Promise.allSettled([loadStores(), loadAuthState(tokenStorage)]);
  const failures = results.filter((result) => result.status === 'rejected');
  for (const { reason } of failures) logFailure('Read stored data', reason);
  if (failures.length > 0) return false;
  showSpotsOfSignedInUser();
  return true;
}

/** The system font replaces one that fails to load. */
function loadFonts(): Promise<void> {
  return loadAsync(FONT_FILES).catch((error) => logFailure('Load fonts', error));
}
