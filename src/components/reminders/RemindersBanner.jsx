import { useNavigation } from '@react-navigation/native';
import { useAccount, useAppStore, useSetting } from '../../hooks/useAppStore';
import { getAccountStopReason } from '../../services/checks/skipReason';
import { canShowAlerts } from '../../services/settings/permissions';
import Banner from '../Banner';

/** Says why the list may be out of date, or why its events will not alert. */
export default function RemindersBanner() {
  const navigation = useNavigation();
  const account = useAccount();
  const remindersOn = useSetting('remindersOn');
  const isOnline = useAppStore('runtime', state => state.isOnline);
  const isBlocked = useAppStore(
    'runtime',
    ({ permissions }) => !canShowAlerts(permissions, 'reminder'),
  );
  const hasUpdateFailed = useAppStore(
    'checks',
    state => state.calendarUpdatedAt !== state.lastAttemptAt,
  );
  const statusAction = {
    label: 'Details',
    onPress: () => navigation.navigate('AlertStatus'),
  };

  if (!isOnline) {
    return (
      <Banner icon="cloud-off-outline" text="Offline, showing saved events" />
    );
  }
  if (hasUpdateFailed || getAccountStopReason(account)) {
    return (
      <Banner
        icon="sync-alert"
        text="This list may be out of date"
        action={statusAction}
      />
    );
  }
  if (!remindersOn) {
    return (
      <Banner
        icon="bell-off-outline"
        tone="primary"
        text="Reminders are off"
        action={{
          label: 'Open Settings',
          onPress: () => navigation.navigate('Settings'),
        }}
      />
    );
  }
  return (
    isBlocked && (
      <Banner
        icon="bell-off-outline"
        text="Your phone blocks these reminders"
        action={statusAction}
      />
    )
  );
}
