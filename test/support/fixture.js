import { createFakeDevice } from '../../dev/adapters/createFakeDevice';
import { createNodeNetwork } from '../../dev/adapters/nodeNetwork';
import { startExchangeServer } from '../../dev/exchangeServer/startExchangeServer';
import { TEST_LOGIN } from '../../dev/exchangeServer/testLogins';
import { saveStandardAccount } from '../../dev/saveStandardAccount';
import { createServices } from '../../src/services/createServices';
import { freezeClock } from './clock';
import { createFakeLicenseChecker } from './fakeLicenseChecker';

const openServers = [];

afterEach(() =>
  Promise.all(openServers.splice(0).map(server => server.close())),
);

/** A fake phone with a fresh install and a fake server, on Tuesday 12 January 2027 at 09:00. */
export async function createFixture({
  platform = 'android',
  extraAdapters,
} = {}) {
  freezeClock();
  const server = await startExchangeServer();
  openServers.push(server);
  const device = createFakeDevice({ platform });
  const { httpTransport, cookieJar, dropSessionCookies } = createNodeNetwork();
  const adapters = {
    ...device,
    httpTransport,
    cookieJar,
    licenseChecker: createFakeLicenseChecker(),
    ...extraAdapters,
  };

  /** Ends the process, which loses the session cookies as on iOS, and returns new services. */
  function relaunch() {
    device.endProcess();
    dropSessionCookies();
    return createServices(adapters, { allowLoopbackHttp: true });
  }

  return { ...adapters, server, services: relaunch(), relaunch };
}

/** The same with a saved account that has not run its first check. */
export async function createAccountFixture({
  calendarCopy = false,
  ...options
} = {}) {
  const fixture = await createFixture(options);
  const settingNames = calendarCopy
    ? ['mailNotify', 'calendarCopy']
    : ['mailNotify'];
  await saveStandardAccount(
    fixture.services,
    { ...TEST_LOGIN, serverUrl: fixture.server.serverUrl },
    settingNames,
  );
  await fixture.services.updateSettings({ hasSeenPermissionIntro: true });
  return fixture;
}

/** The same after the first check, which signs in once and takes the baseline. */
export async function createSignedInFixture(options) {
  const fixture = await createAccountFixture(options);
  await fixture.services.runBackgroundCheck();
  return fixture;
}

export async function repeatAction(count, action) {
  for (let index = 0; index < count; index += 1) {
    await action(index);
  }
}

export function getTitles(items) {
  return items.map(item => item.title);
}

/** Returns a list that collects the requests which the server gets from now on. */
export function recordRequests(server) {
  const requests = [];
  server.onRequest(request => {
    requests.push(request);
  });
  return requests;
}

/** Runs `action` once, just before the server handles a request that has the fields of `match`. */
export function interceptRequest(server, match, action) {
  const unsubscribe = server.onRequest(async request => {
    if (
      Object.entries(match).every(([field, value]) => request[field] === value)
    ) {
      unsubscribe();
      await action();
    }
  });
}
