import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';
import { CardColorContext } from './Card';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, RADII } from './metrics';
import { RoundButton } from './RoundButton';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { useTheme } from './theme';

/** iOS can drop a modal that is presented while another is being dismissed. */
const IOS_REPLACEMENT_DELAY_MS = 100;
/** Leaves a strip of the screen above the sheet. The library overrides the container's `maxHeight`. */
const MAX_HEIGHT_SHARE = 0.8;

let mountedSheetCount = 0;

interface SheetProps {
  title: string;
  subtitle?: ReactNode;
  backdropOpacity?: number;
  /** Called once the user has dismissed the sheet, or another screen has opened. */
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
  const { height } = useWindowDimensions();
  const sheetRef = useRef<ActionSheetRef>(null);
  const navigation = use(NavigationContext);
  const [isReplacement] = useState(() => mountedSheetCount > 0);

  useEffect(() => {
    mountedSheetCount += 1;
    return () => {
      mountedSheetCount -= 1;
    };
  }, []);

  useEffect(() => {
    const showSheet = (): void => sheetRef.current?.show();
    if (Platform.OS !== 'ios' || !isReplacement) return showSheet();
    const timer = setTimeout(showSheet, IOS_REPLACEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReplacement]);

  // A sheet is a modal above every screen, so it would cover one that a notification opens.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      // The backdrop has no label. A screen reader uses the Close button.
      backdropProps={{ accessible: false }}
      defaultOverlayOpacity={backdropOpacity}
      containerStyle={{ ...styles.container, backgroundColor: theme.surface }}
      indicatorStyle={{ ...styles.indicator, backgroundColor: theme.coastline }}
      // The second tap of a double tap would close the sheet, or press a row that slides under the finger.
      ExtraOverlayComponent={<TapShield />}
      onClose={() => onClose()}
    >
      <View style={{ maxHeight: height * MAX_HEIGHT_SHARE }}>
        <View style={styles.header}>
          <View style={styles.title}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle}
          </View>
          <RoundButton icon="close" label="Close" onPress={() => sheetRef.current?.hide()} />
        </View>

        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <CardColorContext value="surfaceRaised">{children}</CardColorContext>
        </ScrollView>
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  container: {
    maxWidth: MAX_CONTENT_WIDTH,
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
