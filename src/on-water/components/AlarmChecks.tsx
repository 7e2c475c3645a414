import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useAppResumeEffect } from '@/on-water/hooks/useAppResumeEffect';
import { toggleSpokenCountdown, usePlotterSettings } from '@/on-water/hooks/usePlotterSettings';
import { TONE_DURATION_MS } from '@/on-water/warnings/announcer';
import { useServices } from '@/services/services';
import { logFailure } from '@/storage/failure-log';
import { flushWrites } from '@/storage/storage-writer';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

const TEST_SENTENCE = 'This is a test. A ship warning sounds like this.';

/** Lets the rider hear the alarm, and names whatever would keep a warning from being heard. */
export function AlarmChecks(): ReactElement {
  const { alarm, dialogs, push, speech } = useServices();
  const { isCountdownSpoken } = usePlotterSettings();
  const [hasSpeech, setHasSpeech] = useState(true);
  const [areNotificationsDenied, setAreNotificationsDenied] = useState(false);
  const speechTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useAppResumeEffect(() => {
    void speech.checkEngine().then(setHasSpeech);
    push.checkPermission({ shouldPrompt: false }).then(
      (permission) => setAreNotificationsDenied(permission === 'denied'),
      (error) => logFailure('Read notification permission', error),
    );
  });

  useEffect(
    () => () => {
      clearTimeout(speechTimerRef.current);
      alarm.stopAlarm();
    },
    [alarm],
  );

  function testAlarm(): void {
    alarm.playTone('danger');
    alarm.playVibration('danger');
    clearTimeout(speechTimerRef.current);
    speechTimerRef.current = setTimeout(() => speech.speakText(TEST_SENTENCE), TONE_DURATION_MS);
  }

  return (
    <ListGroup>
      <ListRow
        icon="speaker"
        title="Test the alarm"
        subtitle="Turn the media volume up until you can hear it over the engine."
        onPress={testAlarm}
      />
      {!hasSpeech && (
        <ListRow
          icon="warning"
          title="Restart to get the voice back"
          subtitle="Your phone’s voice isn’t responding. The tone and vibration still work."
          onPress={() => void flushWrites().then(speech.restartEngine)}
        />
      )}
      {areNotificationsDenied && (
        <ListRow
          icon="bellOff"
          title="Turn notifications on"
          subtitle="Without them, we can’t tell you if warnings stop."
          onPress={() => void dialogs.openAppSettings()}
        />
      )}
      <ListRow
        icon="wave"
        title="Spoken countdown"
        value={isCountdownSpoken ? 'On' : 'Off'}
        trailing={null}
        onPress={toggleSpokenCountdown}
      />
    </ListGroup>
  );
}
