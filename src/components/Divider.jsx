import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';

export default function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: spacing.page },
});
