import { fireEventAsync, screen } from '@testing-library/react-native';
import { SpotFiltersEditor } from '@/alerts/components/SpotFiltersEditor';
import { spotsState, updateSpot } from '@/spots/hooks/useSpots';
import { createTides } from '../support/conditions';
import { installFakeApi } from '../support/fake-api';
import { renderWithServices } from '../support/render';
import { addTestSpot } from '../support/spots';

/** The spot has a stored limit of 4 ft, whose zero is 1.3 ft above chart datum. */
function renderCanadianFilters() {
  installFakeApi({
    'GET /tides': createTides({ station: { ...createTides().station!, filterDatumFt: 1.3 } }),
  });
  const spot = addTestSpot();
  const filters = { ...spot.filters, maxTideFt: 4 };
  updateSpot(spot.id, { filters });
  renderWithServices(<SpotFiltersEditor spot={{ ...spot, filters }} />);
}

describe('a tide limit in Canada', () => {
  it('is shown above chart datum', async () => {
    renderCanadianFilters();
    expect(await screen.findByText('5.3 ft')).toBeOnTheScreen();
  });

  it('is stored above the zero of tide filters', async () => {
    renderCanadianFilters();
    await screen.findByText('5.3 ft');
    await fireEventAsync.press(screen.getByRole('button', { name: 'Lower the highest tide' }));
    expect(spotsState.spots[0]?.filters.maxTideFt).toBe(3.7);
  });
});
