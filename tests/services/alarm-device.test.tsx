// Runs the JavaScript of expo-audio and of React Native's Vibration over doubles of their native modules.
import { Platform } from 'react-native';
import { deviceAlarm } from '@/services/alarm-device';
import { readFailureLog } from '@/storage/failure-log';

jest.unmock('react-native/Libraries/Vibration/Vibration');
jest.mock('react-native/Libraries/Vibration/NativeVibration', () => ({
  __esModule: true,
  default: { vibrate: jest.fn(), vibrateByPattern: jest.fn(), cancel: jest.fn() },
}));
jest.mock('expo-audio/build/AudioModule', () => {
  const startPlayback = jest.fn();
  const players = new Set();
  class AudioPlayer {
    currentTime = 0;
    constructor() {
      players.add(this);
    }
    play() {
      startPlayback(this.currentTime);
      this.currentTime = 0.9;
    }
    async seekTo(timeS: number) {
      this.currentTime = timeS;
    }
    pause() {}
    remove() {
      players.delete(this);
    }
  }
  return { AudioPlayer, AudioRecorder: class {}, setAudioModeAsync: jest.fn(), startPlayback, players };
});

const nativeAudio = jest.requireMock('expo-audio/build/AudioModule');
const nativeVibration = jest.requireMock('react-native/Libraries/Vibration/NativeVibration').default;

async function playTone() {
  deviceAlarm.playTone('danger');
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => {
  deviceAlarm.stopAlarm();
  jest.useRealTimers();
});

it('plays in silent mode and in the background, and lowers music', async () => {
  await playTone();
  expect(nativeAudio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    }),
  );
});

it('plays a repeated tone from its start', async () => {
  await playTone();
  await playTone();
  expect(nativeAudio.startPlayback.mock.calls).toEqual([[0], [0]]);
});

it('logs a tone that the system rejects, as during a call', async () => {
  nativeAudio.startPlayback.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  await playTone();
  expect(await readFailureLog()).toMatchObject([{ operation: 'Play alarm tone' }]);
});

it('plays no tone that was still starting when the alarm stopped', async () => {
  deviceAlarm.playTone('danger');
  deviceAlarm.stopAlarm();
  await jest.advanceTimersByTimeAsync(1000);
  expect(nativeAudio.startPlayback).not.toHaveBeenCalled();
});

it('releases its players when it stops', async () => {
  await playTone();
  deviceAlarm.stopAlarm();
  expect(nativeAudio.players.size).toBe(0);
});

it('vibrates three long pulses within 2 s for a danger', async () => {
  deviceAlarm.playVibration('danger');
  await jest.advanceTimersByTimeAsync(1999);
  const pulsesMs =
    Platform.OS === 'android'
      ? nativeVibration.vibrateByPattern.mock.lastCall[0].filter(
          (_: number, index: number) => index % 2 === 1,
        )
      : nativeVibration.vibrate.mock.calls.flat();
  expect(pulsesMs).toEqual(Platform.OS === 'android' ? [450, 450, 450] : [400, 400, 400]);
});
