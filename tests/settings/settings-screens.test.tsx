import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { enqueueUpload } from '@/api/uploads/upload-queue';
import { sendUploads } from '@/api/uploads/upload-sender';
import { feedbackUpload } from '@/feedback/hooks/useFeedback';
import { CreditsScreen } from '@/settings/components/CreditsScreen';
import { FailureLogScreen } from '@/settings/components/FailureLogScreen';
import { SettingsScreen } from '@/settings/components/SettingsScreen';
import { UnitsScreen } from '@/settings/components/UnitsScreen';
import { UploadsScreen } from '@/settings/components/UploadsScreen';
import { logFailure } from '@/storage/failure-log';
import { signInTestUser } from '../support/account';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { renderScreens } from '../support/render';

const ROUTES = { settings: SettingsScreen, units: UnitsScreen, uploads: UploadsScreen };

async function enqueueFeedback(response: ErrorResponse) {
  await signInTestUser();
  installFakeApi({ 'POST /feedback': response });
  enqueueUpload(feedbackUpload, { topic: 'general', text: 'Hello' }, { label: 'Feedback' });
  await sendUploads();
}

describe('Settings', () => {
  it.each([
    [503, '1 waiting'],
    [422, '1 refused'],
  ])('shows an upload that got a %i as "%s"', async (status, expected) => {
    await enqueueFeedback(new ErrorResponse(status));

    renderScreens(ROUTES, '/settings');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('discards a rejected upload', async () => {
    await enqueueFeedback(new ErrorResponse(422));
    renderScreens(ROUTES, '/uploads');

    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
  });

  it('shares the failure log', async () => {
    logFailure('Upload rating', 'Rejected with status 422');
    const { services } = renderScreens({ index: FailureLogScreen });

    fireEvent.press(await screen.findByRole('button', { name: 'Share log' }));

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ content: expect.stringContaining('Upload rating') }),
      ),
    );
  });

  it('changes a unit', async () => {
    renderScreens(ROUTES, '/units');

    fireEvent.press(screen.getByRole('radio', { name: 'Meters' }));

    expect(await screen.findByRole('radio', { name: 'Meters', checked: true })).toBeOnTheScreen();
  });
});

describe('Data credits', () => {
  it("shows the operator's credit for the ship feed", async () => {
    installFakeApi({ 'GET /vessels/feed': { credit: 'Sound Receivers Club, CC BY 4.0' } });

    renderScreens({ credits: CreditsScreen }, '/credits');

    expect(await screen.findByText('Sound Receivers Club, CC BY 4.0')).toBeOnTheScreen();
  });

  it('shows the other credits while the server is unavailable', async () => {
    installFakeApi({ 'GET /vessels/feed': new ErrorResponse(503) });

    renderScreens({ credits: CreditsScreen }, '/credits');

    expect(await screen.findByText('Past routes')).toBeOnTheScreen();
  });
});
