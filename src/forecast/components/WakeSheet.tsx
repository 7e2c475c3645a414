import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getArrivalTimeMs,
  getEndTimeMs,
  getReadyTimeMs,
  type Prediction,
  type UnsizedShip,
} from '@/forecast/prediction';
import { getQualityLevel } from '@/forecast/quality';
import { listScoreFactors } from '@/forecast/score-factors';
import { describeUnsafePass } from '@/forecast/wake-row-text';
import { formatArrivalWindow, formatDirection, formatShipName, formatWakeHeight } from '@/forecast/wake-text';
import { formatClockTime } from '@/time/time-zones';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';
import type { UnitFormat } from '@/units/measurements';
import { useUnitFormat } from '@/units/useUnits';
import { VESSEL_TYPE_LABELS } from '@/vessels/vessel-labels';
import { WakeBadge } from './WakeBadge';

const POSSIBLE_FOOTER = 'Possible: the ship may take another route, or leave at another time.';

interface WakeSheetProps {
  wake: Prediction | UnsizedShip;
  timeZone: string;
  correction: number;
  tideHeightM: number | null;
  onClose: () => void;
}

function summarizeWake(wake: Prediction | UnsizedShip, units: UnitFormat): { title: string; text: string } {
  if (wake.isUnsafe) {
    const text = 'This ship passes too close to the pin to ride its wake. Move the pin away from its track.';
    return { title: describeUnsafePass(units), text };
  }
  if (!('quality' in wake)) {
    const text = 'This ship doesn’t report its length, so its wake has no score and sends no alert.';
    return { title: 'Size unknown', text };
  }
  return {
    title: `${getQualityLevel(wake.quality).label}, ${formatWakeHeight(wake, units)} at ${Math.round(wake.periodS)} s`,
    text: 'Heights are estimates, from before the wave breaks. Use the score to compare ships.',
  };
}

/** Explains why a wake has its score, and gives its times. */
export function WakeSheet({
  wake,
  timeZone,
  correction,
  tideHeightM,
  onClose,
}: WakeSheetProps): ReactElement {
  const units = useUnitFormat();
  const isLargeText = useIsLargeText();
  const { title, text } = summarizeWake(wake, units);
  const prediction = 'quality' in wake ? wake : null;
  const readyTimeMs = prediction && getReadyTimeMs(prediction);
  // The header does not scroll, so with large text the subtitle moves into the content.
  const subtitle = (
    <Text color="labelSecondary">
      {VESSEL_TYPE_LABELS[wake.vesselType]} · {formatDirection(wake)}
    </Text>
  );
  return (
    <Sheet title={formatShipName(wake)} subtitle={!isLargeText && subtitle} onClose={onClose}>
      {isLargeText && subtitle}
      <Card accessible style={[styles.summary, !isLargeText && styles.summaryRow]}>
        <WakeBadge wake={wake} />
        <View style={styles.summaryText}>
          <Text variant="row">{title}</Text>
          <Text color="labelSecondary">{text}</Text>
        </View>
      </Card>
      {prediction && !prediction.isUnsafe && (
        <Section title={`Why it scores ${prediction.quality}`}>
          <ListGroup>
            {listScoreFactors(prediction, correction, units).map((factor) => (
              <ListRow
                key={factor.icon}
                icon={factor.icon}
                title={factor.title}
                subtitle={factor.explanation}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title="When" footer={prediction?.isPossible ? POSSIBLE_FOOTER : undefined}>
        <ListGroup>
          {readyTimeMs !== null && (
            <ListRow
              title="Be ready from"
              subtitle="The ship is abeam. In a channel its long wave can come early."
              value={formatClockTime(readyTimeMs, timeZone)}
            />
          )}
          <ListRow
            title="First wave"
            subtitle={prediction ? formatArrivalWindow(prediction, timeZone) : undefined}
            value={formatClockTime(getArrivalTimeMs(wake), timeZone)}
          />
          {prediction && (
            <ListRow title="Last wave" value={formatClockTime(getEndTimeMs(prediction), timeZone)} />
          )}
          {tideHeightM !== null && <ListRow title="Tide then" value={units.formatHeight(tideHeightM).text} />}
        </ListGroup>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12 },
  summaryRow: { flexDirection: 'row' },
  summaryText: { flexShrink: 1, gap: 2 },
});
