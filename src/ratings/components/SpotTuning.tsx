import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRatingPattern } from '@/ratings/hooks/useRatings';
import { describeArrivalOffset, describeCorrection } from '@/ratings/rating-text';
import { resetTuning, type TuningField } from '@/ratings/rating-uploads';
import { useServices } from '@/services/services';
import type { Spot } from '@/spots/spot';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { PatternCard } from './PatternCard';

/** What the rider's ratings have taught the spot. Renders nothing until they have changed something. */
export function SpotTuning({ spot }: { spot: Spot }): ReactElement | null {
  const pattern = useRatingPattern(spot.id);
  const correctionText = describeCorrection(spot.correction);
  const offsetText = describeArrivalOffset(spot.arrivalOffsetMinutes);
  if (!pattern && !correctionText && !offsetText) return null;
  return (
    <Section title="From your ratings">
      {pattern && <PatternCard pattern={pattern} spot={spot} />}
      {(correctionText || offsetText) && (
        <ListGroup>
          {offsetText && (
            <TuningRow spot={spot} field="arrivalOffsetMinutes" title="Times" text={offsetText} />
          )}
          {correctionText && (
            <TuningRow spot={spot} field="correction" title="Heights" text={correctionText} />
          )}
        </ListGroup>
      )}
    </Section>
  );
}

interface TuningRowProps {
  spot: Spot;
  field: TuningField;
  title: string;
  text: string;
}

function TuningRow({ spot, field, title, text }: TuningRowProps): ReactElement {
  const { dialogs } = useServices();
  const resetLabel = `Reset ${title.toLowerCase()}`;

  async function confirmReset(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `${resetLabel}?`,
      message: `${title} at ${spot.name} go back to the standard forecast. Your ratings are kept, and new ones tune it again.`,
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (isConfirmed) resetTuning(spot, field);
  }

  return (
    <ListRow
      title={title}
      subtitle={`${text} than standard`}
      trailing={
        <Button
          isCompact
          variant="plain"
          label="Reset"
          aria-label={resetLabel}
          style={styles.reset}
          onPress={() => void confirmReset()}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the row's padding.
  reset: { marginRight: -16 },
});
