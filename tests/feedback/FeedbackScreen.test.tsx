import { fireEvent, screen } from 'expo-router/testing-library';
import { FeedbackScreen } from '@/feedback/components/FeedbackScreen';
import { signInTestUser } from '../support/account';
import { installFakeApi } from '../support/fake-api';
import { renderScreens } from '../support/render';
import { createTestServices } from '../support/services';

const ROUTES = { feedback: FeedbackScreen };

function sendText(text: string, url = '/feedback') {
  renderScreens(ROUTES, url);
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

describe('FeedbackScreen', () => {
  it.each([
    ['/feedback?lat=21.274&lon=-157.828', { topic: 'coverage', lat: 21.274, lon: -157.828 }],
    ['/feedback?lat=north&lon=', { topic: 'general' }],
    ['/feedback', { topic: 'general' }],
  ])('sends a message from %s as %j', async (url, expected) => {
    await signInTestUser();
    const requests = installFakeApi({ 'POST /feedback': {} });

    sendText('Hello', url);
    await screen.findByText('Thanks, we got it');

    expect(JSON.parse(requests[0]?.data)).toEqual({ ...expected, id: expect.any(String), text: 'Hello' });
  });

  it.each([
    ['blank text', ' ', 'Write a few words first'],
    ['1,001 characters', 'x'.repeat(1001), 'Use 1,000 characters or fewer'],
  ])('refuses %s', async (_name, text, message) => {
    sendText(text);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('saves a message while offline', async () => {
    installFakeApi();

    sendText('Hello');

    expect(await screen.findByText('Saved to send later')).toBeOnTheScreen();
  });

  it('keeps a draft after the screen closes', async () => {
    renderScreens(ROUTES, '/feedback');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');
    await screen.findByText('14 of 1,000 characters');
    screen.unmount();

    renderScreens(ROUTES, '/feedback');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('gives guidance when location is denied', async () => {
    const location = { ...createTestServices().location, requestPermission: async () => 'denied' as const };
    renderScreens(ROUTES, '/feedback', { location });

    fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));

    expect(await screen.findByText(/^Location is off/)).toBeOnTheScreen();
  });
});
