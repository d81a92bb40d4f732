import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { darkColors, lightColors } from './colors';

function extendTheme(theme, colors) {
  return { ...theme, colors: { ...theme.colors, ...colors } };
}

export const lightTheme = extendTheme(DefaultTheme, lightColors);
export const darkTheme = extendTheme(DarkTheme, darkColors);
