import { useServices } from '../../hooks/useServices';
import Notice from '../Notice';

const HINTS = {
  notifications: {
    title: 'Notification permission is off',
    android: 'Notifications',
    ios: 'Notifications',
  },
  calendar: {
    title: 'Calendar access is off',
    android: 'Permissions',
    ios: 'Calendars › Full Access',
  },
};

export default function PermissionHint({ permission }) {
  const { deviceInfo, linkOpener } = useServices().adapters;
  const hint = HINTS[permission];
  return (
    <Notice
      isInCard
      icon="lock-outline"
      title={hint.title}
      message={`Allow it in your phone's Settings › Apps › Postbell › ${hint[deviceInfo.platform]}.`}
      action={{
        label: 'Open phone settings',
        onPress: linkOpener.openAppSettings,
      }}
    />
  );
}
