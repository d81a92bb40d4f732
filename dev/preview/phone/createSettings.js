export const DEFAULT_SETTINGS = {
  platform: 'android',
  licenseResult: 'valid',
  notificationPermission: 'ask',
  calendarPermission: 'ask',
  canScheduleExact: true,
  isBatteryOptimized: false,
  isBackgroundRefreshOn: true,
  isOnline: true,
  hasCertificateError: false,
  hasFileViewer: true,
  hasSystemBars: false,
  isFullScreen: false,
  fontScale: 1,
  languageTag: 'en-GB',
  uses24HourClock: true,
};

/** 'ask' is a permission that the user grants when the app requests it. */
function describePermission(isGranted, promptAnswer) {
  if (isGranted) {
    return 'granted';
  }
  return promptAnswer ? 'ask' : 'denied';
}

function applySettings(device, settings) {
  const { alertScheduler, deviceCalendar } = device;
  const { notificationPermission, calendarPermission } = settings;
  const { languageTag, uses24HourClock } = settings;
  const isIos = settings.platform === 'ios';

  alertScheduler.setPromptAnswer(notificationPermission !== 'denied');
  alertScheduler.setPermissions({
    isAllowed: notificationPermission === 'granted',
    canScheduleExact: isIos || settings.canScheduleExact,
    isBatteryOptimized: !isIos && settings.isBatteryOptimized,
  });
  deviceCalendar.setPromptAnswer(calendarPermission !== 'denied');
  deviceCalendar.setPermission(calendarPermission === 'granted');
  device.backgroundScheduler.setAvailable(
    !isIos || settings.isBackgroundRefreshOn,
  );
  device.licenseChecker.setResult(settings.licenseResult);
  device.fileViewer.setHasViewer(settings.hasFileViewer);
  device.deviceInfo.setLocale({ languageTag, uses24HourClock });
  device.networkMonitor.setOnline(settings.isOnline);
  document.body.classList.toggle('has-system-bars', settings.hasSystemBars);
  document.body.classList.toggle('is-full-screen', settings.isFullScreen);
}

/** Presents the switches of the fake adapters as one flat object. */
export function createSettings(device, initialSettings) {
  let settings = initialSettings;
  applySettings(device, settings);

  function getSettings() {
    const { alertScheduler, deviceCalendar } = device;
    return {
      ...settings,
      notificationPermission: describePermission(
        alertScheduler.permissions.isAllowed,
        alertScheduler.promptAnswer,
      ),
      calendarPermission: describePermission(
        deviceCalendar.isPermitted,
        deviceCalendar.promptAnswer,
      ),
    };
  }

  function updateSettings(changes) {
    settings = { ...getSettings(), ...changes };
    applySettings(device, settings);
  }

  return { getSettings, updateSettings };
}
