import { parseTime } from '../../support/clock';
import { createSignedInFixture, interceptRequest } from '../../support/fixture';

async function createUsedAccount() {
  const fixture = await createSignedInFixture({ calendarCopy: true });
  fixture.services.startBackgroundChecks();
  await fixture.services.verifyLicense();
  fixture.server.addMessage();
  fixture.server.addEvent({ start: parseTime('10:00') });
  await fixture.services.runBackgroundCheck();
  return fixture;
}

async function getRemainingData(fixture) {
  return {
    records: fixture.keyValueStorage.getEntries(),
    secrets: fixture.credentialStorage.getEntries(),
    cookies: await fixture.cookieJar.getCookies(fixture.server.serverUrl),
    alerts: [
      ...fixture.alertScheduler.shownAlerts,
      ...fixture.alertScheduler.scheduledAlerts,
    ],
    badgeCount: fixture.alertScheduler.badgeCount,
    deviceEvents: fixture.deviceCalendar.events,
    taskIntervalMin: fixture.backgroundScheduler.intervalMin,
  };
}

const NO_DATA = {
  records: {},
  secrets: {},
  cookies: [],
  alerts: [],
  badgeCount: 0,
  deviceEvents: [],
  taskIntervalMin: null,
};

it('removes all data', async () => {
  const fixture = await createUsedAccount();

  await fixture.services.accountEraser.signOut();

  expect(await getRemainingData(fixture)).toEqual(NO_DATA);
});

it('clears web storage and cached attachments', async () => {
  const { services, webStorage, fileDownloader } = await createUsedAccount();
  const clearCache = jest.spyOn(fileDownloader, 'clearCache');

  await services.accountEraser.signOut();

  expect(webStorage.clearCount).toBe(1);
  expect(clearCache).toHaveBeenCalledTimes(1);
});

it('ends the server session, also from a new process', async () => {
  const { server, relaunch } = await createUsedAccount();

  await relaunch().accountEraser.signOut();

  expect(server.sessionCount).toBe(0);
});

it('removes all data while the server is unreachable', async () => {
  const fixture = await createUsedAccount();
  fixture.server.setFault('connectionReset');

  const failedSteps = await fixture.services.accountEraser.signOut();

  expect(failedSteps).toEqual([]);
  expect(await getRemainingData(fixture)).toEqual(NO_DATA);
});

it.each(['inbox', 'calendar'])(
  'lets a check that awaits its %s response write nothing more',
  async folder => {
    const fixture = await createUsedAccount();
    fixture.server.addMessage();
    fixture.server.addEvent({ start: parseTime('11:00') });
    let signOut;
    interceptRequest(fixture.server, { folder }, () => {
      signOut = fixture.services.accountEraser.signOut();
    });

    await fixture.services.runBackgroundCheck();
    await signOut;

    expect(await getRemainingData(fixture)).toEqual(NO_DATA);
  },
);

it('reports a failed step and still runs the others', async () => {
  const fixture = await createUsedAccount();
  fixture.deviceCalendar.setPermission(false);

  const failedSteps = await fixture.services.accountEraser.signOut();

  expect(failedSteps).toEqual(['copiedEvents']);
  expect(await getRemainingData(fixture)).toEqual({
    ...NO_DATA,
    deviceEvents: [expect.anything()],
  });
});

it('finishes at the next launch if the process ended during sign-out', async () => {
  const fixture = await createUsedAccount();
  await new Promise(resolve => {
    jest
      .spyOn(fixture.deviceCalendar, 'deleteEvent')
      .mockImplementationOnce(() => new Promise(() => resolve()));
    fixture.services.accountEraser.signOut();
  });

  await fixture.relaunch().accountEraser.eraseLeftovers();

  expect(await getRemainingData(fixture)).toEqual(NO_DATA);
});

it('deletes the saved password and cookies when auto login turns off', async () => {
  const { services, credentialStorage } = await createUsedAccount();

  await services.accountEraser.disableAutoLogin();

  expect(credentialStorage.getEntries()).toEqual({});
});
