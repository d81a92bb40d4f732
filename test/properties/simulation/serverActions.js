import moment from 'moment';
import { TEST_LOGIN } from '../../../dev/exchangeServer/testLogins';
import { SLOT_MS } from './scenario';

const MESSAGE_INTERVAL_MS = 30;
const MEETING_DURATION_MS = 24 * SLOT_MS;

export function selectItem(items, index) {
  return items[index % items.length];
}

function changeMeeting(server, index, applyChange) {
  const meeting = selectItem(
    server.events.filter(({ end }) => Date.parse(end) > server.getTime()),
    index,
  );
  if (meeting) {
    applyChange(meeting.id);
  }
}

/** Starts are unique, so that "the earliest 50 reminders" has one answer. */
function findFreeTimes(server, slotOffset) {
  const usedStarts = new Set(server.events.map(event => event.start));
  let start = (Math.ceil(server.getTime() / SLOT_MS) + slotOffset) * SLOT_MS;
  while (usedStarts.has(new Date(start).toISOString())) {
    start += SLOT_MS;
  }
  return { start, end: start + MEETING_DURATION_MS, isAllDay: false };
}

export const SERVER_ACTIONS = {
  receiveMail({ server, clock }, { count }) {
    for (let index = 0; index < count; index += 1) {
      server.addMessage({ subject: `Message ${server.messages.length}` });
      clock.advanceTime(MESSAGE_INTERVAL_MS);
    }
  },

  readMail({ server }, { count }) {
    server.messages
      .filter(message => !message.isRead)
      .slice(-count)
      .forEach(({ id }) => server.markMessageRead(id));
  },

  createMeetings({ server }, { count, slotOffset }) {
    for (let index = 0; index < count; index += 1) {
      server.addEvent({
        subject: `Meeting ${server.events.length}`,
        location: 'Room 1',
        ...findFreeTimes(server, slotOffset),
      });
    }
  },

  createAllDayEvent({ server }, { dayOffset, dayCount }) {
    const start = moment(server.getTime())
      .startOf('day')
      .add(dayOffset, 'days');
    const end = start.clone().add(dayCount, 'days');
    // The fixed subject lets two events have identical content.
    server.addEvent({ subject: 'Leave', isAllDay: true, start, end });
  },

  moveMeeting({ server }, { index, slotOffset }) {
    changeMeeting(server, index, id =>
      server.updateEvent(id, findFreeTimes(server, slotOffset)),
    );
  },

  editMeeting({ server }, { index, changes }) {
    changeMeeting(server, index, id => server.updateEvent(id, changes));
  },

  deleteMeeting({ server }, { index }) {
    changeMeeting(server, index, server.deleteEvent);
  },

  expireSessions: ({ server }) => server.expireSessions(),

  invalidateCanary: ({ server }) => server.invalidateCanary(),

  changePassword({ server, user }) {
    user.password = `${TEST_LOGIN.password} pä€"\\&+% ${server.getTime()}`;
    server.changePassword(user.password);
  },
};
