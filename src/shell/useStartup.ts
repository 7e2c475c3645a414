import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { connectQueriesToDevice, queryPersister } from '@/api/query-client';
import { loadAuthState } from '@/api/auth-state';
import { useServices } from '@/services/services';
import { loadStores } from '@/storage/persisted-store';
import { FONT_FILES } from '@/ui/typography';

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts and what the device has stored, behind the splash screen. Returns whether that is done. */
export function useStartup(): boolean {
  const { tokenStorage } = useServices();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([loadAsync(FONT_FILES), loadStores(), loadAuthState(tokenStorage)]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
      return queryPersister.persisterGc();
    });
    return connectQueriesToDevice();
  }, [tokenStorage]);

  return isReady;
}
