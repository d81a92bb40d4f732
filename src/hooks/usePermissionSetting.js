import { useState } from 'react';
import { useAppStore, useSetting } from './useAppStore';
import { useServices } from './useServices';

/** Drives the switch of a setting that needs a permission. It is on while the phone asks. */
export function usePermissionSetting(name) {
  const { permissions, updateSettings } = useServices();
  const isSaved = useSetting(name);
  const isDenied = useAppStore('runtime', state =>
    state.deniedSettings.includes(name),
  );
  const [isAsking, setIsAsking] = useState(false);

  async function setIsOn(isOn) {
    if (!isOn) {
      setIsAsking(false);
      await updateSettings({ [name]: false });
      return;
    }
    setIsAsking(true);
    await permissions.enableSettings(name).finally(() => setIsAsking(false));
  }

  return { isOn: isSaved || isAsking, isSaved, isDenied, setIsOn };
}
