import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';
import { CardColorContext } from './Card';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, RADII } from './metrics';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { useTheme } from './theme';

interface SheetProps {
  /** Adds a header with a close button. */
  title?: string;
  subtitle?: ReactNode;
  backdropOpacity?: number;
  /** Called once the user has dismissed the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Its content scrolls and avoids the keyboard. */
export function Sheet({
  title,
  subtitle,
  backdropOpacity = 0.55,
  onClose,
  children,
}: SheetProps): ReactElement {
  const theme = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  useEffect(() => sheetRef.current?.show(), []);
  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      defaultOverlayOpacity={backdropOpacity}
      containerStyle={{ ...styles.container, backgroundColor: theme.surface }}
      indicatorStyle={{ ...styles.indicator, backgroundColor: theme.coastline }}
      onClose={() => onClose()}
    >
      {title && (
        <View style={styles.header}>
          <View style={styles.title}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle}
          </View>
          <RoundButton icon="close" label="Close" onPress={() => sheetRef.current?.hide()} />
        </View>
      )}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <CardColorContext value="surfaceRaised">{children}</CardColorContext>
      </ScrollView>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  container: {
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '90%',
    borderTopLeftRadius: RADII.floatingCard,
    borderTopRightRadius: RADII.floatingCard,
  },
  indicator: { width: 36, height: 5, marginTop: 8 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: 8,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, paddingTop: 4, paddingBottom: PAGE_MARGIN, gap: 12 },
});
