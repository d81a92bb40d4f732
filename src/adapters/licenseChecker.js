import { getInstallerPackageName } from 'react-native-device-info';

// App Review installs with a sandbox receipt, which reads as TestFlight.
const STORE_INSTALLERS = ['com.android.vending', 'AppStore', 'TestFlight'];

export const licenseChecker = {
  async check() {
    try {
      const installer = await getInstallerPackageName();
      return STORE_INSTALLERS.includes(installer) ? 'valid' : 'invalid';
    } catch {
      return 'unknown';
    }
  },
};
