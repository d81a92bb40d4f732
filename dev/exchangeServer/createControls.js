import { addSampleEvents } from './sampleData/addSampleEvents';
import { addSampleMessages } from './sampleData/addSampleMessages';
import { createServerState } from './state/createServerState';

const MAILBOX_METHODS = [
  'addMessage',
  'markMessageRead',
  'deleteMessage',
  'addEvent',
  'addRecurringEvent',
  'updateEvent',
  'deleteEvent',
];

const SETTING_BY_METHOD = {
  setVersion: 'version',
  setClockOffset: 'clockOffsetMs',
  setPreviewClockOffset: 'previewClockOffsetMs',
  setLatency: 'latencyMs',
  setPageSizeLimit: 'pageSizeLimit',
  setSignInMode: 'signInMode',
  setSignInInterruption: 'signInInterruption',
  setOffice365: 'isOffice365',
};

/** The commands that tests and the preview's control panel give the server. */
export function createControls(context) {
  const getUser = () => context.userDirectory.primaryUser;

  const mailboxCommands = MAILBOX_METHODS.map(method => [
    method,
    (...args) => getUser().mailbox[method](...args),
  ]);
  const settingCommands = Object.entries(SETTING_BY_METHOD).map(
    ([method, setting]) => [
      method,
      value => {
        context.settings[setting] = value;
      },
    ],
  );

  return {
    ...Object.fromEntries([...mailboxCommands, ...settingCommands]),
    addSampleData() {
      addSampleMessages(getUser().mailbox, context.getTime());
      addSampleEvents(getUser().mailbox, context.getTime());
    },
    setFault(faultName, { scope = 'all' } = {}) {
      Object.assign(context.settings, { faultName, faultScope: scope });
    },
    changePassword(password) {
      getUser().password = password;
      context.sessionStore.endAllSessions();
    },
    unlockAccount() {
      Object.assign(getUser(), { failureCount: 0, isLockedOut: false });
    },
    expireSessions: () => context.sessionStore.endAllSessions(),
    invalidateCanary: () => context.sessionStore.invalidateCanaries(),
    reset() {
      Object.assign(context, createServerState());
    },
  };
}
