import { describe, expect, it } from 'vitest';
import { INSTALLATION_RETENTION_MS } from '../src/accounts/accounts-cleanup.js';
import { Installation } from '../src/accounts/installation.entity.js';
import { User } from '../src/accounts/user.entity.js';
import { DAY_MS } from '../src/common/units.js';
import { createInstallation, PASSWORD, signIn, signUp } from './support/accounts.js';
import { startTestServer } from './support/test-server.js';

describe('sign-up', () => {
  it('returns a token for the new account', async () => {
    const server = await startTestServer();
    const { headers, userId } = await signUp(server, { handle: 'Kai' });

    await server.http.get('/account').set(headers).expect(200, { id: userId, handle: 'Kai' });
  });

  it('rejects a handle that differs only in case', async () => {
    const server = await startTestServer();
    await signUp(server, { handle: 'Kai' });

    const { body } = await server.http
      .post('/auth/signup')
      .send({ handle: 'kAI', password: PASSWORD })
      .expect(409);

    expect(body.fieldErrors).toEqual({ handle: 'That handle is taken' });
  });

  it.each([
    ['handle', { handle: 'ab' }],
    ['handle', { handle: 'x'.repeat(21) }],
    ['handle', { handle: 'two words' }],
    ['password', { password: 'short' }],
    ['password', { password: 'x'.repeat(129) }],
  ])('names the invalid %s in %j', async (field, overrides) => {
    const { http } = await startTestServer();

    const { body } = await http
      .post('/auth/signup')
      .send({ handle: 'kai', password: PASSWORD, ...overrides });

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  describe('repeated after a lost response', () => {
    async function repeatSignUp(password: string, isSignedOut = false) {
      const server = await startTestServer();
      const installation = await createInstallation(server);
      const { handle, userId } = await signUp(server, { installation });
      if (isSignedOut) await server.http.post('/auth/signout').set(installation.headers);
      const { body } = await server.http
        .post('/auth/signup')
        .set(installation.headers)
        .send({ handle, password });
      return { userId, body };
    }

    it('signs in to the account that it created', async () => {
      const { userId, body } = await repeatSignUp(PASSWORD);

      expect(body.user.id).toBe(userId);
    });

    it('says that the account exists when the password differs', async () => {
      const { body } = await repeatSignUp('another password');

      expect(body.fieldErrors.password).toMatch('You already created this account');
    });

    it('tests no password once the installation has signed out', async () => {
      const { body } = await repeatSignUp(PASSWORD, true);

      expect(body.fieldErrors).toEqual({ handle: 'That handle is taken' });
    });
  });

  it('stores the password as an Argon2id hash', async () => {
    const server = await startTestServer();
    const { userId } = await signUp(server);

    const user = await server.dataSource.manager.findOneByOrFail(User, { id: userId });

    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('stores no token in plaintext', async () => {
    const server = await startTestServer();
    const installation = await createInstallation(server);
    const user = await signUp(server, { installation });

    const storedText = JSON.stringify(await server.dataSource.manager.find(Installation));

    expect([installation.token, user.token].filter((token) => storedText.includes(token))).toEqual([]);
  });
});

describe('sign-in', () => {
  it('ignores the case of the handle', async () => {
    const server = await startTestServer();
    const { userId } = await signUp(server, { handle: 'Kai' });

    expect((await signIn(server, { handle: ' KAI ' })).userId).toBe(userId);
  });

  it('responds to an unknown handle and a wrong password identically', async () => {
    const server = await startTestServer();
    await signUp(server, { handle: 'kai' });

    const wrongPassword = await server.http
      .post('/auth/signin')
      .send({ handle: 'kai', password: 'wrong' })
      .expect(401);

    await server.http
      .post('/auth/signin')
      .send({ handle: 'nobody', password: 'wrong' })
      .expect(401, wrongPassword.body);
  });

  it("attaches the caller's installation to the user", async () => {
    const server = await startTestServer();
    const { handle } = await signUp(server);
    const installation = await createInstallation(server);

    expect((await signIn(server, { handle, installation })).installationId).toBe(installation.installationId);
  });

  it('gives the anonymous token no access to the account', async () => {
    const server = await startTestServer();
    const installation = await createInstallation(server);
    await signUp(server, { installation });

    await server.http
      .get('/account')
      .set(installation.headers)
      .expect(401, { message: 'Sign in to do this' });
  });
});

describe('sign-out', () => {
  it.each(['session', 'anonymous'])(
    'revokes the session when called with the %s token',
    async (tokenKind) => {
      const server = await startTestServer();
      const installation = await createInstallation(server);
      const user = await signUp(server, { installation });

      await server.http.post('/auth/signout').set((tokenKind === 'session' ? user : installation).headers);

      await server.http.get('/account').set(user.headers).expect(401);
    },
  );

  it('leaves another device signed in', async () => {
    const server = await startTestServer();
    const phone = await signUp(server);
    const tablet = await signIn(server, { handle: phone.handle });

    await server.http.post('/auth/signout').set(phone.headers).expect(204);

    await server.http.get('/account').set(tablet.headers).expect(200);
  });
});

describe('changing the password', () => {
  const NEW_PASSWORD = 'a new password';

  async function changePassword(overrides = {}) {
    const server = await startTestServer();
    const phone = await signUp(server);
    const tablet = await signIn(server, { handle: phone.handle });
    const sendChange = () =>
      server.http
        .put('/account/password')
        .set(phone.headers)
        .send({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD, ...overrides });
    return { server, phone, tablet, sendChange, response: await sendChange() };
  }

  it.each([
    [NEW_PASSWORD, 200],
    [PASSWORD, 401],
  ])('gives a sign-in with "%s" status %i', async (password, status) => {
    const { server, phone } = await changePassword();

    await server.http.post('/auth/signin').send({ handle: phone.handle, password }).expect(status);
  });

  it('signs out the other devices', async () => {
    const { server, tablet } = await changePassword();

    await server.http.get('/account').set(tablet.headers).expect(401);
  });

  it('keeps this device signed in', async () => {
    const { server, phone } = await changePassword();

    await server.http.get('/account').set(phone.headers).expect(200);
  });

  it('succeeds again when it is repeated after a lost response', async () => {
    await (await changePassword()).sendChange().expect(204);
  });

  it.each([
    [{ currentPassword: 'wrong' }, 403, { currentPassword: 'Wrong password' }],
    [{ newPassword: 'short' }, 400, { newPassword: 'Use at least 8 characters' }],
  ])('rejects %j', async (overrides, status, fieldErrors) => {
    expect((await changePassword(overrides)).response).toMatchObject({ status, body: { fieldErrors } });
  });
});

describe('account status', () => {
  it('does not report a signed-out account as deleted', async () => {
    const server = await startTestServer();
    const { userId, headers } = await signUp(server);
    await server.http.post('/auth/signout').set(headers);

    await server.http.get(`/accounts/${userId}/status`).expect(200, { isDeleted: false });
  });
});

describe('account deletion', () => {
  async function startWithDeletedAccount() {
    const server = await startTestServer();
    const phone = await signUp(server);
    const tablet = await signIn(server, { handle: phone.handle });
    await server.http.delete('/account').set(phone.headers).expect(204);
    return { server, tablet };
  }

  it('makes sign-in fail', async () => {
    const { server, tablet } = await startWithDeletedAccount();

    await server.http.post('/auth/signin').send({ handle: tablet.handle, password: PASSWORD }).expect(401);
  });

  it('revokes the tokens of every device', async () => {
    const { server, tablet } = await startWithDeletedAccount();

    await server.http.get('/spots').set(tablet.headers).expect(401);
  });

  it('is reported in the status of the account', async () => {
    const { server, tablet } = await startWithDeletedAccount();

    await server.http.get(`/accounts/${tablet.userId}/status`).expect(200, { isDeleted: true });
  });

  it('frees the handle for a new account', async () => {
    const { server, tablet } = await startWithDeletedAccount();

    expect((await signUp(server, { handle: tablet.handle })).userId).not.toBe(tablet.userId);
  });
});

describe('installation retention', () => {
  it('deletes only the installations that were unused for the retention period', async () => {
    const server = await startTestServer();
    await createInstallation(server);
    const active = await signUp(server);
    server.clock.timeMs += 2 * DAY_MS;
    await server.http.get('/account').set(active.headers);

    await server.advanceClock(INSTALLATION_RETENTION_MS - DAY_MS);

    expect(await server.dataSource.manager.find(Installation)).toMatchObject([{ id: active.installationId }]);
  });
});
