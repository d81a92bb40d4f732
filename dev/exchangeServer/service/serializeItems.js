import moment from 'moment';

// AppointmentState is the sum of these flags.
const MEETING_FLAG = 1;
const RECEIVED_FLAG = 2;
const CANCELLED_FLAG = 4;

/** Exchange stores milliseconds but reports whole seconds. */
function formatTime(isoTime, { utcOffset }) {
  return moment(Date.parse(isoTime)).utcOffset(utcOffset).format();
}

function getAppointmentState({ isMeeting, isCancelled, responseType }) {
  return (
    (isMeeting ? MEETING_FLAG : 0) +
    (isMeeting && responseType !== 'Organizer' ? RECEIVED_FLAG : 0) +
    (isCancelled ? CANCELLED_FLAG : 0)
  );
}

function getCalendarItemType({ id, seriesId }) {
  if (!seriesId) {
    return 'Single';
  }
  return id === seriesId ? 'RecurringMaster' : 'Occurrence';
}

function serializeSubject({ subject }) {
  return subject === null ? {} : { Subject: subject };
}

function serializeSender({ senderName, senderAddress }) {
  const Mailbox = {
    Name: senderName,
    EmailAddress: senderAddress,
    RoutingType: 'SMTP',
  };
  return senderName === null ? {} : { From: { Mailbox } };
}

const MESSAGE_SERIALIZERS = {
  'item:Subject': serializeSubject,
  'item:DateTimeReceived': (message, shape) => ({
    DateTimeReceived: formatTime(message.receivedAt, shape),
  }),
  'item:HasAttachments': message => ({
    HasAttachments: message.attachments.length > 0,
  }),
  'message:From': serializeSender,
  'message:IsRead': message => ({ IsRead: message.isRead }),
};

const EVENT_SERIALIZERS = {
  'item:Subject': serializeSubject,
  'calendar:Start': (event, shape) => ({
    Start: formatTime(event.start, shape),
  }),
  'calendar:End': (event, shape) => ({ End: formatTime(event.end, shape) }),
  'calendar:IsAllDayEvent': event => ({ IsAllDayEvent: event.isAllDay }),
  'calendar:IsMeeting': event => ({ IsMeeting: event.isMeeting }),
  'calendar:CalendarItemType': event => ({
    CalendarItemType: getCalendarItemType(event),
  }),
  // Exchange accepts this name and returns nothing for it.
  'calendar:Location': () => ({}),
  'calendar:EnhancedLocation': event => ({
    Location: {
      DisplayName: event.location,
      IdType: 'Unknown',
      LocationType: 'Default',
      PostalAddress: { Type: 'Home', LocationSource: 'None' },
    },
  }),
  'calendar:IsCancelled': (event, { fieldUris }) =>
    fieldUris.includes('calendar:AppointmentState')
      ? { IsCancelled: event.isCancelled }
      : {},
  'calendar:AppointmentState': event => ({
    AppointmentState: getAppointmentState(event),
  }),
  'calendar:MyResponseType': event => ({ ResponseType: event.responseType }),
  'calendar:LegacyFreeBusyStatus': event => ({
    FreeBusyType: event.isAllDay || event.isCancelled ? 'Free' : 'Busy',
  }),
};

export const ITEM_FIELD_URIS = Object.keys({
  ...MESSAGE_SERIALIZERS,
  ...EVENT_SERIALIZERS,
});

function serializeItem(item, shape, typeName, serializers) {
  return Object.assign(
    {
      __type: `${typeName}:#Exchange`,
      ItemId: { ChangeKey: item.changeKey, Id: item.id },
    },
    ...shape.fieldUris.map(fieldUri => serializers[fieldUri]?.(item, shape)),
  );
}

/** `shape` is `{ fieldUris, utcOffset }`; no other property is returned. */
export function serializeMessage(message, shape) {
  const typeName = message.isInvitation ? 'MeetingRequest' : 'Message';
  return serializeItem(message, shape, typeName, MESSAGE_SERIALIZERS);
}

export function serializeEvent(event, shape) {
  return serializeItem(event, shape, 'CalendarItem', EVENT_SERIALIZERS);
}
