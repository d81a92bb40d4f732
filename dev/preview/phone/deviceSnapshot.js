const PERSISTENT_FIELDS = {
  alertScheduler: [
    'postedAlerts',
    'shownAlerts',
    'scheduledAlerts',
    'badgeCount',
  ],
  backgroundScheduler: ['intervalMin'],
  deviceCalendar: ['calendars', 'events'],
  linkOpener: ['openedUrls'],
};

/** Returns what a phone keeps when the app's process ends, as JSON-safe data. */
export function captureDevice(device) {
  const adapterEntries = Object.entries(PERSISTENT_FIELDS).map(
    ([adapterName, keys]) => [
      adapterName,
      Object.fromEntries(keys.map(key => [key, device[adapterName][key]])),
    ],
  );
  return {
    storage: device.keyValueStorage.getEntries(),
    secrets: device.credentialStorage.getEntries(),
    adapterFields: Object.fromEntries(adapterEntries),
  };
}

/** Advances the fake calendar's id counter past every restored id. */
function reserveCalendarIds(deviceCalendar) {
  const { calendars, events } = deviceCalendar;
  const highestId = Math.max(
    ...[...calendars, ...events].map(({ id }) => Number(id) || 0),
  );
  const time = new Date().toISOString();
  for (let count = 0; count < highestId; count += 1) {
    deviceCalendar.removeEvent(
      deviceCalendar.addUserEvent(calendars[0].id, { start: time, end: time }),
    );
  }
}

export async function restoreDevice(
  device,
  { storage = {}, secrets = {}, adapterFields = {} },
) {
  for (const [key, value] of Object.entries(storage)) {
    device.keyValueStorage.setItem(key, value);
  }
  for (const [name, value] of Object.entries(secrets)) {
    await device.credentialStorage.setSecret(name, value);
  }
  for (const [adapterName, fields] of Object.entries(adapterFields)) {
    Object.assign(device[adapterName], fields);
  }
  reserveCalendarIds(device.deviceCalendar);
}
