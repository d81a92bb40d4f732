import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../hooks/useAppStore';
import { getHost } from '../../utils/url';
import AppText from '../AppText';
import Logo from '../Logo';

const PADDING = 24;

export default function DrawerHeader() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top + 12,
          paddingLeft: insets.left + PADDING,
          backgroundColor: colors.brand,
        },
      ]}
    >
      <View style={styles.logo}>
        <Logo size={58} />
      </View>
      <AppText variant="title" color="onBrand" style={styles.name}>
        Postbell
      </AppText>
      <AppText variant="caption" color="onBrand" numberOfLines={1}>
        {account.username}
      </AppText>
      <AppText variant="caption" color="onBrandSecondary" numberOfLines={1}>
        {getHost(account.serverUrl)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingRight: PADDING, paddingBottom: 20 },
  logo: { marginLeft: -7 },
  name: { marginBottom: 6 },
});
