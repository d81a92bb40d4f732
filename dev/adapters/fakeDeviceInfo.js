import { USER_AGENTS } from './userAgents';

export function createFakeDeviceInfo({ platform, notifyChange }) {
  let locale = { languageTag: 'en-GB', uses24HourClock: true };

  return {
    platform,
    appVersion: '1.0.0',
    buildNumber: '1',
    userAgent: USER_AGENTS[platform],
    getLocale: () => locale,

    setLocale(changes) {
      locale = { ...locale, ...changes };
      notifyChange();
    },
  };
}
