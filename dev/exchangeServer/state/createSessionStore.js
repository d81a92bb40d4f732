import { SESSION_COOKIE_NAMES } from '../cookies';
import { createCanary, createToken } from './identifiers';

const MAX_SESSIONS_PER_USER = 16;
const IDLE_TIMEOUT_MS = 6 * 60 * 60 * 1000;
const VALID_CANARY_COUNT = 20;

export function createSessionStore(getTime) {
  let sessions = [];
  let hasReachedLimit = false;

  function getLiveSessions() {
    const cutoff = getTime() - IDLE_TIMEOUT_MS;
    sessions = sessions.filter(session => session.lastUsedAt > cutoff);
    return sessions;
  }

  function countSessions(user) {
    return getLiveSessions().filter(session => session.user === user).length;
  }

  /** Returns null if `user` already has the maximum number of sessions. */
  function createSession(user) {
    if (countSessions(user) >= MAX_SESSIONS_PER_USER) {
      hasReachedLimit = true;
      return null;
    }
    const session = {
      user,
      cookies: SESSION_COOKIE_NAMES.map(name => ({
        name,
        value: createToken(),
      })),
      canaries: [],
      lastUsedAt: getTime(),
    };
    sessions.push(session);
    return session;
  }

  function findSession(requestCookies) {
    return getLiveSessions().find(({ cookies }) =>
      cookies.every(({ name, value }) => requestCookies[name] === value),
    );
  }

  function rotateCanary(session) {
    const canary = createCanary();
    session.canaries = [...session.canaries, canary].slice(-VALID_CANARY_COUNT);
    return canary;
  }

  return {
    countSessions,
    createSession,
    findSession,
    rotateCanary,
    endSession(session) {
      sessions = sessions.filter(candidate => candidate !== session);
    },
    endAllSessions() {
      sessions = [];
    },
    invalidateCanaries() {
      sessions.forEach(session => Object.assign(session, { canaries: [] }));
    },
    get hasReachedLimit() {
      return hasReachedLimit;
    },
  };
}
