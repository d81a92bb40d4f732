import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/metrics';
import Icon from './Icon';

/** An icon in a tinted circle. `tone` is 'primary', 'success', 'warning' or 'error'. */
export default function IconBadge({ icon, tone, size = 40 }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          backgroundColor: colors[`${tone}Container`],
        },
      ]}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.53)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
