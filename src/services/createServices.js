import { createStores } from '../stores/createStores';
import { createAccountEraser } from './account/accountEraser';
import { parseAccountInput } from './account/accountInput';
import { createAccountSaver } from './account/accountSaver';
import { createAccountStatus } from './account/accountStatus';
import { createAccountTest } from './account/accountTest';
import { createLicenseVerifier } from './account/license';
import { createSignInGuard } from './account/signInGuard';
import { createAlertEventHandler } from './alerts/alertEvents';
import { createCalendarReconciler } from './calendar/calendarReconciler';
import { createAccountCheck } from './checks/accountCheck';
import { createCheckRunner } from './checks/checkRunner';
import { createCheckSchedule } from './checks/checkSchedule';
import { createMailAlerts } from './checks/mailAlerts';
import { createSessionCookies } from './exchange/sessionCookies';
import { createForeground } from './foreground';
import { createPermissions } from './settings/permissions';
import { createSettingsUpdater } from './settings/settingsUpdater';
import { createDownloads } from './webMail/downloads';
import { createLinks } from './webMail/links';
import { createWebMail } from './webMail/webMail';
import { createWebSignIn } from './webMail/webSignIn';

/**
 * Builds the stores and services on an entry point's adapters. Each factory
 * takes what it needs from the services created before it.
 */
export function createServices(adapters, { allowLoopbackHttp = false } = {}) {
  const services = { adapters, stores: createStores(adapters.keyValueStorage) };

  services.sessionCookies = createSessionCookies(services);
  services.signInGuard = createSignInGuard(services);
  services.accountStatus = createAccountStatus(services);
  services.mailAlerts = createMailAlerts(services);
  services.calendarReconciler = createCalendarReconciler(services);
  services.checkAccount = createAccountCheck(services);
  services.checkRunner = createCheckRunner(services);
  services.checkSchedule = createCheckSchedule(services);

  services.downloads = createDownloads(services);
  services.links = createLinks(services);
  services.webSignIn = createWebSignIn(services);
  services.webMail = createWebMail(services);

  services.verifyLicense = createLicenseVerifier(services);
  services.saveAccount = createAccountSaver(services);
  services.accountEraser = createAccountEraser(services);
  services.accountTest = createAccountTest(services);
  services.updateSettings = createSettingsUpdater(services);
  services.permissions = createPermissions(services);
  services.handleAlertEvent = createAlertEventHandler(services);
  services.foreground = createForeground(services);

  // Snooze must work in a process that has no screens.
  adapters.alertScheduler.subscribe(services.handleAlertEvent);

  return {
    ...services,
    runBackgroundCheck: services.checkRunner.runBackgroundCheck,
    startBackgroundChecks: services.checkSchedule.startBackgroundChecks,
    parseAccountInput: input => parseAccountInput(input, { allowLoopbackHttp }),
  };
}
