import moment from 'moment';
import { useAppStore } from '../../hooks/useAppStore';
import { useClock } from '../../hooks/useClock';
import { getMorning, isPaused } from '../../services/checks/offTime';
import AlertStatusCard from '../alertStatus/AlertStatusCard';
import Button from '../Button';
import Row from '../Row';
import Sheet from '../Sheet';
import SheetRows from '../SheetRows';

export default function PauseSheet({
  onPause,
  onPickDate,
  onOpenStatus,
  onClose,
}) {
  const settings = useAppStore('settings');
  const { now, dateFormatter } = useClock();
  const inOneHour = moment(now).add(1, 'hour');
  const tomorrowMorning = getMorning(settings, moment(now).add(1, 'day'));
  const describeEnd = time =>
    `Ends ${dateFormatter.formatDay(time, now)} at ${dateFormatter.formatTime(time)}`;

  return (
    <Sheet
      title="Pause alerts"
      subtitle="Checks stop. Reminders that are already set still ring."
      onClose={onClose}
    >
      <AlertStatusCard onPress={onOpenStatus} />
      {isPaused(settings, now) && (
        <Button label="Resume alerts" onPress={() => onPause(null)} />
      )}
      <SheetRows>
        <Row
          icon="timer-sand"
          title="For 1 hour"
          detail={describeEnd(inOneHour)}
          onPress={() => onPause(inOneHour)}
        />
        <Row
          icon="weather-sunset-up"
          title="Until tomorrow morning"
          detail={describeEnd(tomorrowMorning)}
          onPress={() => onPause(tomorrowMorning)}
        />
        <Row
          icon="calendar-month-outline"
          title="Until a date"
          detail="Choose the day you are back"
          onPress={onPickDate}
        />
      </SheetRows>
    </Sheet>
  );
}
