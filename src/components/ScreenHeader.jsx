import { useNavigation, useTheme } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size } from '../theme/metrics';
import AppText from './AppText';
import IconButton from './IconButton';

const EDGE_PADDING = 4;

/** The top bar. It starts with the menu in a drawer screen and Back elsewhere, or with `leading`. */
export default function ScreenHeader({ title, leading, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  function openDrawer() {
    Keyboard.dismiss();
    navigation.openDrawer();
  }

  const navigationButton = navigation.openDrawer ? (
    <IconButton icon="menu" label="Open menu" onPress={openDrawer} />
  ) : (
    <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
  );

  return (
    <View
      style={[
        styles.header,
        {
          minHeight: insets.top + size.row,
          paddingTop: insets.top,
          paddingLeft: insets.left + EDGE_PADDING,
          paddingRight: insets.right + EDGE_PADDING,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}
    >
      {leading ?? navigationButton}
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  title: { flexShrink: 0, marginHorizontal: 4 },
  actions: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
