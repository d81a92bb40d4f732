import moment from 'moment';

export const SAMPLE_JOIN_URL =
  'https://teams.microsoft.com/l/meetup-join/19%3ameeting_NzQ4ZTk1%40thread.v2/0';

const SLOT_MS = 15 * 60 * 1000;

export function addSampleEvents(mailbox, now) {
  const getSlot = index => (Math.ceil(now / SLOT_MS) + index) * SLOT_MS;
  const getDayTime = (days, hours = 0) =>
    moment(now).add(days, 'days').startOf('day').add(hours, 'hours');

  const events = [
    {
      subject: 'Budget review',
      start: getSlot(2),
      end: getSlot(6),
      location: 'Room 4B',
      body: 'We will go through the Q1 budget line by line. Please read the agenda first.',
    },
    {
      subject: 'Supplier call',
      organizerName: 'Marcus Webb',
      start: getSlot(7),
      location: SAMPLE_JOIN_URL,
      body: 'Delivery dates and prices for the spring order.',
    },
    {
      subject: 'Quarterly planning with the regional sales leads',
      organizerName: 'Sofia Lindqvist',
      start: getDayTime(1, 12),
      end: getDayTime(1, 13.5),
      location: 'Head office, 3rd floor',
      responseType: 'Tentative',
    },
    {
      subject: 'Company offsite',
      organizerName: 'People Team',
      start: getDayTime(2),
      isAllDay: true,
      location: 'Riverside Conference Centre',
    },
    {
      subject: 'Weekly wrap-up',
      organizerName: 'Daniel Moreau',
      start: getDayTime(3, 16),
      location: 'Kitchen',
    },
  ];
  events.forEach(event => mailbox.addEvent(event));

  mailbox.addRecurringEvent({
    subject: 'Team stand-up',
    organizerName: 'Hannah Osei',
    start: getDayTime(1, 9),
    end: getDayTime(1, 9.25),
    occurrenceCount: 3,
  });
}
