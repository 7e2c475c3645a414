import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { usePageStyle } from './usePageStyle';

interface TabScreenProps {
  title: string;
  accessory?: ReactNode;
  /** Set when `children` is a list that scrolls itself, with `usePageStyle` as its content style. */
  hasOwnList?: boolean;
  children: ReactNode;
}

/** The root screen of a tab: a large title over scrolling content. */
export function TabScreen({ title, accessory, hasOwnList, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const pageStyle = usePageStyle();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[pageStyle, styles.header]}>
        <Text role="heading" variant="title" style={styles.title}>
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
    paddingTop: 12,
    paddingBottom: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 0 },
});
