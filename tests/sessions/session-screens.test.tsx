import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Switch } from 'react-native';
import { sendUploads } from '@/api/uploads/upload-sender';
import { LogScreen } from '@/sessions/components/LogScreen';
import { RiddenBy } from '@/sessions/components/RiddenBy';
import { SessionScreen } from '@/sessions/components/SessionScreen';
import { setUnits } from '@/units/useUnits';
import { signInTestUser } from '../support/account';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { renderScreens, renderWithServices } from '../support/render';
import {
  createFixes,
  createLogPage,
  createSession,
  createWake,
  recordFixes,
  recordSession,
  restartApp,
  SESSION_ID,
} from './support/factories';

const SESSION_PATH = `/sessions/${SESSION_ID}`;
const TICK_ROUTE = `POST /wakes/${createWake().id}/tick`;

function renderPath(path: string) {
  return renderScreens({ log: LogScreen, 'sessions/[id]': SessionScreen }, path);
}

async function renderSummary(routes: Parameters<typeof installFakeApi>[0] = {}, session = createSession()) {
  await signInTestUser();
  const requests = installFakeApi({ [`GET ${SESSION_PATH}`]: session, ...routes });
  const { services } = renderPath(SESSION_PATH);
  await screen.findByText('Sunday off West Point');
  return { requests, services };
}

async function tickWakeOffline() {
  await renderSummary();
  fireEvent.press(screen.getByRole('checkbox'));
  await screen.findByText(/uploads when you’re back online/);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-10T22:00:00Z') });
  installFakeApi();
});

describe('the summary', () => {
  it.each([
    'Jan 10 · 11:04 AM to 12:46 PM',
    '1:42 h',
    '12.4 nm',
    '9:20 min',
    '21.6 kn',
    '11:31 AM · 2.4 ft · 420 ft off',
  ])('shows "%s"', async (text) => {
    await renderSummary();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows VERIFIED once the server has verified a tick', async () => {
    await renderSummary({ [TICK_ROUTE]: createWake({ rodeIt: true, verified: true }) });

    fireEvent.press(screen.getByRole('checkbox'));

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });

  it('says why a tick is not verified', async () => {
    await renderSummary({}, createSession({ wakes: [createWake({ rodeIt: true, failure: 'bow-zone' })] }));

    expect(screen.getByText(/^Not verified: .* ahead of a bow/)).toBeOnTheScreen();
  });

  it.each([
    ['stand-off distance', /within 92\sm of a hull/],
    ['hidden radius', /500\sm around its start/],
  ])('states the %s in meters for a metric rider', async (_name, text) => {
    setUnits({ height: 'm' });

    await renderSummary(
      {},
      createSession({ wakes: [createWake({ rodeIt: true, failure: 'stand-off-zone' })] }),
    );

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('does not say that no wakes were met during a feed outage', async () => {
    const { startedAt, endedAt } = createSession();
    const completeness = {
      gaps: [],
      unheardIntervals: [{ startedAt, endedAt }],
      truncationReason: null,
      clockOffsetMs: 0,
    };

    await renderSummary({}, createSession({ wakes: [], completeness }));

    expect(screen.getByText('No ship data for 1 h 42 min')).toBeOnTheScreen();
    expect(screen.queryByText('No wakes met')).toBeNull();
  });

  it('shows a wake across the Canadian border in the zone of its session', async () => {
    // In January 2027 British Columbia is an hour ahead of Washington.
    const wake = createWake({ lat: 49.02, lon: -123.2 });

    await renderSummary({}, createSession({ lat: 48.97, lon: -123.07, wakes: [wake] }));

    expect(screen.getByText('Jan 10 · 11:04 AM to 12:46 PM')).toBeOnTheScreen();
    expect(screen.getByText(/^11:31\sAM ·/)).toBeOnTheScreen();
  });

  it('keeps an offline tick', async () => {
    await tickWakeOffline();

    expect(screen.getByRole('checkbox')).toBeChecked();
  });

  it('does not call an offline tick verified', async () => {
    await tickWakeOffline();

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Rode it: Northern Aurora');
  });

  it('stays public when the server cannot be told otherwise', async () => {
    const { requests } = await renderSummary({}, createSession({ public: true }));

    fireEvent(screen.UNSAFE_getByType(Switch), 'valueChange', false);

    await waitFor(() => expect(requests.map(({ method }) => method)).toContain('patch'));
    await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true));
  });

  it('shares the uploaded track as GPX', async () => {
    const points = [{ lat: 47.68, lon: -122.455, t: '2027-01-10T19:04:00Z', kn: 1 }];
    const { services } = await renderSummary({ [`GET ${SESSION_PATH}/batches/0`]: { points } });

    fireEvent.press(screen.getByText('Export GPX'));

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({
          name: 'Wakefront-2027-01-10-1104.gpx',
          content: expect.stringContaining('<trkpt lat="47.680000"'),
        }),
      ),
    );
  });

  it('leaves the log at once when it is deleted offline', async () => {
    await renderSummary({ 'GET /sessions': createLogPage() });

    fireEvent.press(screen.getByText('Delete session'));

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });

  it.each([
    ['says that wakes will follow', 'Wakes will follow'],
    ['shows the duration that the device measured', '1:00 min'],
  ])('of a session that has not uploaded %s', async (_name, text) => {
    await signInTestUser();
    const sessionId = await recordSession();
    await sendUploads();

    renderPath(`/sessions/${sessionId}`);

    expect(await screen.findByText(text)).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(100));
  });

  it('of a deleted session says that it is gone', async () => {
    await signInTestUser();
    installFakeApi({ [`GET ${SESSION_PATH}`]: new ErrorResponse(404) });

    renderPath(SESSION_PATH);

    expect(await screen.findByText('Session not available')).toBeOnTheScreen();
  });
});

