import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '../../dev/exchangeServer/testLogins';
import { buildFormReport, buildPageReport } from '../support/records';
import {
  createFreshInstall,
  createSignedInPhone,
  pressButton,
  pressControl,
  renderApp,
  renderScreen,
} from './support/renderApp';

async function submitForm(serverAddress, username = TEST_LOGIN.username) {
  await fireEvent.changeText(
    await screen.findByLabelText('Server web address'),
    serverAddress,
  );
  await fireEvent.changeText(screen.getByLabelText('Username'), username);
  await fireEvent.changeText(
    screen.getByLabelText('Password'),
    TEST_LOGIN.password,
  );
  await pressButton('Test');
}

async function startTest(options) {
  const phone = await createFreshInstall(options);
  await renderApp(phone.services);
  await submitForm(phone.server.origin);
  return phone;
}

async function openAccount() {
  const phone = await createSignedInPhone();
  await renderScreen(phone, 'Settings');
  await pressButton(/Account/);
  return phone;
}

describe('the form', () => {
  it('names the cause of a wrong address and loads nothing', async () => {
    const { services, webView } = await createFreshInstall();
    await renderApp(services);

    await submitForm('adavis@contoso.com');

    expect(screen.getByText(/That is an email address/)).toBeOnTheScreen();
    expect(webView.queryView()).toBeUndefined();
  });

  it('shows the password on request', async () => {
    await renderApp((await createFreshInstall()).services);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });

  it('keeps what was typed after Cancel', async () => {
    await startTest();

    await pressButton('Cancel');

    expect(await screen.findByLabelText('Password')).toHaveDisplayValue(
      TEST_LOGIN.password,
    );
  });

  it('runs one Test for a double tap', async () => {
    const { webView, loadSignInPage } = await startTest();
    await fireEvent.press(
      screen.getByText('Test', { includeHiddenElements: true }),
    );
    await loadSignInPage();

    await loadSignInPage({ hasError: true });

    expect(await screen.findByText('Wrong credentials')).toBeOnTheScreen();
    expect(webView.queryView()).toBeUndefined();
  });

  it('reports a server that does not answer in 15 s', async () => {
    const { services, server } = await createFreshInstall();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    await renderApp(services);
    await submitForm(server.origin);

    await act(() => jest.advanceTimersByTimeAsync(15000));

    expect(screen.getByText(/did not answer in 15 seconds/)).toBeOnTheScreen();
  });
});

describe.each(['android', 'ios'])('Test on %s', platform => {
  it.each([
    ['hostNotFound', /No server was found/],
    ['certificate', /does not trust the server's certificate/],
  ])(
    'reports the load error %s as unreachable, with its cause',
    async (cause, expectedMessage) => {
      const { webView, server } = await startTest({ platform });

      await webView.failLoad(server.serverUrl, cause);

      expect(await screen.findByText('Server unreachable')).toBeOnTheScreen();
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('names a Basic or Windows challenge as the cause of an unrecognised page', async () => {
    const { webView, server } = await startTest({ platform });

    await webView.respondWithStatus(server.serverUrl, 401);

    expect(await screen.findByText('Page not recognised')).toBeOnTheScreen();
    expect(screen.getByText(/Basic or Windows sign-in/)).toBeOnTheScreen();
  });

  it('does not recognise a page that stays without a form', async () => {
    const { webView, server } = await startTest({ platform });

    await webView.loadPage(buildPageReport(server.serverUrl));

    expect(await screen.findByText('Page not recognised')).toBeOnTheScreen();
  });

  it('reads a 401 after the password as wrong credentials', async () => {
    const { webView, server, loadSignInPage } = await startTest({ platform });
    await loadSignInPage();

    await webView.respondWithStatus(server.serverUrl, 401);

    expect(await screen.findByText('Wrong credentials')).toBeOnTheScreen();
  });

  it('injects the password once and puts it in no prop', async () => {
    const { webView, signInUrl } = await startTest({ platform });
    const report = buildFormReport(signInUrl);

    await webView.loadPage(report);
    await webView.postReport(report);

    expect(webView.countScriptsWith(TEST_LOGIN.password)).toBe(1);
    expect(
      JSON.stringify(webView.queryView().toJSON().props, (key, value) =>
        key === 'ref' ? null : value,
      ),
    ).not.toContain(TEST_LOGIN.password);
  });

  it('decides on the version after sign-in if the form shows none', async () => {
    const { webView, server, services, loadSignInPage } = await startTest({
      platform,
    });
    await loadSignInPage({ provider: 'generic' });

    await webView.loadPage(
      buildPageReport(server.serverUrl, { mailboxVersion: '15.0' }),
    );

    expect(
      await screen.findByText(/Exchange 2013 \(version 15.0\)/),
    ).toBeOnTheScreen();
    expect(services.stores.account.getAccount()).toBeNull();
  });
});

it('accepts an Office 365 Inbox on another host, with alerts off', async () => {
  const { services, webView, httpTransport } = await createFreshInstall();
  jest.spyOn(httpTransport, 'sendRequest').mockResolvedValue({
    status: 200,
    headers: {},
    body: '',
    finalUrl: 'https://outlook.office.com/mail/',
  });
  await renderApp(services);
  await pressControl('radio', 'Federated company sign-in');
  await submitForm('outlook.office365.com', TEST_LOGIN.emailAddress);
  await webView.loadPage(
    buildFormReport('https://sts.contoso.com/adfs/ls/', { provider: 'adfs' }),
  );
  await pressButton('Yes, sign in there');

  await webView.loadPage(
    buildPageReport('https://outlook.office.com/mail/', { hasInputs: true }),
  );
  await pressButton('Open Web Mail');

  expect(services.stores.account.getAccount()).toMatchObject({
    serverUrl: 'https://outlook.office365.com/owa/contoso.com',
    signInOrigins: ['https://sts.contoso.com'],
    canSignInInBackground: false,
    suspendReason: 'blocked',
  });
});

describe('Account', () => {
  it('is prefilled, except for the password', async () => {
    const { server } = await openAccount();

    expect(screen.getByLabelText('Server web address')).toHaveDisplayValue(
      server.origin,
    );
    expect(screen.getByLabelText('Username')).toHaveDisplayValue(
      TEST_LOGIN.username,
    );
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });

  it('suspends checks during a Test', async () => {
    const { server, services } = await openAccount();

    await submitForm(server.origin);

    expect(await services.runBackgroundCheck()).toMatchObject({
      result: 'skipped',
    });
  });

  it('restores the session after Cancel', async () => {
    const { server, cookieJar } = await openAccount();
    const earlierCookies = await cookieJar.getCookies(server.serverUrl);
    await submitForm(server.origin);
    expect(await cookieJar.getCookies(server.serverUrl)).toEqual([]);

    await pressButton('Cancel');

    expect(await cookieJar.getCookies(server.serverUrl)).toEqual(
      earlierCookies,
    );
  });

  it('turns auto login off without a Test', async () => {
    const { credentialStorage } = await openAccount();
    await pressControl('switch', 'Save password / auto login');

    await pressButton('Turn off auto login');

    expect(credentialStorage.getEntries()).toEqual({});
  });

  it('asks before discarding a change', async () => {
    await openAccount();
    await fireEvent.changeText(screen.getByLabelText('Username'), 'other');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
