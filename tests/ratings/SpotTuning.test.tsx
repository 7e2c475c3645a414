import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { clearAuthSession } from '@/api/auth-state';
import { sendUploads } from '@/api/uploads/upload-sender';
import { SpotTuning } from '@/ratings/components/SpotTuning';
import { findSpot, updateSpot, useSpot } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { signInTestUser } from '../support/account';
import { installFakeApi } from '../support/fake-api';
import { renderWithServices } from '../support/render';
import { createTestServices } from '../support/services';
import { addTestSpot } from '../support/spots';

const FILTERS = { direction: 'south', includeFerries: true, minTideFt: null, maxTideFt: 5 };

function TuningOfSpot({ spotId }: { spotId: string }) {
  return <SpotTuning spot={useSpot(spotId)!} />;
}

async function renderTuning(tuning: Partial<Spot> = {}, { hasPattern = false, isConfirmed = true } = {}) {
  await signInTestUser();
  const spotId = addTestSpot().id;
  updateSpot(spotId, tuning);
  const pattern = { spotId, filters: FILTERS, matchingScore: 7.4, otherScore: 3.1, ratingCount: 12 };
  const requests = installFakeApi({
    'PUT /spots': ({ data }) => ({ spots: JSON.parse(data).spots, overflowIds: [] }),
    'GET /ratings': { ratings: [{ spotId, predictionId: 'rated' }] },
    'GET /ratings/patterns': { patterns: hasPattern ? [pattern] : [] },
    'POST /ratings/resets': { correction: 1, arrivalOffsetMinutes: 0 },
  });
  const dialogs = { ...createTestServices().dialogs, requestConfirmation: async () => isConfirmed };
  renderWithServices(<TuningOfSpot spotId={spotId} />, { dialogs });
  await waitFor(() => expect(requests.map(({ url }) => url)).toContain('/ratings/patterns'));
  await act(sendUploads);
  const getResets = () =>
    requests.filter(({ url }) => url === '/ratings/resets').map(({ data }) => JSON.parse(data));
  return { spotId, getResets };
}

async function pressButton(name: string) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
  await act(sendUploads);
}

describe('SpotTuning', () => {
  it('shows nothing for an untuned spot', async () => {
    await renderTuning();
    expect(screen.queryByText('From your ratings')).toBeNull();
  });

  it.each([
    [{ correction: 0.85 }, '15% smaller than standard'],
    [{ arrivalOffsetMinutes: 4 }, '4 min later than standard'],
  ])('shows %j as "%s"', async (tuning, text) => {
    await renderTuning(tuning);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    ['Reset heights', 'correction'],
    ['Reset times', 'arrivalOffsetMinutes'],
  ])('"%s" resets %s in the account', async (label, field) => {
    const { spotId, getResets } = await renderTuning({ correction: 1.2, arrivalOffsetMinutes: 4 });
    await pressButton(label);
    expect(getResets()).toMatchObject([{ spotId, field }]);
  });

  it('resets nothing without confirmation', async () => {
    const { spotId } = await renderTuning({ correction: 1.2 }, { isConfirmed: false });
    await pressButton('Reset heights');
    expect(findSpot(spotId)?.correction).toBe(1.2);
  });

  it('resets on the device while signed out', async () => {
    const { spotId } = await renderTuning({ correction: 1.2 });
    await act(() => clearAuthSession({ isRevoked: false }));
    await pressButton('Reset heights');
    expect(findSpot(spotId)?.correction).toBe(1);
  });

  it('says what works here', async () => {
    await renderTuning({}, { hasPattern: true });
    expect(
      await screen.findByText(
        'Southbound ships with the tide under 5.0 ft: you rated those 7.4, and the rest 3.1.',
      ),
    ).toBeOnTheScreen();
  });

  it("uses the pattern as filters, and keeps the spot's other filters", async () => {
    const { spotId } = await renderTuning({}, { hasPattern: true });
    act(() => updateSpot(spotId, { filters: { daylightOnly: true } }));
    await pressButton('Use as filters');
    expect(findSpot(spotId)?.filters).toMatchObject({ ...FILTERS, daylightOnly: true });
  });
});
