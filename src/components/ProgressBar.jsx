import { useTheme } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

export default function ProgressBar({ label, progress, style }) {
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[{ backgroundColor: colors.primaryContainer }, style]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percentage}%`, backgroundColor: colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { height: 3 },
});
