import { advanceMinutes } from '../../support/clock';
import { createFixture } from '../../support/fixture';

const DAY_MIN = 24 * 60;

async function getLicenseStatus(services) {
  await services.verifyLicense();
  return services.stores.runtime.getState().licenseStatus;
}

it.each([
  ['valid', true, 'verified'],
  ['invalid', true, 'failed'],
  ['unknown', true, 'failed'],
  ['valid', false, 'failed'],
])(
  'with no cache, turns %s (online: %s) into %s',
  async (result, isOnline, expectedStatus) => {
    const { services, licenseChecker, networkMonitor } = await createFixture();
    licenseChecker.setResult(result);
    networkMonitor.setOnline(isOnline);

    expect(await getLicenseStatus(services)).toBe(expectedStatus);
  },
);

it.each([
  [7 * DAY_MIN - 1, 'unknown', true, 'verified'],
  [7 * DAY_MIN - 1, 'valid', false, 'verified'],
  [7 * DAY_MIN, 'unknown', true, 'failed'],
  [7 * DAY_MIN, 'valid', false, 'failed'],
  [-1, 'unknown', true, 'failed'],
  [1, 'invalid', true, 'failed'],
])(
  '%i min after a success, turns %s (online: %s) into %s',
  async (ageMin, result, isOnline, expectedStatus) => {
    const { services, licenseChecker, networkMonitor, relaunch } =
      await createFixture();
    await services.verifyLicense();
    advanceMinutes(ageMin);
    licenseChecker.setResult(result);
    networkMonitor.setOnline(isOnline);

    expect(await getLicenseStatus(relaunch())).toBe(expectedStatus);
  },
);

it.each([
  [9999, 'checking'],
  [10000, 'failed'],
])(
  'leaves a check that hangs for %i ms as %s',
  async (elapsedMs, expectedStatus) => {
    const { services, licenseChecker } = await createFixture();
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    licenseChecker.setResult('hang');

    services.verifyLicense();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(services.stores.runtime.getState().licenseStatus).toBe(
      expectedStatus,
    );
  },
);
