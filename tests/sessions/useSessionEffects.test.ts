import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { deleteAccount } from '@/account/account-deletion';
import { interruptRecording, recordFix, startRecording } from '@/sessions/hooks/useRecording';
import { useSessionEffects } from '@/sessions/hooks/useSessionEffects';
import { signInTestUser } from '../support/account';
import { installFakeApi } from '../support/fake-api';

async function getTrackKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('track/'));
}

it('deletes the track of an unfinished recording with its account', async () => {
  installFakeApi({ 'DELETE /account': {} });
  await signInTestUser();
  startRecording();
  recordFix({ lat: 47.66, lon: -122.44, timeMs: Date.now(), speedKn: 10, courseDeg: 90, accuracyM: 5 });
  interruptRecording();
  renderHook(useSessionEffects);
  await waitFor(async () => expect(await getTrackKeys()).toHaveLength(1));

  await act(deleteAccount);

  await waitFor(async () => expect(await getTrackKeys()).toEqual([]));
});
