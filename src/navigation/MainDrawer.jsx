import { createDrawerNavigator } from '@react-navigation/drawer';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DrawerMenu from '../components/drawer/DrawerMenu';
import PermissionIntroSheet from '../components/PermissionIntroSheet';
import { useAppStore, useSetting } from '../hooks/useAppStore';
import AboutScreen from '../screens/AboutScreen';
import RemindersScreen from '../screens/RemindersScreen';
import SettingsScreen from '../screens/SettingsScreen';
import WebMailScreen from '../screens/WebMailScreen';
import { getAccountStopReason } from '../services/checks/skipReason';
import { radius, size } from '../theme/metrics';
import { useNotificationRouting } from './useNotificationRouting';

const DRAWER_WIDTH = 292;
const Drawer = createDrawerNavigator();

function renderDrawerMenu(props) {
  return <DrawerMenu {...props} />;
}

export default function MainDrawer() {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasSeenPermissionIntro = useSetting('hasSeenPermissionIntro');
  const canCheck = useAppStore(
    'account',
    ({ account }) => account !== null && !getAccountStopReason(account),
  );
  useNotificationRouting();

  return (
    <>
      <Drawer.Navigator
        drawerContent={renderDrawerMenu}
        // A detached web view can lose its page, and with it a draft.
        detachInactiveScreens={false}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: [
            styles.drawer,
            { width: Math.min(DRAWER_WIDTH + insets.left, width - size.row) },
          ],
        }}
      >
        {/* The server's page has horizontal swipes of its own. */}
        <Drawer.Screen
          name="WebMail"
          component={WebMailScreen}
          options={{ swipeEdgeWidth: 0 }}
        />
        <Drawer.Screen name="Reminders" component={RemindersScreen} />
        <Drawer.Screen name="Settings" component={SettingsScreen} />
        <Drawer.Screen name="About" component={AboutScreen} />
      </Drawer.Navigator>
      {canCheck && !hasSeenPermissionIntro && <PermissionIntroSheet />}
    </>
  );
}

const styles = StyleSheet.create({
  drawer: {
    borderTopRightRadius: radius.card,
    borderBottomRightRadius: radius.card,
    overflow: 'hidden',
  },
});
