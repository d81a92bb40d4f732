import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppStore } from '../hooks/useAppStore';
import AlertStatusScreen from '../screens/AlertStatusScreen';
import LicenseGateScreen from '../screens/LicenseGateScreen';
import LicensesScreen from '../screens/LicensesScreen';
import SetupScreen from '../screens/SetupScreen';
import MainDrawer from './MainDrawer';

const Stack = createStackNavigator();
// These replace each other at once, so no screen outlives the account that it shows.
const ROOT_SCREEN_OPTIONS = { animation: 'none' };

export default function RootStack() {
  const isReady = useAppStore(
    'runtime',
    state => state.licenseStatus === 'verified' && state.permissions !== null,
  );
  const hasAccount = useAppStore('account', state => state.account !== null);
  const prefersReducedMotion = useReducedMotion();

  return (
    <Stack.Navigator
      detachInactiveScreens={false}
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        animation: prefersReducedMotion ? 'none' : 'default',
      }}
    >
      {!isReady && (
        <Stack.Screen
          name="LicenseGate"
          component={LicenseGateScreen}
          options={ROOT_SCREEN_OPTIONS}
        />
      )}
      {isReady && !hasAccount && (
        <Stack.Screen
          name="Setup"
          component={SetupScreen}
          options={ROOT_SCREEN_OPTIONS}
        />
      )}
      {isReady && hasAccount && (
        <>
          <Stack.Screen
            name="Main"
            component={MainDrawer}
            options={ROOT_SCREEN_OPTIONS}
          />
          <Stack.Screen name="Account" component={SetupScreen} />
          <Stack.Screen name="AlertStatus" component={AlertStatusScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
