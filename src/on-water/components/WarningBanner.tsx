import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DataWarning, ZoneWarning } from '@/on-water/warnings/find-warnings';
import {
  DATA_WARNING_TEXTS,
  getZoneWarningDetail,
  getZoneWarningTitle,
} from '@/on-water/warnings/warning-text';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/icons';
import { joinDetails } from '@/ui/line-breaks';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { HEADLINE_MIN_HEIGHT, MAX_RIDE_FONT_SCALE } from './ride-metrics';

const DATA_WARNING_ICONS: Record<DataWarning['kind'], IconName> = {
  'gps-lost': 'locationOff',
  offline: 'offline',
  'feed-delayed': 'clock',
  uncovered: 'ship',
  'old-fix': 'clock',
};

interface ZoneWarningBannerProps {
  warning: ZoneWarning;
  otherShipCount: number;
}

export function ZoneWarningBanner({ warning, otherShipCount }: ZoneWarningBannerProps): ReactElement {
  const theme = useTheme();
  const isNarrow = useIsNarrow();
  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, styles.zone, { backgroundColor: theme.dangerSurface }]}
    >
      <Icon name="warning" size={34} color="onDanger" />
      <View style={styles.text}>
        <Text variant="heading" color="onDanger" isTabular maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}>
          {getZoneWarningTitle(warning)}
        </Text>
        <Text
          variant={isNarrow ? 'body' : 'row'}
          weight="regular"
          color="onDanger"
          maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}
        >
          {getZoneWarningDetail(warning, otherShipCount)}
        </Text>
      </View>
    </View>
  );
}

export function DataWarningBanner({ warning }: { warning: DataWarning }): ReactElement {
  const theme = useTheme();
  const { title, detail } = DATA_WARNING_TEXTS[warning.kind];
  return (
    <View accessible role="alert" style={[styles.banner, styles.data, { backgroundColor: theme.warning }]}>
      <Icon name={DATA_WARNING_ICONS[warning.kind]} size={26} color="onAccent" />
      <View style={styles.text}>
        <Text variant="row" weight="bold" color="onAccent" maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}>
          {title}
        </Text>
        <Text color="onAccent" maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

/** Lists the titles of several data warnings in the height of one banner. */
export function MergedDataWarningBanner({ warnings }: { warnings: DataWarning[] }): ReactElement {
  const theme = useTheme();
  return (
    <View accessible role="alert" style={[styles.banner, styles.data, { backgroundColor: theme.warning }]}>
      <Icon name="warning" size={26} color="onAccent" />
      <Text weight="bold" color="onAccent" maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE} style={styles.text}>
        {joinDetails(warnings.map(({ kind }) => DATA_WARNING_TEXTS[kind].title))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 16, flexDirection: 'row', alignItems: 'center' },
  zone: { minHeight: HEADLINE_MIN_HEIGHT, paddingVertical: 10, gap: 12, borderRadius: RADII.floatingCard },
  data: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 6, paddingLeft: 20, gap: 16, borderRadius: RADII.card },
  text: { flex: 1 },
});
