/**
 * Replaces `Date` and the timer functions with versions that run in real time
 * and can also jump ahead. After a jump each overdue timer fires once, as it
 * does when a phone wakes up.
 */
export function installClock() {
  const NativeDate = Date;
  const { setTimeout: setNativeTimeout, clearTimeout: clearNativeTimeout } =
    window;
  const timers = new Map();
  let offsetMs = 0;

  const getTime = () => NativeDate.now() + offsetMs;

  function armTimer(timer, delayMs) {
    clearNativeTimeout(timer.nativeId);
    timer.dueAt = getTime() + delayMs;
    timer.nativeId = setNativeTimeout(fireTimer, Math.max(delayMs, 0), timer);
  }

  function fireTimer(timer) {
    if (timer.isRepeating) {
      armTimer(timer, timer.delayMs);
    } else {
      timers.delete(timer.id);
    }
    timer.run();
  }

  function createTimerFunction({ isRepeating }) {
    return (callback, delayMs = 0, ...args) => {
      const timer = { run: () => callback(...args), delayMs, isRepeating };
      armTimer(timer, delayMs);
      timer.id = timer.nativeId;
      timers.set(timer.id, timer);
      return timer.id;
    };
  }

  function clearTimer(id) {
    clearNativeTimeout(timers.get(id)?.nativeId ?? id);
    timers.delete(id);
  }

  Object.assign(window, {
    setTimeout: createTimerFunction({ isRepeating: false }),
    setInterval: createTimerFunction({ isRepeating: true }),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
    Date: new Proxy(NativeDate, {
      construct: (target, args, newTarget) =>
        Reflect.construct(target, args.length ? args : [getTime()], newTarget),
      get: (target, key) => (key === 'now' ? getTime : target[key]),
    }),
  });

  return {
    getOffset: () => offsetMs,
    setOffset(nextOffsetMs) {
      // Setting the clock back delays no timer.
      const elapsedUntil = NativeDate.now() + Math.max(offsetMs, nextOffsetMs);
      offsetMs = nextOffsetMs;
      [...timers.values()]
        .sort((left, right) => left.dueAt - right.dueAt)
        .forEach(timer => armTimer(timer, timer.dueAt - elapsedUntil));
    },
  };
}
