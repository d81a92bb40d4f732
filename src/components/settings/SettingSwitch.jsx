import { useSetting } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import SwitchRow from '../SwitchRow';

export default function SettingSwitch({ settingName, ...rowProps }) {
  const { updateSettings } = useServices();
  const isOn = useSetting(settingName);
  return (
    <SwitchRow
      isOn={isOn}
      onChange={value => updateSettings({ [settingName]: value })}
      {...rowProps}
    />
  );
}
