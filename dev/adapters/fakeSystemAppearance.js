export function createFakeSystemAppearance({ notifyChange }) {
  const systemAppearance = {
    colorScheme: 'system',
    setColorScheme(colorScheme) {
      systemAppearance.colorScheme = colorScheme;
      notifyChange();
    },
  };
  return systemAppearance;
}
