import { useAppStore } from '../../hooks/useAppStore';
import { usePermissionSetting } from '../../hooks/usePermissionSetting';
import SwitchRow from '../SwitchRow';
import PermissionHint from './PermissionHint';

/** The switch of a setting that needs the notification permission. */
export default function NotificationSwitch({ settingName, icon, title }) {
  const { isOn, isSaved, isDenied, setIsOn } =
    usePermissionSetting(settingName);
  const isAllowed = useAppStore(
    'runtime',
    state => state.permissions.isAllowed,
  );
  return (
    <>
      <SwitchRow icon={icon} title={title} isOn={isOn} onChange={setIsOn} />
      {!isAllowed && (isDenied || isSaved) && (
        <PermissionHint permission="notifications" />
      )}
    </>
  );
}
