import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import type { Spot } from '@/spots/spot';
import type { TideCursor } from '@/tides/hooks/useTideCursor';
import { getDayIndex, type TideTimeline } from '@/tides/tide-timeline';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { AlmanacRow } from './AlmanacRow';
import { TideChart } from './TideChart';
import { TideLegend } from './TideLegend';
import { TideReadout } from './TideReadout';

interface TideCardProps {
  spot: Spot;
  timeline: TideTimeline;
  cursor: TideCursor;
}

export function TideCard({ spot, timeline, cursor }: TideCardProps): ReactElement {
  return (
    <ListGroup>
      <View>
        <TideReadout spot={spot} timeline={timeline} cursor={cursor} />
        <TideChart spot={spot} timeline={timeline} cursor={cursor} />
        <View style={styles.footer}>
          <TideLegend hasCurrent={timeline.current !== null} />
          <CursorAlmanac timeline={timeline} cursor={cursor} />
        </View>
      </View>
      <ListRow title="30 days of highs and lows" onPress={() => router.push('/tide-table')} />
    </ListGroup>
  );
}

function CursorAlmanac({
  timeline,
  cursor,
}: {
  timeline: TideTimeline;
  cursor: TideCursor;
}): ReactElement | null {
  const day = timeline.days[getDayIndex(timeline, useSnapshot(cursor.state).dayStartMs)];
  return day ? <AlmanacRow day={day} timeZone={timeline.timeZone} /> : null;
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: 16, paddingTop: 2, paddingBottom: 12 },
});
