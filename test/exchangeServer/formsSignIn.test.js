import { TEST_LOGIN } from '../../dev/exchangeServer/testLogins';
import {
  createClient,
  createFixture,
  createSignedInFixture,
} from './owaClient';

const HOUR_MS = 60 * 60 * 1000;

const getQuery = response => new URL(response.url).searchParams;

function signInRepeatedly(server, count, fields) {
  return Promise.all(
    Array.from({ length: count }, () => createClient(server).signIn(fields)),
  );
}

describe('forms sign-in', () => {
  it('redirects a visitor to a page that has a script and no form', async () => {
    const { server, client } = await createFixture();

    const response = await client.sendRequest('/owa/?layout=tnarrow');

    expect(getQuery(response).get('url')).toBe(
      `${server.serverUrl}?layout=tnarrow`,
    );
    expect(await response.text()).not.toContain('<form');
  });

  it('shows the version only in resource URLs before sign-in', async () => {
    const { server, client } = await createFixture();
    server.setVersion('15.2.1544.4');

    const response = await client.sendRequest('/owa/');

    expect(response.headers.has('X-OWA-Version')).toBe(false);
    expect(await response.text()).toContain('/owa/auth/15.2.1544/themes/');
  });

  it('sets five HttpOnly session cookies and no canary on the POST', async () => {
    const { client } = await createFixture();

    const response = await client.signIn({}, { redirect: 'manual' });

    expect(response.headers.getSetCookie()).toEqual(
      Array(5).fill(expect.stringMatching(/^cadata\w*=.*HttpOnly/)),
    );
  });

  it.each(['contoso\\ADAVIS', 'ADavis@contoso.com'])(
    'gives %s a canary at the destination',
    async username => {
      const { server, client } = await createFixture();

      const response = await client.signIn({ username });

      expect(response.url).toBe(server.serverUrl);
      expect(client.getCanary()).toMatch(/^[\w-]{75}\.$/);
    },
  );

  it('redirects /OWA permanently and keeps the query', async () => {
    const { client } = await createSignedInFixture();

    const response = await client.sendRequest('/OWA?itemid=a%2Bb', {
      redirect: 'manual',
    });

    expect(response.status).toBe(301);
    expect(response.headers.get('Location')).toBe('/owa/?itemid=a%2Bb');
  });

  it('answers a wrong password with reason=2', async () => {
    const { server, client } = await createFixture();

    const response = await client.signIn({ password: 'pä€ &+' });

    expect(getQuery(response).get('reason')).toBe('2');
    expect(server.signInAttempts).toEqual([
      { username: TEST_LOGIN.username, password: 'pä€ &+', isAccepted: false },
    ]);
  });

  it.each([
    [4, 1],
    [5, 0],
  ])(
    'after %i failures, opens %i sessions for the right password',
    async (failureCount, expectedSessionCount) => {
      const { server, client } = await createFixture();
      await signInRepeatedly(server, failureCount, { password: 'wrong' });

      await client.signIn();

      expect(server.sessionCount).toBe(expectedSessionCount);
    },
  );

  it('refuses the 17th session', async () => {
    const { server, client } = await createFixture();
    await signInRepeatedly(server, 16);

    const response = await client.signIn();

    expect(getQuery(response).get('inex')).toBe(
      'Microsoft.Mapi.MapiExceptionSessionLimit',
    );
    expect(server.hasReachedSessionLimit).toBe(true);
  });

  it.each([
    ['secondFactor', '/owa/auth/verify.aspx'],
    ['expiredPassword', '/owa/auth/expiredpassword.aspx'],
    ['languageSelection', '/owa/languageselection.aspx'],
  ])('stops for %s without a canary', async (interruption, expectedPath) => {
    const { server, client } = await createFixture();
    server.setSignInInterruption(interruption);

    const response = await client.signIn();

    expect(new URL(response.url).pathname).toBe(expectedPath);
    expect(client.getCanary()).toBeUndefined();
  });
});

describe('session', () => {
  it.each([
    ['expiry', ({ server }) => server.expireSessions()],
    ['a password change', ({ server }) => server.changePassword('new')],
    ['6 idle hours', ({ server }) => server.setClockOffset(6 * HOUR_MS)],
    ['sign-out', ({ client }) => client.sendRequest('/owa/logoff.owa')],
  ])('answers 440 after %s', async (_, endSession) => {
    const fixture = await createSignedInFixture();
    await endSession(fixture);

    const response = await fixture.client.callService();

    expect(response.status).toBe(440);
    expect(fixture.server.sessionCount).toBe(0);
  });

  it('measures idle time from the last call', async () => {
    const { server, client } = await createSignedInFixture();
    server.setClockOffset(5 * HOUR_MS);
    await client.callService();
    server.setClockOffset(10 * HOUR_MS);

    const response = await client.callService();

    expect(response.status).toBe(200);
  });
});

describe('canary', () => {
  it('rotates, and the previous value stays valid', async () => {
    const { client } = await createSignedInFixture();
    const canary = client.getCanary();
    await client.callService();

    const response = await client.callService({ canary });

    expect(client.getCanary()).not.toBe(canary);
    expect(response.status).toBe(200);
  });

  it('redirects a call without one to errorFE.aspx', async () => {
    const { client } = await createSignedInFixture();

    const response = await client.callService({ canary: '' });

    expect(response.url).toContain('/owa/auth/errorFE.aspx?httpCode=500');
  });

  it('answers a stale one with 449 and a value that works', async () => {
    const { server, client } = await createSignedInFixture();
    server.invalidateCanary();

    const staleResponse = await client.callService();
    const retryResponse = await client.callService();

    expect([staleResponse.status, retryResponse.status]).toEqual([449, 200]);
  });

  it('is not needed for sessiondata.ashx', async () => {
    const { client } = await createSignedInFixture();

    const response = await client.postForm('/owa/sessiondata.ashx');

    expect(Object.keys(await response.json())).toEqual([
      'owaUserConfig',
      'findFolders',
      'findMailFolderItem',
    ]);
  });
});
