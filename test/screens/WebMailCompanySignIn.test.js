import { act, screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../dev/exchangeServer/testLogins';
import { getTitles } from '../support/fixture';
import { buildFormReport, buildPageReport } from '../support/records';
import { createSignedInPhone, renderApp, resumeApp } from './support/renderApp';

const { password } = TEST_LOGIN;
const SIGN_IN_ORIGIN = 'https://sts.contoso.com';
const SIGN_IN_URL = `${SIGN_IN_ORIGIN}/login`;

describe.each(['android', 'ios'])('on %s', platform => {
  async function launchApp(accountChanges) {
    const phone = await createSignedInPhone({ platform });
    const { getAccount, updateAccount } = phone.services.stores.account;
    updateAccount({
      signInOrigins: [SIGN_IN_ORIGIN],
      canSignInInBackground: false,
      ...accountChanges,
    });
    await renderApp(phone.services);
    return {
      ...phone,
      getAccount,
      loadEntraForm: changes =>
        phone.webView.loadPage(
          buildFormReport(SIGN_IN_URL, { provider: 'entra', ...changes }),
        ),
    };
  }

  async function reachSecondFactor() {
    const phone = await launchApp();
    await phone.loadEntraForm();
    await phone.webView.loadPage(
      buildPageReport(SIGN_IN_URL, { hasInputs: true }),
    );
    return phone;
  }

  it("fills a reverse proxy's form and then Exchange's own", async () => {
    const { webView, loadSignInPage } = await launchApp();
    await webView.loadPage(
      buildFormReport(SIGN_IN_URL, { provider: 'generic' }),
    );

    await loadSignInPage();

    expect(webView.countScriptsWith(password)).toBe(2);
  });

  it('leaves the password form to the user when it returns after a second factor', async () => {
    const { webView, getAccount, loadEntraForm } = await reachSecondFactor();

    await loadEntraForm();

    expect(getAccount().status).toBe('ok');
    expect(webView.countScriptsWith(password)).toBe(1);
    expect(screen.getByText('sts.contoso.com')).toBeOnTheScreen();
  });

  it("does not read a help site's 401 as a rejection", async () => {
    const { webView, getAccount } = await reachSecondFactor();

    await webView.respondWithStatus('https://help.contoso.com/', 401);

    expect(getAccount().status).toBe('ok');
  });

  it('lets the user correct a mistyped password while auto login is off', async () => {
    const { getAccount, loadEntraForm } = await launchApp({ autoLogin: false });
    await loadEntraForm({ hasPassword: false });
    await loadEntraForm();

    await loadEntraForm({ hasError: true });

    expect(getAccount().status).toBe('ok');
    expect(screen.getByText('sts.contoso.com')).toBeOnTheScreen();
  });

  it('notifies once if the user leaves a second factor unanswered', async () => {
    const { services, appState, alertScheduler } = await reachSecondFactor();
    await act(async () => appState.setActive(false));

    await act(() => services.runBackgroundCheck());
    await act(() => services.runBackgroundCheck());

    expect(getTitles(alertScheduler.postedAlerts)).toEqual([
      'Open Postbell to resume alerts',
    ]);
  });

  it('does not notify a user who returns from an authenticator app', async () => {
    const phone = await reachSecondFactor();

    await resumeApp(phone);

    expect(phone.alertScheduler.postedAlerts).toEqual([]);
  });

  it("opens a message's link to the sign-in host in the system browser", async () => {
    const { webView, linkOpener, loadInbox } = await launchApp();
    await loadInbox();
    const targetUrl = `${SIGN_IN_URL}?client_id=other`;

    await webView.emitEvent('onOpenWindow', { targetUrl });

    expect(linkOpener.openedUrls).toEqual([targetUrl]);
    expect(screen.queryByText(/^Signing in/)).toBeNull();
  });
});
