import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/icons';
import { MAX_CONTENT_WIDTH } from '@/ui/metrics';
import { useTheme } from '@/ui/theme';
import { FONTS } from '@/ui/typography';

export const TAB_BAR_HEIGHT = 56;

const TABS: { name: string; title: string; icon: IconName; widthShare?: number }[] = [
  { name: '(chart)', title: 'Chart', icon: 'chart' },
  { name: '(spots)', title: 'Spots', icon: 'pin' },
  { name: 'conditions', title: 'Tide & Wind', icon: 'tide', widthShare: 1.2 },
  { name: 'log', title: 'Log', icon: 'log' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

export function TabsLayout(): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  // On a tablet the tabs stay together under the content.
  const sidePadding = Math.max(
    (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2,
    insets.left,
    insets.right,
  );
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.accent,
        tabBarInactiveTintColor: theme.labelTertiary,
        // Five labels share one row. The platforms' own tab bars keep their size too.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          paddingHorizontal: sidePadding,
        },
        // Without a line height and a fixed size the label's descenders are clipped.
        tabBarLabelStyle: { fontFamily: FONTS.semibold, fontSize: 10, lineHeight: 12, flexShrink: 0 },
      }}
    >
      {TABS.map(({ name, title, icon, widthShare = 1 }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarItemStyle: { flex: widthShare },
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} color={focused ? 'accent' : 'labelTertiary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
