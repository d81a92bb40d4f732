import { isDeepStrictEqual } from 'node:util';
import { startExchangeServer } from '../../../dev/exchangeServer/startExchangeServer';
import { TEST_LOGIN } from '../../../dev/exchangeServer/testLogins';
import { createCalendarOracle } from '../oracles/calendarOracle';
import { createMailOracle } from '../oracles/mailOracle';
import { createSecretOracle } from '../oracles/secretOracle';
import { createSignInOracle } from '../oracles/signInOracle';
import { createSignOutOracle } from '../oracles/signOutOracle';
import { createClock } from './clock';
import { createPhone } from './phone';
import { INITIAL_SETTINGS } from './phoneActions';
import { runSignIn, runStep } from './runStep';
import { SLOTS_PER_STEP } from './scenario';

const CONSOLE_METHODS = ['debug', 'error', 'info', 'log', 'warn'];
const COUNT_NAMES_BY_EVENT = { crash: 'crashes', signOut: 'signOuts' };

/**
 * Runs the real services through a scenario. Returns the first violation of
 * each property, by the property's name, and how often each event occurred.
 */
export async function runSimulation({ platform, steps }) {
  const violations = {};
  const counts = {};
  const oracles = {};
  let stepIndex = 0;

  function emit(eventName, details) {
    if (COUNT_NAMES_BY_EVENT[eventName]) {
      countEvent(COUNT_NAMES_BY_EVENT[eventName]);
    }
    for (const oracle of Object.values(oracles)) {
      oracle.listeners[eventName]?.(details);
    }
  }

  function countEvent(name, count = 1) {
    counts[name] = (counts[name] ?? 0) + count;
  }

  function verifyEqual(property, description, actual, expected) {
    if (!isDeepStrictEqual(actual, expected)) {
      const step = JSON.stringify(steps[stepIndex]);
      violations[property] ??= {
        description,
        actual,
        expected,
        stepIndex,
        step,
      };
    }
  }

  const server = await startExchangeServer();
  const clock = createClock(server);
  const phone = createPhone(platform, emit);
  const simulation = {
    server,
    clock,
    phone,
    device: phone.device,
    // What the user has asked for. No oracle reads the app's stores.
    user: {
      isSignedIn: false,
      password: TEST_LOGIN.password,
      settings: INITIAL_SETTINGS,
    },
    oracles,
    emit,
    countEvent,
    verifyEqual,
  };
  Object.assign(oracles, {
    mail: createMailOracle(simulation),
    calendar: createCalendarOracle(simulation),
    signIn: createSignInOracle(simulation),
    signOut: createSignOutOracle(simulation),
    secret: createSecretOracle(simulation),
  });
  const consoleSpies = CONSOLE_METHODS.map(method =>
    jest
      .spyOn(console, method)
      .mockImplementation((...parameters) => emit('log', parameters)),
  );

  try {
    await runSignIn(simulation, { action: { type: 'signIn' } });
    for (; stepIndex < steps.length; stepIndex += 1) {
      const step = steps[stepIndex];
      clock.advanceToSlot(stepIndex * SLOTS_PER_STEP + step.slotIndex);
      await runStep(simulation, step);
      await oracles.signOut.verifyNothingRemains();
    }
  } finally {
    consoleSpies.forEach(spy => spy.mockRestore());
    phone.endProcess();
    await server.close();
  }
  return { violations, counts };
}
