import { ensureDefaultCalendar } from '../calendar/defaultCalendar';

const PERMISSION_BY_SETTING = {
  mailNotify: 'notifications',
  remindersOn: 'notifications',
  calendarCopy: 'calendar',
};

export function canShowAlerts({ isAllowed, blockedKinds }, kind) {
  return isAllowed && !blockedKinds.includes(kind);
}

/** Reads what the phone allows, and turns on the settings that need a permission. */
export function createPermissions({ adapters, stores, updateSettings }) {
  const { alertScheduler, backgroundScheduler, deviceCalendar } = adapters;

  async function readPermissions() {
    const [alertPermissions, isBackgroundRefreshOn, hasCalendarAccess] =
      await Promise.all([
        alertScheduler.getPermissions({
          isLightOn: stores.settings.getState().ledBlink,
        }),
        backgroundScheduler.isAvailable(),
        deviceCalendar.hasPermission(),
      ]);
    return { ...alertPermissions, isBackgroundRefreshOn, hasCalendarAccess };
  }

  function setDenied(name, isDenied) {
    const otherNames = stores.runtime
      .getState()
      .deniedSettings.filter(deniedName => deniedName !== name);
    stores.runtime.setState({
      deniedSettings: isDenied ? [...otherNames, name] : otherNames,
    });
  }

  async function findCopyTarget() {
    const { targetCalendarId } = stores.settings.getState();
    const calendars = await deviceCalendar.getCalendars();
    return calendars.some(({ id }) => id === targetCalendarId)
      ? targetCalendarId
      : ensureDefaultCalendar(deviceCalendar);
  }

  async function turnOnSetting(name) {
    setDenied(name, false);
    const changes =
      name === 'calendarCopy'
        ? { targetCalendarId: await findCopyTarget() }
        : {};
    await updateSettings({ ...changes, [name]: true });
  }

  /** Also turns on a denied setting whose permission was granted in the phone's settings. */
  async function refreshPermissions() {
    const permissions = await readPermissions();
    stores.runtime.setState({ permissions });
    const isGranted = {
      notifications: permissions.isAllowed,
      calendar: permissions.hasCalendarAccess,
    };
    for (const name of stores.runtime.getState().deniedSettings) {
      if (isGranted[PERMISSION_BY_SETTING[name]]) {
        await turnOnSetting(name);
      }
    }
  }

  /**
   * Asks once for the permission that the settings `names` share. They turn on
   * if it is granted; otherwise they revert and are listed in `deniedSettings`.
   */
  async function enableSettings(...names) {
    const permissionOwner =
      PERMISSION_BY_SETTING[names[0]] === 'calendar'
        ? deviceCalendar
        : alertScheduler;
    const isGranted = await permissionOwner.requestPermission();
    await refreshPermissions();
    for (const name of names) {
      if (isGranted) {
        await turnOnSetting(name);
      } else {
        setDenied(name, true);
        await updateSettings({ [name]: false });
      }
    }
    return isGranted;
  }

  /** Prompts if the system still allows it, and otherwise opens the phone's settings. */
  async function allowNotifications() {
    if (!(await alertScheduler.requestPermission())) {
      await alertScheduler.openSettings('notifications');
    }
    await refreshPermissions();
  }

  return { refreshPermissions, enableSettings, allowNotifications };
}
