import { freezeClock } from '../../support/clock';
import { SLOT_MS } from './scenario';

// Longer than a check together with an action that runs during it.
const MAX_OPERATION_MS = 2 * 60 * 1000;

/** `Date` is the phone's clock. The server keeps the true time. */
export function createClock(server) {
  freezeClock();
  const startTime = Date.now();

  function advanceTime(durationMs) {
    jest.setSystemTime(Date.now() + durationMs);
  }

  function advanceToSlot(slotIndex) {
    // The extra second keeps the time off the slot's boundary.
    const time = startTime + slotIndex * SLOT_MS + 1000;
    advanceTime(Math.max(0, time - server.getTime()));
  }

  /** Moves to the next slot if an operation might not end within this one. */
  function avoidSlotBoundary() {
    const latestEnd = server.getTime() + MAX_OPERATION_MS;
    advanceToSlot(Math.floor((latestEnd - startTime) / SLOT_MS));
  }

  function setPhoneOffset(offsetMs) {
    jest.setSystemTime(server.getTime() + offsetMs);
    server.setClockOffset(-offsetMs);
  }

  return { advanceTime, advanceToSlot, avoidSlotBoundary, setPhoneOffset };
}
