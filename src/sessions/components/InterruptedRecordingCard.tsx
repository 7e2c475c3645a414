import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  endRecording,
  MAX_RECORDING_DURATION_MS,
  startRecording,
  useRecording,
} from '@/sessions/hooks/useRecording';
import { MINUTE_MS } from '@/time/durations';
import { formatDayAndTime, getDeviceTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Button } from '@/ui/Button';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { Text } from '@/ui/Text';

function resumeRide(): void {
  startRecording();
  router.push('/on-water');
}

async function finishRide(): Promise<void> {
  const sessionId = await endRecording();
  if (sessionId) router.push(`/sessions/${sessionId}`);
}

/** Offers to resume or finish a recording that the app was closed on. Renders nothing if there is none. */
export function InterruptedRecordingCard(): ReactElement | null {
  const recording = useRecording();
  const nowMs = useNow(MINUTE_MS);
  if (recording.status !== 'interrupted') return null;
  const { startedAtMs } = recording;
  return (
    <FloatingSurface style={styles.card}>
      <View>
        <Text variant="row">Your recording was interrupted</Text>
        <Text color="labelSecondary">
          The track from {formatDayAndTime(startedAtMs, getDeviceTimeZone(), nowMs)} is safe.
        </Text>
      </View>
      <View style={styles.actions}>
        {nowMs - startedAtMs < MAX_RECORDING_DURATION_MS && (
          <Button isCompact label="Resume" onPress={resumeRide} style={styles.action} />
        )}
        <Button isCompact variant="secondary" label="Finish" onPress={finishRide} style={styles.action} />
      </View>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
