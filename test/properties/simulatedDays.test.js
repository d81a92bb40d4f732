import fc from 'fast-check';
import { runSimulation } from './simulation/runSimulation';
import { createStepsArbitrary } from './simulation/scenario';

const { SIMULATION_DAYS, SIMULATION_SEEDS = '1-4' } = process.env;
const DAY_COUNT = Number(SIMULATION_DAYS ?? 7);
const [FIRST_SEED, LAST_SEED = FIRST_SEED] =
  SIMULATION_SEEDS.split('-').map(Number);
const TIMEOUT_PER_DAY_MS = 5000;

jest.setTimeout((LAST_SEED - FIRST_SEED + 1) * DAY_COUNT * TIMEOUT_PER_DAY_MS);

// A seed determines its scenario, so the tests share one simulation of each.
const stepsArbitrary = createStepsArbitrary(DAY_COUNT);
const simulations = [];

beforeAll(async () => {
  for (let seed = FIRST_SEED; seed <= LAST_SEED; seed += 1) {
    const platform = seed % 2 === 0 ? 'android' : 'ios';
    const [steps] = fc.sample(stepsArbitrary, {
      seed,
      numRuns: 1,
      unbiased: true,
    });
    simulations.push({ seed, ...(await runSimulation({ platform, steps })) });
  }
  if (SIMULATION_DAYS) {
    console.table(sumCounts());
  }
});

function sumCounts() {
  const totals = {};
  for (const { counts } of simulations) {
    for (const [name, count] of Object.entries(counts)) {
      totals[name] = (totals[name] ?? 0) + count;
    }
  }
  return totals;
}

function findViolations(property) {
  return simulations
    .filter(({ violations }) => violations[property])
    .map(({ seed, violations }) => ({ seed, ...violations[property] }));
}

it('alerts exactly once for every message that is unread at a successful check', () => {
  expect(findViolations('mailAlerts')).toEqual([]);
});

it("schedules the reminders that the server's calendar implies", () => {
  expect(findViolations('reminders')).toEqual([]);
});

it("keeps the device events that the server's calendar implies", () => {
  expect(findViolations('copies')).toEqual([]);
});

it("never changes or deletes an event of the user's own", () => {
  expect(findViolations('userEvents')).toEqual([]);
});

it('sends no password after its rejection or after three unknown results', () => {
  expect(findViolations('rejectedPassword')).toEqual([]);
});

it('never reaches the session limit', () => {
  expect(findViolations('sessionLimit')).toEqual([]);
});

it('keeps checking, or tells the user once that checks have stopped', () => {
  expect(findViolations('accountAlert')).toEqual([]);
});

it('leaves nothing after sign-out', () => {
  expect(findViolations('signOut')).toEqual([]);
});

it('keeps the password out of key-value storage, notifications and logs', () => {
  expect(findViolations('secrets')).toEqual([]);
});

it.each([
  'checkedChecks',
  'failedChecks',
  'mailAlerts',
  'verifiedReminders',
  'verifiedSnoozes',
  'verifiedCopies',
  'userEvents',
  'crashesBetweenPostAndSave',
  'crashesBetweenCopyAndSave',
  'backgroundSignIns',
  'rejections',
  'signOutsDuringCheck',
])('has a positive count of %s', countName => {
  expect(sumCounts()[countName]).toBeGreaterThan(0);
});
