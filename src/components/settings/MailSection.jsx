import { useSetting } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import Divider from '../Divider';
import Section from '../Section';
import IntervalSetting from './IntervalSetting';
import NotificationSwitch from './NotificationSwitch';
import SettingSwitch from './SettingSwitch';

export default function MailSection() {
  const { platform } = useServices().adapters.deviceInfo;
  const showPreview = useSetting('showPreview');
  return (
    <Section title="Mail">
      <NotificationSwitch
        settingName="mailNotify"
        icon="email-outline"
        title="New-mail notifications"
      />
      <Divider />
      <IntervalSetting />
      <Divider />
      <SettingSwitch
        settingName="showPreview"
        icon="message-text-outline"
        title="Show sender and subject"
        detail={
          showPreview
            ? 'In new-mail notifications'
            : 'Notifications show only a count'
        }
      />
      {platform === 'android' && (
        <>
          <Divider />
          <SettingSwitch
            settingName="ledBlink"
            icon="led-on"
            title="Blink the light"
            detail="On phones that have one"
          />
        </>
      )}
    </Section>
  );
}
