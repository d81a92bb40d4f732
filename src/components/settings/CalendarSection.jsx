import { useAppStore } from '../../hooks/useAppStore';
import { usePermissionSetting } from '../../hooks/usePermissionSetting';
import Divider from '../Divider';
import Section from '../Section';
import SwitchRow from '../SwitchRow';
import CalendarTargetRow from './CalendarTargetRow';
import NotificationSwitch from './NotificationSwitch';
import PermissionHint from './PermissionHint';
import ReminderLeadRow from './ReminderLeadRow';

export default function CalendarSection() {
  const calendarCopy = usePermissionSetting('calendarCopy');
  const isRevoked = useAppStore(
    'calendar',
    state => state.copyProblem === 'permissionDenied',
  );
  return (
    <Section title="Calendar">
      <NotificationSwitch
        settingName="remindersOn"
        icon="bell-outline"
        title="Reminders"
      />
      <Divider />
      <ReminderLeadRow />
      <Divider />
      <SwitchRow
        icon="calendar-sync-outline"
        title="Copy to phone calendar"
        isOn={calendarCopy.isOn}
        onChange={calendarCopy.setIsOn}
      />
      {(calendarCopy.isDenied || isRevoked) && (
        <PermissionHint permission="calendar" />
      )}
      {calendarCopy.isSaved && !isRevoked && (
        <>
          <Divider />
          <CalendarTargetRow />
        </>
      )}
    </Section>
  );
}
