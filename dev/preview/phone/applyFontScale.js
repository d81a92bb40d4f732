import { Dimensions } from 'react-native';

/** Simulates the system's text size, which react-native-web always reports as 1. */
export function applyFontScale(fontScale) {
  const reportFontScale = () =>
    Object.assign(Dimensions.get('window'), { fontScale });

  document.body.style.setProperty('--font-scale', fontScale);
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
