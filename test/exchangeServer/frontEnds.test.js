import {
  SECOND_FACTOR_CODE,
  TEST_LOGIN,
} from '../../dev/exchangeServer/testLogins';
import { createClient, createFixture } from './owaClient';

async function openSignInPage(signInMode) {
  const { server, client } = await createFixture();
  server.setSignInMode(signInMode);
  return { server, client, signInPage: await client.sendRequest('/owa/') };
}

function submitAdfsForm({ client, signInPage }) {
  return client.postForm(signInPage.url, {
    UserName: TEST_LOGIN.emailAddress,
    Password: TEST_LOGIN.password,
  });
}

async function readToken(response) {
  return (await response.text()).match(/name="wresult"\s+value="(.+?)"/)?.[1];
}

describe('federated sign-in', () => {
  it('opens one session for one AD FS token', async () => {
    const fixture = await openSignInPage('adfs');
    const wresult = await readToken(await submitAdfsForm(fixture));

    await fixture.client.postForm('/owa/', { wresult });
    await createClient(fixture.server).postForm('/owa/', { wresult });

    expect(fixture.server.sessionCount).toBe(1);
  });

  it.each([
    ['000000', undefined],
    [SECOND_FACTOR_CODE, expect.any(String)],
  ])(
    'answers the second-factor code %s with the token %p',
    async (otc, expectedToken) => {
      const fixture = await openSignInPage('adfs');
      fixture.server.setSignInInterruption('secondFactor');
      const codePage = await submitAdfsForm(fixture);

      const response = await fixture.client.postForm(codePage.url, { otc });

      expect(await readToken(response)).toEqual(expectedToken);
    },
  );

  it('does not accept the password at auth.owa', async () => {
    const { server, client } = await openSignInPage('adfs');

    await client.signIn();

    expect(server.signInAttempts).toMatchObject([{ isAccepted: false }]);
  });

  it('serves Entra on the federation origin without a form', async () => {
    const { server, signInPage } = await openSignInPage('entra');

    expect(new URL(signInPage.url).origin).toBe(server.federationOrigin);
    expect(await signInPage.text()).not.toContain('<form');
  });
});

describe('other front ends', () => {
  it('redirects a service call to the reverse proxy form', async () => {
    const { client } = await openSignInPage('proxy');

    const response = await client.callService();

    expect(await response.text()).toContain('id="auth_form"');
  });

  it('sends a Basic challenge', async () => {
    const { signInPage } = await openSignInPage('basic');

    expect(signInPage.status).toBe(401);
    expect(signInPage.headers.get('WWW-Authenticate')).toMatch(/^Basic /);
  });
});

describe('Office 365', () => {
  async function signInToOffice365() {
    const { server, client } = await createFixture();
    server.setOffice365(true);
    const destination = `${server.serverUrl}contoso.com`;
    return { server, client, inboxPage: await client.signIn({ destination }) };
  }

  it('ends at /mail/ with version 15.20 and no canary', async () => {
    const { server, client, inboxPage } = await signInToOffice365();

    expect(inboxPage.url).toBe(`${server.origin}/mail/`);
    expect(inboxPage.headers.get('X-OWA-Version')).toMatch(/^15\.20\./);
    expect(client.getCanary()).toBeUndefined();
  });

  it('answers a cookie-only service call with 401', async () => {
    const { client } = await signInToOffice365();

    const response = await client.callService();

    expect(response.status).toBe(401);
  });
});

describe('preview endpoints', () => {
  it.each([
    ['http://localhost:18090', 200],
    ['http://localhost:18099', 403],
    ['null', 403],
  ])(
    'answer the origin %s with %i during a fault',
    async (Origin, expectedStatus) => {
      const { server, client } = await createFixture({
        previewOrigin: 'http://localhost:18090',
      });
      server.setFault('timeout');

      const response = await client.sendRequest('/owa/preview/cookies', {
        headers: { Origin },
      });

      expect(response.status).toBe(expectedStatus);
    },
  );
});
