import { createAccountStore } from './accountStore';
import { createCalendarStore } from './calendarStore';
import { createChecksStore } from './checksStore';
import { createLicenseStore } from './licenseStore';
import { createMailStore } from './mailStore';
import { createRuntimeStore } from './runtimeStore';
import { createSettingsStore } from './settingsStore';

export function createStores(keyValueStorage) {
  return {
    account: createAccountStore(keyValueStorage),
    settings: createSettingsStore(keyValueStorage),
    mail: createMailStore(keyValueStorage),
    calendar: createCalendarStore(keyValueStorage),
    checks: createChecksStore(keyValueStorage),
    license: createLicenseStore(keyValueStorage),
    runtime: createRuntimeStore(),
  };
}
