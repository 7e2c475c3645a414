// Runs the JavaScript of expo-speech over a double of its native module.
import { deviceSpeech } from '@/services/speech';

jest.mock('expo-speech/build/ExponentSpeech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getVoices: jest.fn(),
  addListener: jest.fn(),
  listenerCount: () => 0,
  removeAllListeners: jest.fn(),
}));

const nativeSpeech = jest.requireMock('expo-speech/build/ExponentSpeech');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stops the previous sentence before it speaks', async () => {
  deviceSpeech.speakText('Bow zone in 80 seconds.');
  await jest.advanceTimersByTimeAsync(0);
  expect(nativeSpeech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    nativeSpeech.speak.mock.invocationCallOrder[0],
  );
});

it.each([
  ['lists voices', async () => [{ identifier: 'en-us' }], true],
  ['failed to start', async () => [], false],
  ['was shut down with the activity', () => Promise.reject(new Error('Unable to get voices')), false],
  ['never responds', () => new Promise(() => {}), false],
])('checks an engine that %s', async (_name, getVoices, expected) => {
  nativeSpeech.getVoices.mockImplementation(getVoices);
  const result = deviceSpeech.checkEngine();
  await jest.advanceTimersByTimeAsync(5000);
  expect(await result).toBe(expected);
});
