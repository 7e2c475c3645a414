import { fireEventAsync } from '@testing-library/react-native';
import { fireEvent, screen } from 'expo-router/testing-library';
import { FeedbackScreen } from '@/feedback/components/FeedbackScreen';
import { getFeedbackDraft } from '@/feedback/feedback-draft';
import { KAI, NOA, signInTestUser } from '../support/account';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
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
  ])('rejects %s', async (_name, text, message) => {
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

  async function typeDraft(text: string, url = '/feedback') {
    renderScreens(ROUTES, url);
    await fireEventAsync.changeText(screen.getByLabelText('Message'), text);
    screen.unmount();
  }

  it('keeps the topic and location of a reopened coverage request', async () => {
    await typeDraft('Waikiki', '/feedback?lat=21.274&lon=-157.828');

    expect(getFeedbackDraft()).toEqual({
      topic: 'coverage',
      text: 'Waikiki',
      location: { lat: 21.274, lon: -157.828 },
    });
  });

  it("does not show one user's draft to another", async () => {
    await signInTestUser(KAI);
    await typeDraft('My secret spot');
    await signInTestUser(NOA);

    renderScreens(ROUTES, '/feedback');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('has no draft left while a message is being sent', async () => {
    let draftText: string | undefined;
    installFakeApi({ 'POST /feedback': () => ({ text: (draftText = getFeedbackDraft().text) }) });
    await signInTestUser();

    sendText('Hello');
    await screen.findByText('Thanks, we got it');

    expect(draftText).toBe('');
  });

  it('keeps the draft of a message that the server rejects', async () => {
    installFakeApi({ 'POST /feedback': new ErrorResponse(400, { message: 'Too long' }) });
    await signInTestUser();

    sendText('Hello');
    await screen.findByText('Too long');

    expect(getFeedbackDraft().text).toBe('Hello');
  });

  it('gives guidance when location is denied', async () => {
    const location = { ...createTestServices().location, requestPermission: async () => 'denied' as const };
    renderScreens(ROUTES, '/feedback', { location });

    fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));

    expect(await screen.findByText(/^Location is off/)).toBeOnTheScreen();
  });
});
