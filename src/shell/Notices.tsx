import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissFailedWrite, dismissUnreadableEntry, useStorageStatus } from '@/storage/storage-writer';
import { Banner } from '@/ui/Banner';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/ui/metrics';
import { Toast } from '@/ui/Toast';
import { TAB_BAR_HEIGHT } from './TabsLayout';

/** Toasts and storage faults, above the tab bar. */
export function Notices(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { hasFailedWrite, isFailedWriteDismissed, hasUnreadableEntry } = useStorageStatus();
  // On the water nothing may cover a warning or break the night palette.
  if (usePathname() === '/on-water') return null;
  return (
    <View style={[styles.container, { bottom: insets.bottom + TAB_BAR_HEIGHT + 12 }]}>
      {hasFailedWrite && !isFailedWriteDismissed && (
        <Banner
          icon="warning"
          message="Storage is full. Free up some space to keep your latest changes."
          action={{ label: 'OK', onPress: dismissFailedWrite }}
        />
      )}
      {hasUnreadableEntry && (
        <Banner
          icon="warning"
          message="Some saved data was damaged and could not be opened."
          action={{ label: 'OK', onPress: dismissUnreadableEntry }}
        />
      )}
      <Toast />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: PAGE_MARGIN,
    gap: 8,
    pointerEvents: 'box-none',
  },
});
