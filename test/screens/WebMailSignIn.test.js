import { act, screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../dev/exchangeServer/testLogins';
import { recordRequests, repeatAction } from '../support/fixture';
import { buildFormReport, buildPageReport } from '../support/records';
import {
  createSignedInPhone,
  pressButton,
  renderApp,
} from './support/renderApp';

const { password } = TEST_LOGIN;

describe.each(['android', 'ios'])('on %s', platform => {
  async function launchApp() {
    const phone = await createSignedInPhone({ platform });
    await renderApp(phone.services);
    return phone;
  }

  it('requests the phone layout with the saved session, before any other request', async () => {
    const { relaunch, webView, server, cookieJar } = await createSignedInPhone({
      platform,
    });
    const requests = recordRequests(server);

    await renderApp(relaunch());

    expect((await webView.findView()).props.newSource.uri).toBe(
      `${server.serverUrl}?layout=tnarrow#path=/mail/inbox`,
    );
    expect(await cookieJar.getCookies(server.serverUrl)).toContainEqual(
      expect.objectContaining({ name: 'cadata' }),
    );
    expect(requests).toEqual([]);
  });

  it('loads nothing during a background launch', async () => {
    const { services, webView, appState } = await createSignedInPhone({
      platform,
    });
    appState.setActive(false);

    await renderApp(services);

    expect(await screen.findByText('Signing in')).toBeOnTheScreen();
    expect(webView.queryView()).toBeUndefined();
  });

  it('keeps the sign-in form covered while it fills it', async () => {
    const { webView, loadSignInPage } = await launchApp();

    await loadSignInPage();

    expect(webView.countScriptsWith(password)).toBe(1);
    expect(screen.getByText(/^Signing in at/)).toBeOnTheScreen();
  });

  it('covers the page as soon as an expired session redirects', async () => {
    const { webView, signInUrl, loadInbox } = await launchApp();
    await loadInbox();
    expect(screen.queryByText(/^Signing in/)).toBeNull();

    await webView.startLoad(signInUrl);

    expect(screen.getByText(/^Signing in at/)).toBeOnTheScreen();
  });

  it('signs in again when a later session expires', async () => {
    const { webView, loadSignInPage, loadInbox } = await launchApp();
    await loadSignInPage();
    await loadInbox();

    await loadSignInPage();

    expect(webView.countScriptsWith(password)).toBe(2);
  });

  it("takes over a check's new session instead of signing in", async () => {
    const { webView, server, services, loadSignInPage } = await launchApp();
    const firstView = await webView.findView();
    server.expireSessions();
    await act(() => services.runBackgroundCheck());

    await loadSignInPage();

    expect(webView.countScriptsWith(password)).toBe(0);
    expect((await webView.findView()) === firstView).toBe(false);
  });

  it('stops when the password form comes back', async () => {
    const { webView, loadSignInPage } = await launchApp();
    await loadSignInPage();

    await loadSignInPage();

    expect(webView.countScriptsWith(password)).toBe(1);
    expect(screen.getByText('Sign in again')).toBeOnTheScreen();
  });

  it('ignores a sign-in report from a frame of another origin', async () => {
    const { webView, signInUrl, loadInbox } = await launchApp();
    await loadInbox();

    await webView.postReport(
      buildFormReport(signInUrl),
      'https://other.example/frame',
    );

    expect(webView.countScriptsWith(password)).toBe(0);
  });

  it('shows the form of an unconfirmed host, with its name, and fills nothing', async () => {
    const { webView } = await launchApp();

    await webView.loadPage(buildFormReport('https://other.example/login'));

    expect(webView.countScriptsWith('adavis')).toBe(0);
    expect(screen.getByText('other.example')).toBeOnTheScreen();
  });

  it('suspends checks while the page after the password needs the user', async () => {
    const { webView, server, services, loadSignInPage } = await launchApp();
    await loadSignInPage();

    await webView.loadPage(
      buildPageReport(`${server.serverUrl}auth/expiredpassword.aspx`, {
        hasInputs: true,
      }),
    );

    expect(services.stores.account.getAccount().suspendReason).toBe(
      'userActionNeeded',
    );
  });

  describe('after three attempts with an unknown result', () => {
    async function exhaustAttempts() {
      const phone = await launchApp();
      await repeatAction(3, async () => {
        await phone.loadSignInPage();
        await phone.webView.failLoad(phone.server.serverUrl, 'hostNotFound');
        await pressButton('Retry');
      });
      await phone.loadSignInPage();
      return phone;
    }

    it('sends the password no more', async () => {
      const { webView } = await exhaustAttempts();

      expect(webView.countScriptsWith(password)).toBe(3);
      expect(screen.getByText('Sign-in did not finish')).toBeOnTheScreen();
    });

    it('sends it once more after a tap', async () => {
      const { webView, loadSignInPage } = await exhaustAttempts();

      await pressButton('Sign in');
      await loadSignInPage();

      expect(webView.countScriptsWith(password)).toBe(4);
    });
  });

  describe('after a sign-out inside the page', () => {
    async function signOutInPage() {
      const phone = await launchApp();
      await phone.loadInbox();
      await phone.webView.requestLoad(`${phone.server.serverUrl}logoff.owa`);
      await phone.loadSignInPage();
      return phone;
    }

    it('does not sign in by itself', async () => {
      const { webView } = await signOutInPage();

      expect(webView.countScriptsWith(password)).toBe(0);
    });

    it('signs in when asked', async () => {
      const { webView, loadSignInPage } = await signOutInPage();

      await pressButton('Sign in');
      await loadSignInPage();

      expect(webView.countScriptsWith(password)).toBe(1);
    });

    it('signs in at the next launch', async () => {
      const { webView, relaunch, loadSignInPage } = await signOutInPage();
      await screen.unmount();

      await renderApp(relaunch());
      await loadSignInPage();

      expect(webView.countScriptsWith(password)).toBe(1);
    });

    it('does not sign in after a cancelled Test', async () => {
      const { webView, services, server, loadSignInPage } =
        await signOutInPage();
      const { runTest, cancelTest } = services.accountTest;

      await act(async () => {
        const result = runTest({ ...TEST_LOGIN, serverUrl: server.serverUrl });
        cancelTest();
        await result;
      });
      await loadSignInPage();

      expect(webView.countScriptsWith(password)).toBe(0);
    });
  });
});
