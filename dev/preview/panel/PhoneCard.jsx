import Card from './Card';
import SettingRow from './SettingRow';

const PLATFORMS = { android: 'Android', ios: 'iOS' };
const PERMISSIONS = {
  ask: 'Allow when asked',
  granted: 'Allowed',
  denied: 'Denied',
};
const LICENSE_RESULTS = {
  valid: 'Valid',
  invalid: 'Invalid',
  unknown: 'Unknown',
  hang: 'No answer',
};

const ROWS = [
  { name: 'platform', label: 'System', options: PLATFORMS },
  { name: 'isOnline', label: 'Online' },
  {
    name: 'notificationPermission',
    label: 'Notifications',
    options: PERMISSIONS,
  },
  {
    name: 'calendarPermission',
    label: 'Calendar access',
    options: PERMISSIONS,
  },
  { name: 'canScheduleExact', label: 'Exact alarms', platform: 'android' },
  {
    name: 'isBatteryOptimized',
    label: 'Battery optimisation',
    platform: 'android',
  },
  {
    name: 'isBackgroundRefreshOn',
    label: 'Background App Refresh',
    platform: 'ios',
  },
  { name: 'uses24HourClock', label: '24-hour clock' },
  { name: 'hasFileViewer', label: 'File viewer installed' },
  { name: 'hasCertificateError', label: 'Certificate error' },
  { name: 'licenseResult', label: 'Store license', options: LICENSE_RESULTS },
];

export default function PhoneCard({ phone }) {
  const settings = phone.getSettings();
  const rows = ROWS.filter(
    ({ platform }) => !platform || platform === settings.platform,
  );

  function changeSetting(name, value) {
    phone.updateSettings({ [name]: value });
    if (name === 'platform') {
      location.reload();
    } else if (name !== 'isOnline' && phone.getAppStatus() === 'foreground') {
      // A user leaves the app to reach the phone's settings, and then returns.
      phone.backgroundApp();
      phone.openApp();
    }
  }

  return (
    <Card title="Phone settings">
      {rows.map(({ name, label, options }) => (
        <SettingRow
          key={name}
          label={label}
          options={options}
          value={settings[name]}
          onChange={value => changeSetting(name, value)}
        />
      ))}
    </Card>
  );
}
