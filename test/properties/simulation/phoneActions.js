import { TEST_LOGIN } from '../../../dev/exchangeServer/testLogins';
import { saveStandardAccount } from '../../../dev/saveStandardAccount';
import { SLOT_MS } from './scenario';
import { selectItem } from './serverActions';

// The settings of a new account once `signIn` has turned calendar copy on.
export const INITIAL_SETTINGS = {
  mailNotify: true,
  showPreview: true,
  remindersOn: true,
  reminderLeadMin: 15,
  calendarCopy: true,
  targetCalendarId: '1',
  offTimeOn: false,
};

const COPY_EDITS = {
  rename: (calendar, id) => calendar.editEvent(id, { title: 'Renamed' }),
  move: (calendar, id) =>
    calendar.editEvent(id, {
      start: '2028-01-12T10:00:00.000Z',
      end: '2028-01-12T11:00:00.000Z',
      allDay: false,
    }),
  delete: (calendar, id) => calendar.removeEvent(id),
};

/** Does what Setup's web view does: it signs in with the shared cookie jar. */
async function submitSignInForm({ server, device, user }) {
  await device.cookieJar.clearCookies();
  await device.httpTransport.sendRequest({
    method: 'POST',
    url: `${server.serverUrl}auth.owa`,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({
      destination: server.serverUrl,
      flags: '4',
      username: TEST_LOGIN.username,
      password: user.password,
    }).toString(),
  });
}

/** The part of Setup's Test that precedes saving the account. */
export async function testAccount(simulation) {
  const { server, phone } = simulation;
  await phone.runOperation(async ({ sessionCookies }) => {
    await Promise.allSettled([sessionCookies.restoreCookies()]);
    await sessionCookies.endServerSession(server.serverUrl);
  });
  await submitSignInForm(simulation);
}

/** Actions outside the app. The conditions on `oracles` are the limits in docs/reliability.md. */
export const DEVICE_ACTIONS = {
  dismissAlerts({ device: { alertScheduler }, oracles }) {
    const kinds = oracles.mail.hasUnsavedPost()
      ? ['reminder']
      : ['reminder', 'mail'];
    alertScheduler.shownAlerts
      .filter(({ kind }) => kinds.includes(kind))
      .forEach(({ id }) => alertScheduler.dismissAlert(id));
  },

  editCopy({ device, oracles }, { index, edit }) {
    const copy = selectItem(oracles.calendar.getSavedCopies(), index);
    if (copy) {
      COPY_EDITS[edit](device.deviceCalendar, copy.id);
    }
  },

  /** The user's event is identical to a copy, which is the hardest case. */
  addUserEvent({ oracles }, { index }) {
    const copy = selectItem(oracles.calendar.getSavedCopies(), index);
    if (copy) {
      oracles.calendar.addUserEvent(copy);
    }
  },

  setPhoneClock({ clock, oracles }, { slotOffset }) {
    if (!oracles.mail.isBaselinePending()) {
      clock.setPhoneOffset(slotOffset * SLOT_MS);
    }
  },
};

/** Actions in the app. The user repeats one that a crash interrupted. */
export const APP_ACTIONS = {
  async signIn({ server, phone, user, emit }) {
    const services = phone.getServices();
    const { username } = TEST_LOGIN;
    emit('signIn');
    await saveStandardAccount(
      services,
      { serverUrl: server.serverUrl, username, password: user.password },
      user.isSignedIn ? [] : ['mailNotify', 'calendarCopy'],
    );
    user.isSignedIn = true;
  },

  signOut({ phone, user, oracles, emit }) {
    if (user.isSignedIn || oracles.signOut.isRequestUnsaved()) {
      Object.assign(user, { isSignedIn: false, settings: INITIAL_SETTINGS });
      emit('signOut');
      return phone.getServices().accountEraser.signOut();
    }
    // The launch must finish an interrupted sign-out without a second request.
    return phone.getServices().accountEraser.eraseLeftovers();
  },

  changeSettings({ phone, user, emit }, { changes }) {
    emit('settingsChange', { changes, previous: user.settings });
    user.settings = { ...user.settings, ...changes };
    return phone.getServices().updateSettings(changes);
  },

  openInbox({ phone, emit }) {
    emit('inboxOpen');
    return phone.getServices().mailAlerts.clearAlert();
  },

  resumeApp: ({ phone }) => phone.bringToForeground(),

  snoozeReminder({ device: { alertScheduler } }) {
    const reminder = alertScheduler.shownAlerts.findLast(
      ({ kind }) => kind === 'reminder',
    );
    return reminder && alertScheduler.pressAlert(reminder.id, 'snooze');
  },
};
