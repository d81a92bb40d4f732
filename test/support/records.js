import { createFakeDevice } from '../../dev/adapters/createFakeDevice';
import { createStores } from '../../src/stores/createStores';

/** Returns the default state of a store with `changes` applied. */
export function buildState(storeName, changes) {
  const stores = createStores(createFakeDevice().keyValueStorage);
  return { ...stores[storeName].getState(), ...changes };
}

export function buildAccount(changes) {
  return {
    serverUrl: 'https://mail.contoso.com/owa/',
    signInType: 'standard',
    username: 'CONTOSO\\adavis',
    autoLogin: true,
    status: 'ok',
    signInOrigins: [],
    suspendReason: null,
    ...changes,
  };
}

export function buildEvent(changes) {
  return {
    serverItemId: 'item-1',
    changeKey: 'key-1',
    subject: 'Budget review',
    allDay: false,
    location: '',
    isMeeting: true,
    deviceEventId: null,
    reminderAt: null,
    notificationId: null,
    ...changes,
  };
}

/** Returns what the observer script reports for a page with nothing recognisable in it. */
export function buildPageReport(url, changes) {
  return {
    documentId: Math.random().toString(36),
    url,
    mailboxVersion: null,
    isLoadingMailbox: false,
    resourceVersion: null,
    hasInputs: false,
    hasError: false,
    form: null,
    ...changes,
  };
}

export function buildFormReport(
  url,
  { provider = 'exchange', hasPassword = true, actionOrigin, ...changes } = {},
) {
  const actionOrigins = [actionOrigin ?? new URL(url).origin];
  return buildPageReport(url, {
    hasInputs: true,
    form: { provider, hasPassword, actionOrigins },
    ...changes,
  });
}
