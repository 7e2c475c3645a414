import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '@/account/hooks/useAccount';
import { useServices } from '@/services/services';
import { endRecording, startRecording, useRecording } from '@/sessions/hooks/useRecording';
import { formatStopwatch, SECOND_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { leaveScreen } from '@/ui/leave-screen';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { RideButton } from './RideButton';

async function endRide(): Promise<void> {
  const sessionId = await endRecording();
  if (sessionId === null) leaveScreen('/');
  else router.replace(`/sessions/${sessionId}`);
}

function EndButton({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const { haptics } = useServices();
  const elapsed = formatStopwatch(useNow(SECOND_MS) - startedAtMs);
  return (
    <RideButton
      icon="stop"
      iconColor="danger"
      label="End"
      text={`End · ${elapsed}`}
      onPress={() => {
        haptics.playEffect('success');
        void endRide();
      }}
    />
  );
}

export function RecordButton(): ReactElement {
  const { haptics } = useServices();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const account = useAccount();
  const recording = useRecording();
  if (recording.status === 'recording') return <EndButton startedAtMs={recording.startedAtMs} />;

  const startLabel = recording.status === 'interrupted' ? 'Resume' : 'Record';
  const label = account ? startLabel : 'Sign in to record';
  const text = !account && (isNarrow || isLargeText) ? 'Sign in' : label;
  function startOrSignIn(): void {
    if (startRecording()) haptics.playEffect('impact');
    else router.push('/sign-in');
  }
  return <RideButton icon="record" iconColor="danger" label={label} text={text} onPress={startOrSignIn} />;
}
