import { createSessionStore } from './createSessionStore';
import { createUserDirectory } from './createUserDirectory';

const OFFICE_365_VERSION = '15.20.8314.15';

/** Everything that `reset()` discards. */
export function createServerState() {
  const settings = {
    version: '15.1.2507.39',
    clockOffsetMs: 0,
    previewClockOffsetMs: 0,
    latencyMs: 0,
    pageSizeLimit: 1000,
    signInMode: 'forms',
    signInInterruption: null,
    isOffice365: false,
    faultName: null,
    faultScope: 'all',
  };

  function getTime() {
    return Date.now() + settings.clockOffsetMs + settings.previewClockOffsetMs;
  }

  function getVersion() {
    return settings.isOffice365 ? OFFICE_365_VERSION : settings.version;
  }

  return {
    settings,
    getTime,
    getVersion,
    userDirectory: createUserDirectory(getTime),
    sessionStore: createSessionStore(getTime),
    pendingSignIns: new Map(),
    federationTokens: new Map(),
    requests: [],
    signInAttempts: [],
  };
}
