import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import { USER_AGENT } from './userAgent';

export const deviceInfo = {
  platform: Platform.OS,
  appVersion: getVersion(),
  buildNumber: getBuildNumber(),
  userAgent: USER_AGENT,
  getLocale: () => ({
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock,
  }),
};
