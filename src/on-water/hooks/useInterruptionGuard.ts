import { useFocusEffect } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { suppressNotifications } from '@/services/notification-suppression';

function blockBackButton(): (() => void) | undefined {
  if (Platform.OS !== 'android') return undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
  return () => subscription.remove();
}

/**
 * Keeps the warnings on screen. A notification's banner would cover them, and a stray Back gesture would end
 * them, so the screen's own buttons are the only way out.
 */
export function useInterruptionGuard(): void {
  useEffect(() => suppressNotifications(), []);
  useFocusEffect(blockBackButton);
}
