import moment from 'moment';
import { getLocalSpan } from '../../services/calendar/agenda';
import { formatSubject } from '../../utils/text';
import Button from '../Button';
import Row from '../Row';
import Sheet from '../Sheet';
import SheetRows from '../SheetRows';

/** The stored details of an event, for when its page cannot be loaded. */
export default function EventSheet({ event, clock, onClose }) {
  const { formatDate, formatTime } = clock.dateFormatter;
  const { start, end } = getLocalSpan(event);
  // The end is exclusive.
  const dates = new Set([
    formatDate(start),
    formatDate(Math.max(start, end - 1)),
  ]);

  return (
    <Sheet
      title={formatSubject(event.subject)}
      subtitle="You are offline. These details are saved on this phone."
      onClose={onClose}
    >
      <SheetRows>
        <Row
          icon="clock-outline"
          title={
            event.allDay
              ? 'All day'
              : `${formatTime(start)} – ${formatTime(end)}`
          }
          detail={[...dates].join(' – ')}
        />
        {event.location !== '' && (
          <Row icon="map-marker-outline" title={event.location} />
        )}
        {moment(event.reminderAt).isAfter(clock.now) && (
          <Row
            icon="bell-outline"
            title={`Alert at ${formatTime(event.reminderAt)}`}
          />
        )}
      </SheetRows>
      <Button label="Done" variant="tonal" onPress={onClose} />
    </Sheet>
  );
}
