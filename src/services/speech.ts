import * as Speech from 'expo-speech';

export interface SpeechService {
  /** Interrupts what is being spoken: a queued warning would come too late. */
  speakText: (text: string) => void;
  stopSpeaking: () => void;
}

export const deviceSpeech: SpeechService = {
  speakText: (text) => void Speech.stop().then(() => Speech.speak(text, { language: 'en-US' })),
  stopSpeaking: () => void Speech.stop(),
};
