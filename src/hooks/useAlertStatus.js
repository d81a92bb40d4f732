import { describeAlertStatus } from '../data/alertStatusText';
import { getAlertStatus } from '../services/checks/alertStatus';
import { useAccount, useAppStore } from './useAppStore';
import { useClock } from './useClock';
import { useServices } from './useServices';

/** Returns the alert status together with the text that describes it. */
export function useAlertStatus() {
  const { platform } = useServices().adapters.deviceInfo;
  const account = useAccount();
  const settings = useAppStore('settings');
  const checks = useAppStore('checks');
  const permissions = useAppStore('runtime', state => state.permissions);
  const isOnline = useAppStore('runtime', state => state.isOnline);
  const clock = useClock();

  const status = getAlertStatus({
    platform,
    account,
    settings,
    checks,
    permissions,
    isOnline,
    now: clock.now,
  });
  return { ...status, ...describeAlertStatus(status, clock) };
}
