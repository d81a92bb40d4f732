import moment from 'moment';
import { SAMPLE_JOIN_URL } from '../../exchangeServer/sampleData/addSampleEvents';
import Button from './Button';
import Card from './Card';
import { formatDateTime, sortByStart } from './dates';
import { getNextMeetingSubject, getNextMessage } from './incomingItems';
import ItemList from './ItemList';

const MEETING_DELAY_MIN = 30;

export default function MailboxCard({ server, status }) {
  function addMeeting(location) {
    server.sendCommand('addEvent', {
      subject: getNextMeetingSubject(),
      start: moment().add(MEETING_DELAY_MIN, 'minutes').startOf('minute'),
      location,
    });
  }

  function describeMeeting({ id, subject, start, isAllDay }) {
    const deleteMeeting = () => server.sendCommand('deleteEvent', id);
    return {
      title: subject,
      detail: formatDateTime(start, isAllDay),
      action: {
        icon: 'trash-can-outline',
        label: `Delete ${subject}`,
        onPress: deleteMeeting,
      },
    };
  }

  return (
    <Card title="Mailbox">
      <div className="buttons">
        <Button
          icon="email-plus-outline"
          label="Send mail"
          onPress={() => server.sendCommand('addMessage', getNextMessage())}
        />
        <Button
          icon="calendar-plus"
          label="Add meeting"
          onPress={() => addMeeting('Room 2')}
        />
        <Button
          icon="video-plus-outline"
          label="Add online meeting"
          onPress={() => addMeeting(SAMPLE_JOIN_URL)}
        />
      </div>
      <ItemList
        title="Meetings on the server"
        items={sortByStart(status.events)}
        describeItem={describeMeeting}
      />
    </Card>
  );
}