describe('the log', () => {
  it('lists sessions with their wakes', async () => {
    await signInTestUser();
    installFakeApi({ 'GET /sessions': createLogPage() });

    renderPath('/log');

    expect(await screen.findByText('2 wakes · 1 verified')).toBeOnTheScreen();
  });

  it('shows public sessions to a signed-out rider', async () => {
    installFakeApi({ 'GET /public-sessions': createLogPage() });
    renderPath('/log');

    fireEvent.press(screen.getByText('Public'));

    expect(await screen.findByText('kai')).toBeOnTheScreen();
  });

  it('offers Retry when it cannot load', async () => {
    await signInTestUser();

    renderPath('/log');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('has no empty state while a recording is interrupted', async () => {
    await signInTestUser();
    installFakeApi({ 'GET /sessions': createLogPage(0) });
    recordFixes(createFixes(61));
    await restartApp();

    renderPath('/log');
    await waitFor(() => expect(screen.queryByLabelText('Loading sessions')).toBeNull());

    expect(screen.queryByText('No sessions yet')).toBeNull();
  });

  it('says how far the track of an interrupted recording is saved', async () => {
    await signInTestUser();
    recordFixes(createFixes(121));
    await restartApp();

    renderPath('/log');

    expect(await screen.findByText('The track is saved up to 11:06 AM.')).toBeOnTheScreen();
  });

  it('takes a session that was deleted offline out of the totals', async () => {
    const { sessions, totals } = createLogPage();
    await renderSummary({
      'GET /sessions': {
        sessions: [...sessions, { ...sessions[0], id: 'other', durationS: 600 }],
        nextCursor: null,
        totals: { ...totals, sessionCount: 2, durationS: 6720 },
      },
    });

    fireEvent.press(screen.getByText('Delete session'));

    expect(await screen.findByText('10:00 min')).toBeOnTheScreen();
  });

  it('finishes an interrupted recording', async () => {
    await signInTestUser();
    recordFixes(createFixes(61));
    await restartApp();
    renderPath('/log');

    fireEvent.press(await screen.findByRole('button', { name: 'Finish' }));

    expect(await screen.findByText('Wakes will follow')).toBeOnTheScreen();
  });
});

it('shows how many have ridden a ship’s wake', async () => {
  installFakeApi({ 'GET /vessels/7/riders': { riderCount: 3 } });

  renderWithServices(<RiddenBy mmsi={7} />);

  expect(await screen.findByText('RIDDEN BY 3')).toBeOnTheScreen();
});

it('shows no rider count while offline', async () => {
  renderWithServices(<RiddenBy mmsi={7} />);

  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.queryByText(/RIDDEN BY/)).toBeNull();
});
