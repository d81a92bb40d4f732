import { useTheme } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeOfDay, setTimeOfDay } from '../../services/checks/offTime';
import { radius, size } from '../../theme/metrics';
import AppText from '../AppText';
import DateTimeDialog from '../DateTimeDialog';
import Touchable from '../Touchable';

// A day with no clock change in any zone, so that every time of day exists on it.
const REFERENCE_DAY = '2025-01-15';

/** Edits a time of day ('HH:mm') with the system's picker. */
export default function TimeField({
  label,
  value,
  note,
  dateFormatter,
  onChange,
}) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const time = setTimeOfDay(REFERENCE_DAY, value).toDate();
  const timeText = dateFormatter.formatTime(time);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <Touchable
        aria-label={[label, timeText, note].filter(Boolean).join(' ')}
        onPress={() => setIsOpen(true)}
        style={[styles.box, { borderColor: colors.outline }]}
      >
        <AppText>{timeText}</AppText>
        {note && (
          <AppText variant="caption" color="textSecondary">
            {note}
          </AppText>
        )}
      </Touchable>
      {isOpen && (
        <DateTimeDialog
          title={label}
          mode="time"
          initialValue={time}
          onChange={date => onChange(formatTimeOfDay(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: 4 },
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
    minHeight: size.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
