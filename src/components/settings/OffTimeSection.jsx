import { useSetting } from '../../hooks/useAppStore';
import Divider from '../Divider';
import Section from '../Section';
import OffTimeSchedule from './OffTimeSchedule';
import SettingSwitch from './SettingSwitch';

export default function OffTimeSection() {
  const offTimeOn = useSetting('offTimeOn');
  return (
    <Section title="Off time">
      <SettingSwitch
        settingName="offTimeOn"
        icon="moon-waning-crescent"
        title="Off time"
        detail="No background checks. You can still open your mail."
      />
      {offTimeOn && (
        <>
          <Divider />
          <OffTimeSchedule />
        </>
      )}
    </Section>
  );
}
