import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import SheetProvider from './components/SheetProvider';
import ToastHost from './components/ToastHost';
import { ServicesContext } from './hooks/useServices';
import RootStack from './navigation/RootStack';
import { darkTheme, lightTheme } from './theme/themes';

export default function App({ services }) {
  const appearance = useStore(
    services.stores.settings,
    settings => settings.appearance,
  );
  const systemColorScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemColorScheme : appearance) === 'dark';

  useEffect(() => services.foreground.startForeground(), [services]);
  useEffect(() => {
    services.adapters.systemAppearance.setColorScheme(appearance);
  }, [services, appearance]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <NavigationContainer theme={isDark ? darkTheme : lightTheme}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <SheetProvider>
              <RootStack />
            </SheetProvider>
            <ToastHost />
          </NavigationContainer>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
