import { type Href, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { decodePolyline } from '@/map/polyline';
import type { SessionOverview } from '@/sessions/session';
import { formatSessionDate, formatSessionTitle } from '@/sessions/session-text';
import { formatDuration, HOUR_MS, SECOND_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { joinDetails } from '@/ui/line-breaks';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useUnitFormat } from '@/units/useUnits';
import { TrackMap } from './TrackMap';

export const THUMBNAIL_SIZE = { width: 72, height: 72 };

interface SessionCardProps {
  /** A session that has not uploaded has no thumbnail. */
  session: SessionOverview & { thumbnailLines?: string[] };
  href: Href;
  /** The last line, as `Text` children. */
  status: ReactNode;
}

export function SessionCard({ session, href, status }: SessionCardProps): ReactElement {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const nowMs = useNow(HOUR_MS);
  const { formatDistance } = useUnitFormat();
  const { thumbnailLines, durationS, distanceM } = session;
  return (
    <Touchable onPress={() => router.push(href)}>
      <Card style={[styles.card, !isLargeText && styles.row]}>
        <View aria-hidden style={[styles.thumbnail, { backgroundColor: theme.water }]}>
          {thumbnailLines ? (
            <TrackMap isThumbnail lines={thumbnailLines.map(decodePolyline)} size={THUMBNAIL_SIZE} />
          ) : (
            <Icon name="upload" size={28} color="labelSecondary" />
          )}
        </View>
        <View style={styles.text}>
          <Text variant="row">{formatSessionTitle(session)}</Text>
          <Text color="labelSecondary">
            {joinDetails([
              formatSessionDate(session, nowMs),
              formatDuration(durationS * SECOND_MS),
              formatDistance(distanceM).text,
            ])}
          </Text>
          <Text color="labelSecondary">{status}</Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    borderRadius: RADII.tile,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flexShrink: 1, gap: 2 },
});
