import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { getUploads } from '@/api/uploads/upload-queue';
import { LogScreen } from '@/sessions/components/LogScreen';
import { PublicSessionScreen } from '@/sessions/components/PublicSessionScreen';
import { blockRider } from '@/sessions/hooks/useBlockedRiders';
import { reportUpload } from '@/sessions/session-uploads';
import { NOA, signInTestUser } from '../support/account';
import { installFakeApi } from '../support/fake-api';
import { renderScreens } from '../support/render';
import { createLogPage, createSession, restartApp, SESSION_ID } from './support/factories';

const SCREENS = { log: LogScreen, 'sessions/public/[id]': PublicSessionScreen };

async function renderPublicSession(handle = 'troll') {
  installFakeApi({ [`GET /public-sessions/${SESSION_ID}`]: createSession({ handle }) });
  renderScreens(SCREENS, `/sessions/public/${SESSION_ID}`);
  await screen.findByText('Sunday off West Point');
}

/** The first page has a session by troll, and the second one by maya. */
function renderPublicList() {
  const [session] = createLogPage().sessions;
  installFakeApi({
    'GET /public-sessions': ({ params }) =>
      params.cursor
        ? { sessions: [{ ...session, id: 'second', handle: 'maya' }], nextCursor: null }
        : { sessions: [{ ...session, handle: 'troll' }], nextCursor: 'next' },
  });
  renderScreens(SCREENS, '/log');
  fireEvent.press(screen.getByText('Public'));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T22:00:00Z') });
  installFakeApi();
  await signInTestUser();
});

it('queues a report that is made offline', async () => {
  await renderPublicSession();

  fireEvent.press(screen.getByText('Report session'));
  fireEvent.press(await screen.findByText('Fake or spam'));
  fireEvent.press(screen.getByText('Send report'));
  await waitForElementToBeRemoved(() => screen.queryByText('Fake or spam'));

  expect(getUploads(reportUpload)).toMatchObject([{ payload: { sessionId: SESSION_ID, reason: 'fake' } }]);
});

it('offers neither Report nor Block on the rider’s own session', async () => {
  await signInTestUser(NOA);

  await renderPublicSession(NOA.handle);

  expect(screen.queryByText(/^(Report|Block)/)).toBeNull();
});

describe('a block', () => {
  it('hides the open session', async () => {
    await renderPublicSession();

    fireEvent.press(screen.getByText('Block this rider'));

    expect(await screen.findByText('Rider blocked')).toBeOnTheScreen();
  });

  it('hides the rider from the list after a restart', async () => {
    blockRider('troll');
    await restartApp();

    renderPublicList();
    await screen.findByText('maya');

    expect(screen.queryByText('troll')).toBeNull();
  });

  it('is undone from the list', async () => {
    blockRider('troll');
    renderPublicList();
    await screen.findByText('maya');

    fireEvent.press(screen.getByText('Blocked riders'));
    fireEvent.press(await screen.findByText('Unblock'));

    expect(await screen.findByRole('button', { name: /troll/ })).toBeOnTheScreen();
  });

  it('does not apply to another account on the device', async () => {
    blockRider('troll');
    await signInTestUser(NOA);

    renderPublicList();

    expect(await screen.findByText('troll')).toBeOnTheScreen();
  });
});
