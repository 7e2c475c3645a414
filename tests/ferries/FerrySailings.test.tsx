import { fireEvent, screen } from '@testing-library/react-native';
import type { Schemas } from '@/api/client';
import { FerrySailings } from '@/ferries/components/FerrySailings';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { renderWithServices } from '../support/render';

const SAILINGS_ROUTE = 'GET /ferries/366000001/sailings';

function createSailing(overrides: Partial<Schemas['Sailing']> = {}): Schemas['Sailing'] {
  return {
    origin: 'Seattle',
    destination: 'Bremerton',
    departureTime: '2027-01-16T09:30:00Z',
    arrivalTime: '2027-01-16T10:30:00Z',
    timeZone: 'America/Los_Angeles',
    ...overrides,
  };
}

function installSailings(response: Partial<Schemas['FerrySailings']>) {
  installFakeApi({
    [SAILINGS_ROUTE]: { agencyName: 'Sound Ferries', currentSailing: null, sailings: [], ...response },
  });
}

function renderSailings() {
  renderWithServices(<FerrySailings mmsi={366000001} />);
}

describe('FerrySailings', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-16T09:00:00Z') }));
  afterEach(() => jest.useRealTimers());

  it('shows a departure in the local time of its terminal', async () => {
    installSailings({ sailings: [createSailing()] });
    renderSailings();
    expect(await screen.findByText('1:30 AM')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-16T09:30:00Z', 'in 30 min'],
    ['2027-01-16T08:57:00Z', 'Due to leave'],
  ])('describes a departure at %s as "%s"', async (departureTime, expectedText) => {
    installSailings({ sailings: [createSailing({ departureTime })] });
    renderSailings();
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the arrival time of the crossing under way', async () => {
    installSailings({ currentSailing: createSailing() });
    renderSailings();
    expect(await screen.findByText('2:30 AM')).toBeOnTheScreen();
  });

  it('shows the empty state when the only sailing is an hour overdue', async () => {
    installSailings({ sailings: [createSailing({ departureTime: '2027-01-16T08:00:00Z' })] });
    renderSailings();
    expect(await screen.findByText(/No coming sailings/)).toBeOnTheScreen();
  });

  it('names the connection as the cause when offline', async () => {
    installFakeApi();
    renderSailings();
    expect(await screen.findByText('Sailings need a connection.')).toBeOnTheScreen();
  });

  it('loads the sailings on Retry after a failure', async () => {
    installFakeApi({ [SAILINGS_ROUTE]: new ErrorResponse(500) });
    renderSailings();
    const retryButton = await screen.findByText('Retry');
    installSailings({ sailings: [createSailing()] });
    fireEvent.press(retryButton);
    expect(await screen.findByText('To Bremerton')).toBeOnTheScreen();
  });
});
