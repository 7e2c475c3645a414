import { type AudioMode, type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import { logFailure } from '@/storage/failure-log';
import { ALARM_TONE_ASSETS, type AlarmLevel, type AlarmService } from './alarm';

const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'duckOthers',
};

// Android reads a pattern as pauses and pulses in turn. On iOS a pulse lasts 400 ms, and a pattern gives the
// time from the start of one to the start of the next.
const VIBRATION_PATTERNS_MS: Record<AlarmLevel, number[]> =
  Platform.OS === 'android'
    ? { danger: [0, 450, 150, 450, 150, 450], caution: [0, 600] }
    : { danger: [0, 600, 600], caution: [0] };

/** Null while the alarm is stopped. */
let players: Partial<Record<AlarmLevel, AudioPlayer>> | null = null;

async function startTone(level: AlarmLevel): Promise<void> {
  players ??= {};
  const player = (players[level] ??= createAudioPlayer(ALARM_TONE_ASSETS[level]));
  await setAudioModeAsync(AUDIO_MODE);
  // A player stays at the end of its sound.
  if (player.currentTime > 0) await player.seekTo(0);
  if (players?.[level] === player) player.play();
}

function stopAlarm(): void {
  Vibration.cancel();
  for (const player of Object.values(players ?? {})) {
    // On iOS, pausing gives other audio its volume back.
    player.pause();
    player.remove();
  }
  players = null;
}

export const deviceAlarm: AlarmService = {
  // iOS rejects playback during a phone call.
  playTone: (level) => void startTone(level).catch((error) => logFailure('Play alarm tone', error)),
  playVibration: (level) => Vibration.vibrate(VIBRATION_PATTERNS_MS[level]),
  stopAlarm,
};
