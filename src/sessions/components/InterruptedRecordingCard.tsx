import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceTrack } from '@/sessions/hooks/useDeviceTrack';
import {
  endRecording,
  MAX_RECORDING_DURATION_MS,
  startRecording,
  useRecording,
} from '@/sessions/hooks/useRecording';
import { MINUTE_MS } from '@/time/durations';
import { formatDayAndTime, getTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Button } from '@/ui/Button';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { preventLineBreaks } from '@/ui/line-breaks';
import { Text } from '@/ui/Text';

function resumeRide(): void {
  startRecording();
  router.push('/on-water');
}

async function finishRide(): Promise<void> {
  const sessionId = await endRecording();
  if (sessionId) router.push(`/sessions/${sessionId}`);
}

interface SavedTrackTextProps {
  sessionId: string;
  chunkCount: number;
  nowMs: number;
}

/** States how far the stored track reaches, since with storage full it ends before the interruption. */
function SavedTrackText({ sessionId, chunkCount, nowMs }: SavedTrackTextProps): ReactElement {
  const track = useDeviceTrack(sessionId, chunkCount);
  const lastPoint = track?.at(-1);
  const text = lastPoint
    ? `The track is saved up to ${preventLineBreaks(formatDayAndTime(lastPoint.timeMs, getTimeZone(lastPoint), nowMs))}.`
    : 'No track was saved.';
  return <Text color="labelSecondary">{track ? text : 'Checking the saved track…'}</Text>;
}

/** Offers to resume or finish a recording that the app was closed on. Renders nothing if there is none. */
export function InterruptedRecordingCard(): ReactElement | null {
  const recording = useRecording();
  const nowMs = useNow(MINUTE_MS);
  if (recording.status !== 'interrupted') return null;
  const { id, chunkCount, startedAtMs } = recording;
  return (
    <FloatingSurface style={styles.card}>
      <View>
        <Text variant="row">Your recording was interrupted</Text>
        <SavedTrackText sessionId={id} chunkCount={chunkCount} nowMs={nowMs} />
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
