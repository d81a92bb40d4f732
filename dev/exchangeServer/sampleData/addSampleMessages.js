import moment from 'moment';
import { createPdf } from './createPdf';

const MESSAGES = [
  {
    age: { minutes: 12 },
    senderName: 'Priya Nair',
    subject: 'Q1 budget, ready for review',
    body: `Hi Alex,

The Q1 budget is attached, with a short agenda for today. Travel is down 8% and the two new hires start in March.

The live figures are at https://reports.example.com/q1

If anything looks wrong, call me on +44 20 7946 0958 or write to finance@contoso.com

Thanks,
Priya`,
    documents: [
      {
        title: 'Agenda',
        lines: ['1. Results of Q4', '2. Hiring plan', '3. Travel and events'],
      },
      {
        title: 'Q1 budget',
        lines: ['Salaries: 412,000', 'Travel: 36,800', 'Software: 58,250'],
        paddingLength: 2200000,
        transferDurationMs: 6000,
      },
    ],
  },
  {
    age: { minutes: 47 },
    senderName: 'Marcus Webb',
    subject: 'Northwind contract signed',
    body: 'Good news: Northwind signed for two years, starting next month. Could you set up the kick-off with their operations team?\n\nMarcus',
  },
  {
    age: { hours: 1, minutes: 35 },
    senderName: 'Sofia Lindqvist',
    subject: 'Slides for quarterly planning',
    body: 'I have cut the deck to twelve slides and moved the regional numbers to the front. Slide 7 still needs your forecast.\n\nSofia',
  },
  {
    age: { hours: 2, minutes: 20 },
    isRead: true,
    senderName: 'Service Desk',
    subject: 'Network maintenance on Saturday',
    body: 'Office Wi-Fi and the VPN will be unavailable on Saturday from 06:00 to 09:00. Mail is not affected.\n\nStatus updates: https://status.example.com',
  },
  {
    age: { hours: 18, minutes: 5 },
    isRead: true,
    senderName: 'Jonas Keller',
    subject: 'Munich office overview',
    body: 'Hello Alex,\n\nHere is the overview that you asked for. The lease ends in September, so we should decide by Easter.\n\nJonas',
    documents: [
      {
        name: 'Übersicht 1.pdf',
        title: 'Munich office',
        lines: ['Desks: 48', 'Meeting rooms: 5', 'Lease ends: 30 September'],
      },
    ],
  },
  {
    age: { hours: 22, minutes: 30 },
    isRead: true,
    senderName: 'Hannah Osei',
    subject: 'Re: Interview panel',
    body: 'That time works for me. I will take the technical part if you cover the team questions.\n\nHannah',
  },
  {
    age: { days: 2, hours: 1 },
    isRead: true,
    senderName: 'Travel Desk',
    subject: 'Your trip to Lisbon is booked',
    body: 'Your flights and two nights at the Hotel Miradouro are confirmed. The booking reference is K7Q2LM.',
  },
  {
    age: { days: 3, hours: 20 },
    isRead: true,
    senderName: 'Daniel Moreau',
    subject: 'Team lunch',
    body: 'I have booked the Lebanese place on the corner for nine of us. Tell me about any allergies.\n\nDaniel',
  },
  {
    age: { days: 5 },
    isRead: true,
    senderName: 'Emily Chen',
    subject: 'Customer survey results',
    body: 'Satisfaction rose to 4.6 out of 5. Faster support replies were the reason that people gave most often.\n\nEmily',
  },
];

function createAttachment({ name, transferDurationMs, ...document }) {
  return {
    name: name ?? `${document.title}.pdf`,
    contentType: 'application/pdf',
    content: createPdf(document),
    transferDurationMs,
  };
}

export function addSampleMessages(mailbox, now) {
  for (const { age, documents = [], ...fields } of MESSAGES) {
    mailbox.addMessage({
      ...fields,
      receivedAt: moment(now).subtract(age),
      attachments: documents.map(createAttachment),
    });
  }
}
