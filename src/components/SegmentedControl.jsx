import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/metrics';
import ToggleButton from './ToggleButton';

export default function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.primaryContainer }]}
    >
      {options.map(option => (
        <ToggleButton
          key={option.value}
          role="radio"
          label={option.label}
          isOn={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control },
  segment: { flexGrow: 1 },
});
