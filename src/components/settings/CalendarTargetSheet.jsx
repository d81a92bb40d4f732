import { useSetting } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import {
  ensureDefaultCalendar,
  isDefaultCalendar,
} from '../../services/calendar/defaultCalendar';
import OptionSheet from '../OptionSheet';
import { showToast } from '../ToastHost';

const NEW_CALENDAR_OPTION = {
  value: 'new',
  label: 'New Postbell calendar',
  detail: 'Only on this phone',
};

export default function CalendarTargetSheet({ calendars, onClose }) {
  const { adapters, updateSettings } = useServices();
  const targetCalendarId = useSetting('targetCalendarId');
  const options = calendars.map(({ id, title, accountName, isLocal }) => ({
    value: id,
    label: title,
    detail: isLocal ? NEW_CALENDAR_OPTION.detail : `Syncs with ${accountName}`,
  }));

  async function selectCalendar(value) {
    const calendarId =
      value === NEW_CALENDAR_OPTION.value
        ? await ensureDefaultCalendar(adapters.deviceCalendar)
        : value;
    if (calendarId === null) {
      showToast('This phone has no local calendars. Choose another one.');
    } else {
      updateSettings({ targetCalendarId: calendarId });
    }
  }

  return (
    <OptionSheet
      title="Copy events to"
      subtitle="A calendar that syncs also sends your work events to its account."
      options={
        calendars.some(isDefaultCalendar)
          ? options
          : [NEW_CALENDAR_OPTION, ...options]
      }
      value={targetCalendarId}
      onChange={selectCalendar}
      onClose={onClose}
    />
  );
}
