import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { useClock } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { getOffPeriod } from '../../services/checks/offTime';
import { spacing } from '../../theme/metrics';
import FieldMessage from '../FieldMessage';
import DayToggles from './DayToggles';
import TimeField from './TimeField';

function describeNextPeriod(settings, { now, dateFormatter }) {
  const period = getOffPeriod({ ...settings, pausedUntil: null }, now);
  const formatBoundary = time =>
    `${dateFormatter.formatDay(time, now)} ${dateFormatter.formatTime(time)}`;
  if (!period) {
    return 'No day is chosen, so checks never stop.';
  }
  if (period.end === null) {
    return 'Every day is off, so no checks run.';
  }
  return period.start === now
    ? `Off now, until ${formatBoundary(period.end)}`
    : `Next off time: ${formatBoundary(period.start)} until ${formatBoundary(period.end)}`;
}

export default function OffTimeSchedule() {
  const { updateSettings } = useServices();
  const settings = useAppStore('settings');
  const clock = useClock();
  const [isRefused, setIsRefused] = useState(false);

  function changeWindow(changes) {
    const { offStart, offEnd } = { ...settings, ...changes };
    setIsRefused(offStart === offEnd);
    if (offStart !== offEnd) {
      updateSettings(changes);
    }
  }

  return (
    <View style={styles.schedule}>
      <View style={styles.times}>
        <TimeField
          label="From"
          value={settings.offStart}
          dateFormatter={clock.dateFormatter}
          onChange={offStart => changeWindow({ offStart })}
        />
        <TimeField
          label="Until"
          value={settings.offEnd}
          note={settings.offEnd < settings.offStart ? 'next day' : null}
          dateFormatter={clock.dateFormatter}
          onChange={offEnd => changeWindow({ offEnd })}
        />
      </View>
      {isRefused && (
        <FieldMessage error="Start and end can't be the same time. For a full day, use Whole days off." />
      )}
      <DayToggles
        label="Starts on"
        days={settings.offDays}
        onChange={offDays => updateSettings({ offDays })}
      />
      <DayToggles
        label="Whole days off"
        days={settings.wholeDaysOff}
        onChange={wholeDaysOff => updateSettings({ wholeDaysOff })}
      />
      <FieldMessage hint={describeNextPeriod(settings, clock)} />
    </View>
  );
}

const styles = StyleSheet.create({
  schedule: {
    gap: 12,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
  },
  times: { flexDirection: 'row', gap: 12 },
});
