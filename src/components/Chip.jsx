import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';

export default function Chip({ icon, label, tone }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.chip, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} color={tone} size={16} />
      <AppText
        variant="label"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
