import { Appearance } from 'react-native';

export const systemAppearance = {
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme);
  },
};
