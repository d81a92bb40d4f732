import { act, screen } from '@testing-library/react-native';
import { buildFormReport } from '../support/records';
import {
  createSignedInPhone,
  openInbox,
  openScreen,
  pressBack,
  pressButton,
  renderApp,
  resumeApp,
  waitForCheck,
} from './support/renderApp';

describe.each(['android', 'ios'])('on %s', platform => {
  it.each(['https://other.example/report', 'tel:+442079460000'])(
    'hands %s to the system',
    async url => {
      const { webView, linkOpener } = await openInbox({ platform });

      const isAllowed = await webView.requestLoad(url);

      expect(isAllowed).toBe(false);
      expect(linkOpener.openedUrls).toEqual([url]);
    },
  );

  it('ignores a pop-up with another scheme', async () => {
    const { webView, linkOpener } = await openInbox({ platform });

    await webView.emitEvent('onOpenWindow', { targetUrl: 'market://details' });

    expect(linkOpener.openedUrls).toEqual([]);
    expect(webView.countScriptsWith('market:')).toBe(0);
  });

  it('loads a pop-up of the mail origin in the same view', async () => {
    const { webView, server } = await openInbox({ platform });

    await webView.emitEvent('onOpenWindow', {
      targetUrl: `${server.serverUrl}?ItemID=1`,
    });

    expect(webView.countScriptsWith('?ItemID=1')).toBe(1);
  });

  it('shows a server error', async () => {
    const { webView, server } = await openInbox({ platform });

    await webView.respondWithStatus(server.serverUrl, 503);
    await waitForCheck();

    expect(screen.getByText('The server has a problem')).toBeOnTheScreen();
  });

  it('replaces the view when its content process ends', async () => {
    const { webView } = await openInbox({ platform });
    const firstView = webView.queryView();

    await webView.endProcess();

    expect((await webView.findView()) === firstView).toBe(false);
  });

  it('does not reload when the process ends again at once', async () => {
    const { webView } = await openInbox({ platform });

    await webView.endProcess();
    await webView.endProcess();

    expect(screen.getByText('The page stopped working')).toBeOnTheScreen();
  });

  it('refuses a load that would replace the page while offline', async () => {
    const { webView, server, networkMonitor } = await openInbox({ platform });
    await act(async () => networkMonitor.setOnline(false));

    expect(await webView.requestLoad(`${server.serverUrl}?ItemID=1`)).toBe(
      false,
    );
  });
});

describe('Android', () => {
  it('goes back in the page before leaving the app', async () => {
    const { webView, server } = await openInbox();
    await webView.pushHistory(`${server.serverUrl}#path=/calendar`);

    expect(await pressBack()).toBe(true);
    expect(webView.commands.goBack).toHaveBeenCalledTimes(1);
  });

  it('leaves the app from the Inbox, and not for a sign-in page', async () => {
    const { webView } = await openInbox();

    expect(await pressBack()).toBe(false);
    expect(webView.commands.clearHistory).toHaveBeenCalledTimes(1);
  });

  it('names the host of another site that loaded without a request event', async () => {
    const { webView } = await openInbox();

    await webView.loadPage(buildFormReport('https://other.example/login'));

    expect(screen.getByText('other.example')).toBeOnTheScreen();
  });

  it("keeps the page when an image's certificate fails", async () => {
    const { webView } = await openInbox();

    await webView.emitEvent('onLoadingSubResourceError', {
      url: 'https://other.example/a.png',
      code: 3,
      description: 'SSL error: untrusted',
    });

    expect(webView.queryView()).toBeDefined();
  });
});

describe('iOS', () => {
  it('does not swipe back to a sign-in page', async () => {
    const { webView, signInUrl } = await openInbox({ platform: 'ios' });

    expect(
      await webView.requestLoad(signInUrl, { navigationType: 'backforward' }),
    ).toBe(false);
  });

  it('lets a frame of another site load', async () => {
    const { webView } = await openInbox({ platform: 'ios' });

    expect(
      await webView.requestLoad('https://other.example/', {
        isTopFrame: false,
      }),
    ).toBe(true);
  });

  it('downloads a file that the view reports, and shows a failure', async () => {
    const { webView, server } = await openInbox({ platform: 'ios' });
    server.setFault('serverError');

    await webView.emitEvent('onFileDownload', {
      downloadUrl: `${server.serverUrl}export.zip`,
    });

    expect(await screen.findByText('Download failed')).toBeOnTheScreen();
  });
});

describe('a mailto: link', () => {
  const LINK = 'mailto:m%C3%BCller@contoso.com?subject=Hi';

  it('can have its address copied', async () => {
    const { webView, clipboard } = await openInbox();
    await webView.requestLoad(LINK);

    await pressButton(/Copy address/);

    expect(clipboard.text).toBe('müller@contoso.com');
  });

  it('opens in another app only on request', async () => {
    const { webView, linkOpener } = await openInbox();
    await webView.requestLoad(LINK);

    await pressButton(/Open in another app/);

    expect(linkOpener.openedUrls).toEqual([LINK]);
  });
});

it('ignores Reload after a check has found the password rejected', async () => {
  const { server, services } = await openInbox();
  server.changePassword('changed');
  await act(() => services.runBackgroundCheck());

  await pressButton('Reload');

  expect(screen.getByText('Sign in again')).toBeOnTheScreen();
});

it('links to Reminders after an offline launch', async () => {
  const { services, networkMonitor } = await createSignedInPhone();
  await services.verifyLicense();
  networkMonitor.setOnline(false);
  await renderApp(services);

  await pressButton('Open Reminders');

  expect(screen.getByText('Offline, showing saved events')).toBeOnTheScreen();
});

it.each([
  ['resumes the app', resumeApp],
  [
    'returns through the drawer',
    () => openScreen('About').then(() => openScreen('Web Mail')),
  ],
])(
  'removes the notification and badge when the user %s',
  async (_, returnToInbox) => {
    const phone = await openInbox();
    phone.server.addMessage();
    await act(() => phone.services.runBackgroundCheck());

    await returnToInbox(phone);

    expect(phone.alertScheduler).toMatchObject({
      postedAlerts: [{ id: 'mail' }],
      shownAlerts: [],
      badgeCount: 0,
    });
  },
);
