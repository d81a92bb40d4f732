import { act, screen, waitFor } from '@testing-library/react-native';
import { RELOAD_UNLESS_DRAFT_SCRIPT } from '../../src/services/webMail/pageScripts/navigationScript';
import { buildPageReport } from '../support/records';
import {
  createSignedInPhone,
  openInbox,
  renderApp,
  resumeApp,
  waitForCheck,
} from './support/renderApp';

function getSuspendReason(services) {
  return services.stores.account.getAccount().suspendReason;
}

function advanceSeconds(secondCount) {
  return act(() => jest.advanceTimersByTimeAsync(secondCount * 1000));
}

describe('the sign-in timeout', () => {
  async function launchWithFakeTimers() {
    const phone = await createSignedInPhone({ platform: 'ios' });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    await renderApp(phone.services);
    return phone;
  }

  // A proxy answers the password only after the approval in an authenticator app.
  async function leaveAppDuringSubmission() {
    const phone = await launchWithFakeTimers();
    await phone.loadSignInPage({ provider: 'generic' });
    await phone.webView.startLoad(phone.signInUrl);
    await act(async () => phone.appState.setActive(false));
    await advanceSeconds(40);
    return phone;
  }

  it('does not run in the background', async () => {
    await leaveAppDuringSubmission();

    expect(screen.getByText(/^Signing in at/)).toBeOnTheScreen();
  });

  it('starts again on resume', async () => {
    await resumeApp(await leaveAppDuringSubmission());

    await advanceSeconds(15);

    expect(screen.getByText(/did not answer in 15 seconds/)).toBeOnTheScreen();
  });

  it('applies in full to an empty page that is still loading', async () => {
    const { webView, server } = await launchWithFakeTimers();
    await webView.startLoad(server.serverUrl);
    await webView.postReport(buildPageReport(server.serverUrl));

    await advanceSeconds(10);

    expect(screen.getByText(/^Signing in at/)).toBeOnTheScreen();
  });
});

describe('a session that ends behind an open Inbox', () => {
  async function endSession() {
    const phone = await openInbox();
    await act(async () =>
      phone.services.stores.account.updateAccount({
        suspendReason: 'sessionEnded',
      }),
    );
    return phone;
  }

  it('reloads the page on resume', async () => {
    const phone = await endSession();

    await resumeApp(phone);

    expect(phone.webView.countScriptsWith(RELOAD_UNLESS_DRAFT_SCRIPT)).toBe(1);
  });

  it('reloads the page for a notification tap in the foreground', async () => {
    const { services, webView } = await endSession();

    await act(() =>
      services.handleAlertEvent({ data: { destination: 'inbox' } }),
    );

    expect(webView.countScriptsWith(RELOAD_UNLESS_DRAFT_SCRIPT)).toBe(1);
  });

  it('resumes checks if the reload reaches the Inbox without a sign-in', async () => {
    const { loadInbox, services } = await endSession();

    await loadInbox();

    await waitFor(() => expect(getSuspendReason(services)).toBeNull());
    await waitForCheck();
  });
});

it('keeps checking when an idle page signs itself out in the background', async () => {
  const { webView, server, appState, services } = await openInbox();
  await act(async () => appState.setActive(false));

  await webView.requestLoad(`${server.serverUrl}logoff.owa`);

  expect(getSuspendReason(services)).toBeNull();
});
