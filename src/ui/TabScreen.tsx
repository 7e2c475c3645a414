import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';
import { useIsNarrow } from './useIsNarrow';
import { usePageStyle } from './usePageStyle';

interface TabScreenProps {
  title: string;
  accessory?: ReactNode;
  /** Set when `children` is a list that scrolls itself, with `usePageStyle` as its content style. */
  hasOwnList?: boolean;
  /** Set when `children` has `Columns`, which need a wider page on a tablet. */
  hasColumns?: boolean;
  children: ReactNode;
}

/** The root screen of a tab: a large title over scrolling content. */
export function TabScreen({
  title,
  accessory,
  hasOwnList,
  hasColumns,
  children,
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const pageStyle = usePageStyle({ hasColumns });
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[pageStyle, styles.header, isLargeText && styles.wrappingHeader]}>
        <Text role="heading" variant={isNarrow ? 'heading' : 'title'} style={styles.title}>
          {title}
        </Text>
        {accessory}
      </View>
      {hasOwnList ? children : <ScrollView contentContainerStyle={pageStyle}>{children}</ScrollView>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexGrow: 0,
    minHeight: 60,
    paddingTop: 8,
    paddingBottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wrappingHeader: { flexWrap: 'wrap', rowGap: 4 },
  title: { flexShrink: 0 },
});
