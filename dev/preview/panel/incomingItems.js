const MESSAGES = [
  {
    senderName: 'Priya Nair',
    subject: 'Budget review',
    body: 'Could you bring the headcount figures? Finance asked for them again.',
  },
  {
    senderName: 'Daniel Moreau',
    subject: 'Visitor at reception',
    body: 'Ms Tanaka from Northwind has arrived early. I have shown her to Room 2.',
  },
  {
    senderName: 'Emily Chen',
    subject: 'Draft of the newsletter',
    body: 'The draft is ready. I need your comments by the end of the week.',
  },
  {
    senderName: 'Marcus Webb',
    subject: 'Re: Kick-off dates',
    body: 'The 18th suits them best. Shall I send the invitation?',
  },
];

const MEETING_SUBJECTS = [
  'Design review',
  'Catch-up with Hannah',
  'Release planning',
  'Customer demo',
];

function createCycle(values) {
  let callCount = 0;
  return () => values[callCount++ % values.length];
}

export const getNextMessage = createCycle(MESSAGES);

export const getNextMeetingSubject = createCycle(MEETING_SUBJECTS);
