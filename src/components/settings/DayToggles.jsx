import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { radius, size } from '../../theme/metrics';
import AppText from '../AppText';
import ToggleButton from '../ToggleButton';

const DAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export default function DayToggles({ label, days, onChange }) {
  const isCompact = useIsCompact();

  function toggleDay(day) {
    onChange(
      days.includes(day)
        ? days.filter(otherDay => otherDay !== day)
        : [...days, day].sort(),
    );
  }

  return (
    <View role="group" aria-label={label}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.days}>
        {DAYS_FROM_MONDAY.map(day => (
          <ToggleButton
            key={day}
            role="checkbox"
            aria-label={DAY_NAMES[day]}
            accessibilityHint={label}
            label={DAY_NAMES[day][0]}
            isOn={days.includes(day)}
            cornerRadius={radius.pill}
            hitSlop={3}
            style={!isCompact && styles.sharedWidth}
            onPress={() => toggleDay(day)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sharedWidth: {
    flex: 1,
    aspectRatio: 1,
    minWidth: 0,
    minHeight: 0,
    maxWidth: size.row,
  },
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 2,
    marginHorizontal: -6,
  },
});
