import { withTimeout } from 'es-toolkit';
import { reloadAppAsync } from 'expo';
import * as Speech from 'expo-speech';
import { logFailure } from '@/storage/failure-log';
import { SECOND_MS } from '@/time/durations';

export interface SpeechService {
  /** Interrupts what is being spoken: a queued warning would come too late. */
  speakText: (text: string) => void;
  stopSpeaking: () => void;
  /** Starts the speech engine, and resolves to whether it works. */
  checkEngine: () => Promise<boolean>;
  /** Reloads the app. expo-speech shuts Android's engine down with the activity, and starts one only when it loads. */
  restartEngine: () => Promise<void>;
}

// With the system's own audio session, iOS lowers music on the boat's speakers while it speaks.
const SPEECH_OPTIONS: Speech.SpeechOptions = { language: 'en-US', useApplicationAudioSession: false };
const ENGINE_START_TIMEOUT_MS = 5 * SECOND_MS;

function logSpeechFailure(error: unknown): void {
  logFailure('Speak', error);
}

async function checkEngine(): Promise<boolean> {
  try {
    return (await withTimeout(Speech.getAvailableVoicesAsync, ENGINE_START_TIMEOUT_MS)).length > 0;
  } catch (error) {
    logFailure('Start speech engine', error);
    return false;
  }
}

export const deviceSpeech: SpeechService = {
  speakText: (text) =>
    void Speech.stop()
      .then(() => Speech.speak(text, SPEECH_OPTIONS))
      .catch(logSpeechFailure),
  stopSpeaking: () => void Speech.stop().catch(logSpeechFailure),
  checkEngine,
  restartEngine: () => reloadAppAsync('Restart the speech engine'),
};
