import fc from 'fast-check';

// Steps, meetings, leads and clock offsets are multiples of one slot, so no
// reminder time or calendar range boundary passes during a check.
export const SLOT_MS = 5 * 60 * 1000;
export const SLOTS_PER_STEP = 18;
const SLOTS_PER_DAY = 288;

const indexArbitrary = fc.nat(999);
const slotOffsetArbitrary = fc.oneof(
  fc.integer({ min: -6, max: 48 }),
  fc.nat(9 * SLOTS_PER_DAY),
);

/** Each entry is `[weight, arbitrary]`. */
function chooseWeighted(...entries) {
  return fc.oneof(
    ...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })),
  );
}

function chooseOrNull(percentage, arbitrary) {
  return chooseWeighted(
    [100 - percentage, fc.constant(null)],
    [percentage, arbitrary],
  );
}

/** `type` names a function of serverActions.js or phoneActions.js. */
function defineAction(type, parameters) {
  return fc.record({ type: fc.constant(type), ...parameters });
}

const signOutArbitrary = defineAction('signOut');

const settingsArbitrary = fc.oneof(
  ...Object.entries({
    mailNotify: [true, true, true, false],
    remindersOn: [true, true, true, false],
    calendarCopy: [true, true, true, false],
    offTimeOn: [false, false, false, true],
    showPreview: [true, true, false],
    ledBlink: [true, false],
    intervalMin: [5, 10, 15, 30, 60],
    reminderLeadMin: [0, 5, 15, 120],
    // '1' is the id that the fake gives the Postbell calendar.
    targetCalendarId: ['1', 'personal'],
  }).map(([name, values]) => fc.record({ [name]: fc.constantFrom(...values) })),
);

// These actions can also start at an adapter call of a running check.
const concurrentActionArbitrary = chooseWeighted(
  [60, defineAction('receiveMail', { count: fc.constantFrom(1, 1, 2, 7) })],
  [1, defineAction('receiveMail', { count: fc.constantFrom(60, 250) })],
  [25, defineAction('readMail', { count: fc.constantFrom(1, 2, Infinity) })],
  [
    20,
    defineAction('createMeetings', {
      count: chooseWeighted([40, fc.constantFrom(1, 2)], [1, fc.constant(55)]),
      slotOffset: slotOffsetArbitrary,
    }),
  ],
  [
    3,
    defineAction('createAllDayEvent', {
      dayOffset: fc.nat(8),
      dayCount: fc.constantFrom(1, 1, 3, 60),
    }),
  ],
  [
    12,
    defineAction('moveMeeting', {
      index: indexArbitrary,
      slotOffset: slotOffsetArbitrary,
    }),
  ],
  [
    8,
    defineAction('editMeeting', {
      index: indexArbitrary,
      changes: fc.constantFrom(
        { isCancelled: true },
        { responseType: 'Decline' },
        { location: 'Room 2' },
        { subject: '<b>Q1</b> & more' },
      ),
    }),
  ],
  [5, defineAction('deleteMeeting', { index: indexArbitrary })],
  [10, defineAction('expireSessions')],
  [3, defineAction('invalidateCanary')],
  [3, defineAction('changePassword')],
  [25, defineAction('changeSettings', { changes: settingsArbitrary })],
  [8, defineAction('openInbox')],
  [6, defineAction('resumeApp')],
  [20, defineAction('snoozeReminder')],
  [1, signOutArbitrary],
);

// Selects the call with this index among those whose name starts with `prefix`.
// The prefixes make the rare calls with the most risk more frequent.
const callArbitrary = fc.oneof(
  fc.record({ prefix: fc.constant(''), index: fc.nat(30) }),
  fc.record({
    prefix: fc.constantFrom('httpTransport', 'keyValueStorage'),
    index: fc.nat(3),
  }),
  fc.record({
    prefix: fc.constantFrom('alertScheduler.post', 'deviceCalendar.create'),
    index: fc.constant(0),
  }),
);

function defineCallFault(...types) {
  return fc.record({ call: callArbitrary, type: fc.constantFrom(...types) });
}

const crashArbitrary = defineCallFault('crashBefore', 'crashAfter');

const actionArbitrary = fc.record({
  action: chooseWeighted(
    [85, concurrentActionArbitrary],
    [6, defineAction('dismissAlerts')],
    [
      5,
      defineAction('editCopy', {
        index: indexArbitrary,
        edit: fc.constantFrom('rename', 'move', 'delete'),
      }),
    ],
    [2, defineAction('addUserEvent', { index: indexArbitrary })],
    [
      2,
      defineAction('setPhoneClock', {
        slotOffset: fc.constantFrom(0, 2, -2, 12, -12, 864, -864),
      }),
    ],
  ),
  callFault: chooseOrNull(30, crashArbitrary),
});

const serverFaultArbitrary = fc.record({
  name: chooseWeighted(
    [12, fc.constantFrom('connectionReset', 'truncated')],
    [7, fc.constantFrom('serverError', 'throttled', 'htmlPage')],
    [1, fc.constant('unauthorized')],
  ),
  // Redirects count, so a sign-in can take effect and lose its response.
  firstRequestIndex: fc.nat(4),
});

const checkArbitrary = fc.record({
  trigger: fc.constantFrom('scheduled', 'scheduled', 'event', 'manual'),
  // 4 checks exceed the sign-in attempt limit, and 18 the session limit.
  repeatCount: chooseWeighted(
    [190, fc.constant(1)],
    [8, fc.constant(4)],
    [2, fc.constant(18)],
  ),
  isNewProcess: fc.constantFrom(true, true, false),
  isOffline: chooseOrNull(6, fc.constant(true)),
  latencyMs: chooseWeighted([9, fc.constant(100)], [1, fc.constant(7000)]),
  pageSize: chooseWeighted([9, fc.constant(1000)], [1, fc.constant(40)]),
  serverFault: chooseOrNull(20, serverFaultArbitrary),
  callFault: chooseOrNull(
    30,
    chooseWeighted([5, crashArbitrary], [1, defineCallFault('error')]),
  ),
  concurrent: chooseOrNull(
    40,
    fc.record({
      call: fc.record({ prefix: fc.constant(''), index: fc.nat(20) }),
      action: chooseWeighted(
        [24, concurrentActionArbitrary],
        [1, signOutArbitrary],
      ),
    }),
  ),
});

const stepArbitrary = fc.record({
  slotIndex: fc.nat(SLOTS_PER_STEP - 1),
  // Runs if the user is signed out or has been told that checks stopped.
  signIn: chooseOrNull(
    50,
    fc.record({
      action: defineAction('signIn'),
      callFault: chooseOrNull(30, crashArbitrary),
    }),
  ),
  actions: fc.array(actionArbitrary, { maxLength: 4 }),
  check: checkArbitrary,
});

export function createStepsArbitrary(dayCount) {
  const stepCount = (dayCount * SLOTS_PER_DAY) / SLOTS_PER_STEP;
  return fc.array(stepArbitrary, {
    minLength: stepCount,
    maxLength: stepCount,
  });
}
