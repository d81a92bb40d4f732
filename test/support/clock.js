const START_TIME = '2027-01-12T09:00';
const MINUTE_MS = 60000;

afterEach(() => jest.useRealTimers());

/** Stops Date at the start time. Timers stay real, because requests use real sockets. */
export function freezeClock() {
  jest.useFakeTimers({
    now: new Date(START_TIME),
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

/** Returns the local time for 'HH:mm' on the start day, or for a full 'YYYY-MM-DDTHH:mm'. */
export function parseTime(text) {
  return new Date(text.includes('T') ? text : `2027-01-12T${text}`).getTime();
}

export function parseTimestamp(text) {
  return new Date(parseTime(text)).toISOString();
}

export function setClock(text) {
  jest.setSystemTime(parseTime(text));
}

export function advanceMinutes(minuteCount) {
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
}
