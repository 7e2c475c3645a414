import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/account/hooks/useAccount';
import { usePlotterSettings } from '@/on-water/hooks/usePlotterSettings';
import { useServices } from '@/services/services';
import { endRecording, startRecording, useRecording } from '@/sessions/hooks/useRecording';
import { logFailure } from '@/storage/failure-log';
import { leaveScreen } from '@/ui/leave-screen';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useIsNarrow } from '@/ui/useIsNarrow';
import { EndButton } from './EndButton';
import { RideButton } from './RideButton';
import { THEME_LABELS } from './RideOptions';

interface RideActionsProps {
  areOptionsOpen: boolean;
  onToggleOptions: () => void;
  onEnd: () => void;
}

async function openSummary(): Promise<void> {
  const sessionId = await endRecording().catch((error) => logFailure('End recording', error));
  if (sessionId) router.replace(`/sessions/${sessionId}`);
  else leaveScreen('/');
}

export function RideActions({ areOptionsOpen, onToggleOptions, onEnd }: RideActionsProps): ReactElement {
  const { haptics } = useServices();
  const { themeName } = usePlotterSettings();
  const account = useAccount();
  const recording = useRecording();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const isRecording = recording.status === 'recording';
  const recordLabel = recording.status === 'interrupted' ? 'Resume' : 'Record';

  function handleEnd(): void {
    haptics.playEffect('success');
    onEnd();
    if (isRecording) void openSummary();
    else leaveScreen('/');
  }

  function handleRecord(): void {
    if (startRecording()) haptics.playEffect('impact');
  }

  return (
    <View style={styles.row}>
      <EndButton recordingStartMs={isRecording ? recording.startedAtMs : null} onEnd={handleEnd} />
      {account && !isRecording && (
        <RideButton
          icon="record"
          iconColor="danger"
          label={recordLabel}
          text={isNarrow || isLargeText ? undefined : recordLabel}
          onPress={handleRecord}
        />
      )}
      <RideButton
        label="Display and sound"
        text={areOptionsOpen ? 'Done' : THEME_LABELS[themeName]}
        aria-expanded={areOptionsOpen}
        onPress={onToggleOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
});
