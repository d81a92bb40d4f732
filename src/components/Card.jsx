import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radius, shadow } from '../theme/metrics';

export default function Card({ children, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadow.card,
    overflow: 'hidden',
  },
});
