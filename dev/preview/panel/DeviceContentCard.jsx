import Card from './Card';
import { formatDateTime, sortByStart } from './dates';
import ItemList from './ItemList';

function saveFile({ fileName, bytes }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function describeReminder({ title, fireAt, isExact }) {
  return {
    title,
    detail: `${formatDateTime(fireAt)}${isExact ? '' : ' · may be late'}`,
  };
}

export default function DeviceContentCard({ device }) {
  const {
    alertScheduler,
    deviceCalendar,
    fileDownloader,
    fileViewer,
    linkOpener,
  } = device;
  const openedTargets = [
    ...linkOpener.openedUrls,
    ...alertScheduler.openedSettings.map(name => `Phone settings: ${name}`),
    ...Array(linkOpener.appSettingsOpenCount).fill('Phone settings: Postbell'),
  ];

  function describeEvent({ title, start, allDay, calendarId }) {
    const calendar = deviceCalendar.calendars.find(
      ({ id }) => id === calendarId,
    );
    return {
      title,
      detail: `${formatDateTime(start, allDay)} · ${calendar.title}`,
    };
  }

  function describeDownload(file) {
    const isOpened = fileViewer.openedPaths.includes(file.path);
    return {
      title: file.fileName,
      detail: `${file.bytes.length.toLocaleString()} bytes${isOpened ? ' · opened' : ''}`,
      action: {
        icon: 'download-outline',
        label: `Save ${file.fileName}`,
        onPress: () => saveFile(file),
      },
    };
  }

  return (
    <Card title="On the phone">
      <ItemList
        title="Scheduled reminders"
        items={alertScheduler.scheduledAlerts}
        describeItem={describeReminder}
      />
      <ItemList
        title="Device calendar"
        items={sortByStart(deviceCalendar.events)}
        describeItem={describeEvent}
      />
      <ItemList
        title="Downloads"
        items={fileDownloader.downloads}
        describeItem={describeDownload}
      />
      <ItemList
        title="Opened links"
        items={openedTargets}
        describeItem={title => ({ title })}
      />
    </Card>
  );
}
