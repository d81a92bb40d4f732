import { Linking } from 'react-native';

export const linkOpener = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};
