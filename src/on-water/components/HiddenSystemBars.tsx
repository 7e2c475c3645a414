import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';

/** Hides the system's bars while mounted, because the system draws them in white. */
export function HiddenSystemBars(): ReactElement {
  // The `NavigationBar` element keeps its last `hidden` value after it unmounts, so the bar is set directly.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    NavigationBar.setHidden(true);
    return () => NavigationBar.setHidden(false);
  }, []);
  return <StatusBar hidden />;
}
