import { fireEventAsync } from '@testing-library/react-native';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccountCard } from '@/account/components/AccountCard';
import { AccountScreen } from '@/account/components/AccountScreen';
import { ChangePasswordScreen } from '@/account/components/ChangePasswordScreen';
import { SignUpScreen } from '@/account/components/SignUpScreen';
import { getUserId, loadAuthState } from '@/api/auth-state';
import { KAI, signInTestUser } from '../support/account';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { renderScreens } from '../support/render';
import { createTestServices } from '../support/services';

const ROUTES = {
  settings: AccountCard,
  'sign-up': SignUpScreen,
  account: AccountScreen,
  password: ChangePasswordScreen,
};

async function submitSignUp(response: object, { handle = 'kai', password = 'ride-the-wake' } = {}) {
  installFakeApi({ 'POST /installations': { token: 'installation-token' }, 'POST /auth/signup': response });
  renderScreens(ROUTES, '/sign-up');
  await fireEventAsync.changeText(screen.getByLabelText('Handle'), handle);
  await fireEventAsync.changeText(screen.getByLabelText('Password'), password);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Create account' }));
}

describe('sign-up', () => {
  it('leads to the new account', async () => {
    await submitSignUp({ token: 'kai-token', user: KAI });

    expect(await screen.findByRole('button', { name: 'Account kai' })).toBeOnTheScreen();
  });

  it.each([
    [{ handle: 'ab' }, 'Use 3 to 20 characters'],
    [{ handle: 'two words' }, 'Use only letters, digits, dots, dashes and underscores'],
    [{ password: 'short' }, 'Use at least 8 characters'],
  ])('rejects %j', async (values, message) => {
    await submitSignUp({}, values);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it.each([
    ['That handle is taken', new ErrorResponse(409, { fieldErrors: { handle: 'That handle is taken' } })],
    ['Too many attempts', new ErrorResponse(429, { message: 'Too many attempts' })],
  ])('shows "%s" from the server', async (message, response) => {
    await submitSignUp(response);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('says that there is no password reset', () => {
    renderScreens(ROUTES, '/sign-up');

    expect(screen.getByText(/no password reset/)).toBeOnTheScreen();
  });
});

describe('the account screen', () => {
  async function pressOffline(name: string) {
    await signInTestUser();
    installFakeApi();
    renderScreens(ROUTES, '/account');
    fireEvent.press(screen.getByRole('button', { name }));
  }

  it('signs out while offline', async () => {
    await pressOffline('Sign out');

    await waitFor(() => expect(getUserId()).toBeNull());
  });

  it('says that a deletion with no response is not confirmed', async () => {
    await pressOffline('Delete account');

    expect(await screen.findByText(/^Deletion not confirmed/)).toBeOnTheScreen();
  });
});

describe('changing the password', () => {
  async function submitChange(response: object, newPassword = 'a new password') {
    await signInTestUser();
    installFakeApi({ 'PUT /account/password': response });
    renderScreens(ROUTES, '/password');
    await fireEventAsync.changeText(screen.getByLabelText('Current password'), 'ride-the-wake');
    await fireEventAsync.changeText(screen.getByLabelText('New password'), newPassword);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Change password' }));
  }

  it('leaves the screen, still signed in', async () => {
    await submitChange({});

    expect(await screen.findByRole('button', { name: 'Account kai' })).toBeOnTheScreen();
  });

  it('shows a wrong current password beside its field', async () => {
    await submitChange(new ErrorResponse(403, { fieldErrors: { currentPassword: 'Wrong password' } }));

    expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
  });

  it('rejects the current password as the new one', async () => {
    await submitChange({}, 'ride-the-wake');

    expect(await screen.findByText('Choose a different password')).toBeOnTheScreen();
  });
});

describe('a phone restored from a backup, which has no token', () => {
  it("says that it is signed out of its spots' account", async () => {
    await signInTestUser();
    await loadAuthState(createTestServices().tokenStorage);

    renderScreens(ROUTES, '/settings');

    expect(await screen.findByText('You’re signed out')).toBeOnTheScreen();
  });
});
