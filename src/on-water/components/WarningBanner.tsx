import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VisibleWarnings } from '@/on-water/warnings/active-warnings';
import type { Caution, DataWarning, ZoneWarning } from '@/on-water/warnings/find-warnings';
import { getWarningText, getZoneWarningText } from '@/on-water/warnings/warning-text';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/icons';
import { joinDetails } from '@/ui/line-breaks';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { HEADLINE_MIN_HEIGHT, MAX_RIDE_FONT_SCALE } from './ride-metrics';

const CAUTION_ICONS: Record<(DataWarning | Caution)['kind'], IconName> = {
  'gps-lost': 'locationOff',
  offline: 'offline',
  'feed-delayed': 'clock',
  uncovered: 'ship',
  'old-fix': 'clock',
  'security-ring': 'shield',
  'storage-full': 'log',
  'time-limit': 'stop',
};

interface ZoneWarningBannerProps {
  warning: ZoneWarning;
  warnings: VisibleWarnings;
}

export function ZoneWarningBanner({ warning, warnings }: ZoneWarningBannerProps): ReactElement {
  const theme = useTheme();
  const isNarrow = useIsNarrow();
  const { title, detail } = getZoneWarningText(warning, warnings);
  return (
    <View
      accessible
      role="alert"
      style={[styles.banner, styles.zone, { backgroundColor: theme.dangerSurface }]}
    >
      <Icon name="warning" size={34} color="onDanger" />
      <View style={styles.text}>
        <Text variant="heading" color="onDanger" isTabular maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}>
          {title}
        </Text>
        <Text
          variant={isNarrow ? 'body' : 'row'}
          weight="regular"
          color="onDanger"
          maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}
        >
          {detail}
        </Text>
      </View>
    </View>
  );
}

export function CautionBanner({ warning }: { warning: DataWarning | Caution }): ReactElement {
  const theme = useTheme();
  const { title, detail } = getWarningText(warning);
  return (
    <View accessible role="alert" style={[styles.banner, styles.data, { backgroundColor: theme.warning }]}>
      <Icon name={CAUTION_ICONS[warning.kind]} size={26} color="onAccent" />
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

/** Lists the titles of several warnings in the height of one banner. */
export function MergedCautionBanner({ warnings }: { warnings: (DataWarning | Caution)[] }): ReactElement {
  const theme = useTheme();
  return (
    <View accessible role="alert" style={[styles.banner, styles.data, { backgroundColor: theme.warning }]}>
      <Icon name="warning" size={26} color="onAccent" />
      <Text weight="bold" color="onAccent" maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE} style={styles.text}>
        {joinDetails(uniq(warnings.map((warning) => getWarningText(warning).title)))}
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
