import { useEffect, useState } from 'react';
import { useAppStore, useSetting } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import LinkRow from '../LinkRow';
import Notice from '../Notice';
import CalendarTargetSheet from './CalendarTargetSheet';

export default function CalendarTargetRow() {
  const { deviceCalendar } = useServices().adapters;
  const targetCalendarId = useSetting('targetCalendarId');
  const isTargetMissing = useAppStore(
    'calendar',
    state => state.copyProblem === 'targetMissing',
  );
  const [calendars, setCalendars] = useState(null);
  // There is no default target on a phone without a local calendar source.
  const [isOpen, setIsOpen] = useState(targetCalendarId === null);
  const openSheet = () => setIsOpen(true);

  useEffect(() => {
    deviceCalendar.getCalendars().then(setCalendars, () => setCalendars([]));
  }, [deviceCalendar, targetCalendarId, isTargetMissing, isOpen]);

  return (
    <>
      <LinkRow
        icon="calendar-outline"
        title="Calendar"
        value={
          isTargetMissing
            ? 'None'
            : calendars?.find(({ id }) => id === targetCalendarId)?.title
        }
        onPress={openSheet}
      />
      {isTargetMissing && (
        <Notice
          isInCard
          title={
            targetCalendarId === null
              ? 'No calendar is chosen'
              : 'That calendar was deleted'
          }
          message="Events are not being copied. Reminders still work."
          action={{ label: 'Choose a calendar', onPress: openSheet }}
        />
      )}
      {isOpen && calendars && (
        <CalendarTargetSheet
          calendars={calendars}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
