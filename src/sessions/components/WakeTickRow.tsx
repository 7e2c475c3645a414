import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUploadsOfKind } from '@/api/uploads/upload-queue';
import { useIsSendingUploads } from '@/api/uploads/upload-sender';
import { useServices } from '@/services/services';
import type { WakeMet } from '@/sessions/session';
import { tickWake } from '@/sessions/session-actions';
import { describeFailure } from '@/sessions/session-text';
import { tickUpload } from '@/sessions/session-uploads';
import { MIN_TOUCH_SIZE } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useUnits } from '@/units/useUnits';
import { formatVesselName } from '@/vessels/vessel-labels';
import { RideBadge } from './RideBadge';
import { WakeMetRow } from './WakeMetRow';

interface WakeTickRowProps {
  sessionId: string;
  wake: WakeMet;
  timeZone: string;
}

/** A tick shows at once. VERIFIED shows only when the server has said so. */
export function WakeTickRow({ sessionId, wake, timeZone }: WakeTickRowProps): ReactElement {
  const { haptics } = useServices();
  const { height: lengthUnit } = useUnits();
  const isSending = useIsSendingUploads();
  const waitingTick = useUploadsOfKind(tickUpload).find(
    ({ payload, rejection }) => payload.wakeId === wake.id && !rejection,
  );
  const rodeIt = waitingTick?.payload.rodeIt ?? wake.rodeIt;
  const verified = rodeIt && wake.verified;
  const failureText = rodeIt && wake.failure && describeFailure(wake.failure, lengthUnit);
  const waitingText = waitingTick && !isSending && 'Saved. It uploads when you’re back online.';
  const note = failureText || waitingText;
  useAnnouncement((waitingTick && note) || undefined);

  function toggleTick(): void {
    haptics.playEffect('selection');
    tickWake(sessionId, wake, !rodeIt);
  }

  return (
    <WakeMetRow
      wake={wake}
      timeZone={timeZone}
      trailing={
        <Touchable
          role="checkbox"
          aria-checked={rodeIt}
          aria-label={`Rode it: ${formatVesselName(wake.vesselName, wake.vesselType)}${verified ? ', verified' : ''}`}
          onPress={toggleTick}
          style={styles.tick}
        >
          <RideBadge rodeIt={rodeIt} verified={verified} />
        </Touchable>
      }
      note={note && <Text color={failureText ? 'warning' : 'labelSecondary'}>{note}</Text>}
    />
  );
}

const styles = StyleSheet.create({
  tick: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
