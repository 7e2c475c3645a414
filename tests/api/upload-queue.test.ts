import AsyncStorage from '@react-native-async-storage/async-storage';
import { signIn, signOut } from '@/account/hooks/useAccount';
import { requestApi } from '@/api/client';
import {
  enqueueUpload,
  getUploads,
  registerUploadKind,
  retryUpload,
  submitUpload,
} from '@/api/uploads/upload-queue';
import { sendUploads, startUploadRetries } from '@/api/uploads/upload-sender';
import { readFailureLog } from '@/storage/failure-log';
import { loadStores } from '@/storage/persisted-store';
import { flushWrites } from '@/storage/storage-writer';
import { KAI, NOA, signInTestUser } from '../support/account';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { fillStorage } from '../support/storage';

const REJECTION = new ErrorResponse(422, { message: 'Too late' });

const postText = (text: string, signal: AbortSignal) =>
  requestApi('post', '/feedback', { body: { topic: 'general', text }, signal });

const noteUpload = registerUploadKind<{ text: string }>({
  name: 'note',
  send: ({ text }, { signal }) => postText(text, signal),
});

/** Returns the texts that the server accepted. */
function installServer(getFailure: (text: string) => ErrorResponse | false = () => false) {
  const texts: string[] = [];
  installFakeApi({
    'POST /feedback': ({ data }) => getFailure(JSON.parse(data).text) || texts.push(JSON.parse(data).text),
  });
  return texts;
}

async function enqueueOffline(...texts: string[]) {
  installFakeApi();
  for (const text of texts) enqueueUpload(noteUpload, { text });
  await sendUploads();
  await flushWrites();
}

async function deliverUploads() {
  const texts = installServer();
  await sendUploads();
  return texts;
}

/** Returns the texts that the server accepted. */
async function failFirstOfTwoUploads(failure: ErrorResponse) {
  await enqueueOffline('first', 'second');
  const texts = installServer((text) => text === 'first' && failure);
  await sendUploads();
  return texts;
}

afterEach(() => jest.useRealTimers());

describe('the upload queue', () => {
  it('sends uploads in order after a restart', async () => {
    await enqueueOffline('first', 'second');

    await loadStores();

    expect(await deliverUploads()).toEqual(['first', 'second']);
  });

  it('sends an upload once when several triggers coincide', async () => {
    await enqueueOffline('note');
    const texts = installServer();

    await Promise.all([sendUploads(), sendUploads(), sendUploads()]);

    expect(texts).toEqual(['note']);
  });

  it('doubles the delay between retries', async () => {
    jest.useFakeTimers({ now: 0 });
    const attemptTimesMs: number[] = [];
    installServer(() => attemptTimesMs.push(Date.now()) > 0 && new ErrorResponse(503));
    await sendUploads();
    const stopRetries = startUploadRetries();

    enqueueUpload(noteUpload, { text: 'note' });
    await jest.advanceTimersByTimeAsync(15_000);
    stopRetries();

    expect(attemptTimesMs).toEqual([0, 2000, 6000, 14_000]);
  });

  it.each([429, 500])('blocks later uploads behind one that got a %i', async (status) => {
    expect(await failFirstOfTwoUploads(new ErrorResponse(status))).toEqual([]);
  });

  it.each([429, 500])('does not treat a %i as a rejection', async (status) => {
    await failFirstOfTwoUploads(new ErrorResponse(status));

    expect(getUploads(noteUpload).map(({ rejection }) => rejection)).toEqual([null, null]);
  });

  it('keeps a rejected upload with its reason', async () => {
    await failFirstOfTwoUploads(REJECTION);

    expect(getUploads(noteUpload)).toMatchObject([{ payload: { text: 'first' }, rejection: 'Too late' }]);
  });

  it('sends the upload that follows a rejected one', async () => {
    expect(await failFirstOfTwoUploads(REJECTION)).toEqual(['second']);
  });

  it('sends a rejected upload again on request', async () => {
    installServer(() => REJECTION);
    const id = enqueueUpload(noteUpload, { text: 'note' });
    await sendUploads();
    const texts = installServer();

    await retryUpload(id);

    expect(texts).toEqual(['note']);
  });

  it('replaces an upload that has the same key', async () => {
    enqueueUpload(noteUpload, { text: 'old' }, { key: 'a' });
    enqueueUpload(noteUpload, { text: 'new' }, { key: 'a' });

    expect(await deliverUploads()).toEqual(['new']);
  });
});

describe('a handler that throws', () => {
  const brokenUpload = registerUploadKind({
    name: 'broken',
    send: () => Promise.reject(new TypeError('bug')),
  });

  it('is logged', async () => {
    enqueueUpload(brokenUpload, {});
    await sendUploads();

    expect((await readFailureLog()).at(-1)).toMatchObject({
      operation: 'Upload broken',
      message: 'TypeError: bug',
    });
  });

  it('has its upload listed as rejected after three attempts', async () => {
    enqueueUpload(brokenUpload, {});
    for (let attempt = 0; attempt < 3; attempt++) await sendUploads();

    expect(getUploads(brokenUpload)[0]?.rejection).toMatch('Something went wrong in the app');
  });
});

describe('upload owners', () => {
  it("does not send one user's upload under another's token", async () => {
    await signInTestUser(KAI);
    await enqueueOffline('from kai');

    await signInTestUser(NOA);

    expect(await deliverUploads()).toEqual([]);
  });

  it('sends an upload once its owner signs in again', async () => {
    await signInTestUser(KAI);
    await enqueueOffline('from kai');
    await signInTestUser(NOA);

    await signInTestUser(KAI);

    expect(await deliverUploads()).toEqual(['from kai']);
  });

  it('stops an upload of several requests when the account changes between them', async () => {
    const batchUpload = registerUploadKind({
      name: 'batch',
      async send(_payload, { signal }) {
        await postText('first', signal);
        await signInTestUser(NOA);
        await postText('second', signal);
      },
    });
    await signInTestUser(KAI);

    enqueueUpload(batchUpload, {});

    expect(await deliverUploads()).toEqual(['first']);
  });

  it('drops an unsent sign-out when the user signs in again', async () => {
    await signInTestUser();
    installFakeApi();
    await signOut();
    await sendUploads();
    const requests = installFakeApi({ 'POST /auth/signin': { token: 'new', user: KAI } });

    await signIn({ handle: 'kai', password: 'password' });
    await sendUploads();

    expect(requests.map(({ url }) => url)).toEqual(['/auth/signin']);
  });
});

describe('storage faults', () => {
  it.each(['store/uploads', 'store/uploads.backup'])('loses no upload when %s is corrupt', async (key) => {
    await enqueueOffline('note');

    await AsyncStorage.setItem(key, '{"version":1,"sta');
    await loadStores();

    expect(await deliverUploads()).toEqual(['note']);
  });

  it('does not acknowledge an offline submission while storage is full', async () => {
    installFakeApi();
    const restoreStorage = fillStorage();

    const submission = submitUpload(noteUpload, { text: 'note' }, {}).finally(restoreStorage);

    await expect(submission).rejects.toThrow('storage is full');
  });

  it('still sends a submission while storage is full', async () => {
    installServer();
    const restoreStorage = fillStorage();

    expect(await submitUpload(noteUpload, { text: 'note' }, {}).finally(restoreStorage)).toBe('sent');
  });
});
