import { useNavigation } from '@react-navigation/native';
import { showToast } from '../components/ToastHost';
import { describeCheck } from '../data/checkText';
import { useServices } from './useServices';

/** Returns the label and handler of each action that `getAlertStatus` can offer. */
export function useAlertActions() {
  const navigation = useNavigation();
  const {
    adapters,
    permissions,
    webMail,
    webSignIn,
    updateSettings,
    runBackgroundCheck,
  } = useServices();
  const openSystemSettings = screenName => () =>
    adapters.alertScheduler.openSettings(screenName);
  const openDrawerScreen = screen =>
    navigation.navigate('Main', { screen }, { pop: true });

  function signIn() {
    webMail.signIn();
    openDrawerScreen('WebMail');
  }

  async function retryTrialCheck() {
    if ((await webSignIn.retryTrialCheck()) === 'blocked') {
      showToast('Your server still blocks background checks');
    }
  }

  async function checkNow() {
    showToast(
      describeCheck(await runBackgroundCheck({ trigger: 'manual' })).title,
    );
  }

  return {
    openAccount: { label: 'Fix', run: () => navigation.navigate('Account') },
    signIn: { label: 'Sign in', run: signIn },
    retryTrialCheck: { label: 'Retry', run: retryTrialCheck },
    allowNotifications: { label: 'Allow', run: permissions.allowNotifications },
    openNotificationSettings: {
      label: 'Fix',
      run: openSystemSettings('notifications'),
    },
    openAlarmSettings: {
      label: 'Allow',
      run: openSystemSettings('exactAlarms'),
    },
    openBatterySettings: { label: 'Fix', run: openSystemSettings('battery') },
    openAppSettings: {
      label: 'Fix',
      run: () => adapters.linkOpener.openAppSettings(),
    },
    resumeAlerts: {
      label: 'Resume',
      run: () => updateSettings({ pausedUntil: null }),
    },
    openSettings: { label: 'Change', run: () => openDrawerScreen('Settings') },
    checkNow: { label: 'Retry', run: checkNow },
  };
}
