import * as Speech from 'expo-speech';

export interface SpeechService {
  /** Interrupts what is being spoken: a queued warning would come too late. */
  speakText: (text: string) => void;
  stopSpeaking: () => void;
}

// With the system's own audio session, iOS lowers music on the boat's speakers while it speaks.
const SPEECH_OPTIONS: Speech.SpeechOptions = { language: 'en-US', useApplicationAudioSession: false };

export const deviceSpeech: SpeechService = {
  speakText: (text) => void Speech.stop().then(() => Speech.speak(text, SPEECH_OPTIONS)),
  stopSpeaking: () => void Speech.stop(),
};
