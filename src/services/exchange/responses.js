import * as v from 'valibot';
import { ExchangeError } from './ExchangeError';

const CANCELLED_STATE_BIT = 4;

const timeSchema = v.pipe(v.string(), v.transform(Date.parse), v.number());
const textSchema = v.nullish(v.string(), '');
const flagSchema = v.nullish(v.boolean(), false);
const itemIdSchema = v.object({ Id: v.string(), ChangeKey: textSchema });

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    Header: v.nullish(
      v.object({
        ServerVersionInfo: v.nullish(
          v.object({ MajorVersion: v.number(), MinorVersion: v.number() }),
        ),
      }),
    ),
    Body: v.object({
      ResponseMessages: v.object({
        Items: v.tuple([v.looseObject({ ResponseCode: v.string() })]),
      }),
    }),
  }),
);

const messageSchema = v.object({
  ItemId: itemIdSchema,
  Subject: textSchema,
  DateTimeReceived: timeSchema,
  IsRead: flagSchema,
  From: v.nullish(
    v.object({
      Mailbox: v.nullish(
        v.object({ Name: textSchema, EmailAddress: textSchema }),
      ),
    }),
  ),
});

const messagePageSchema = v.object({
  Items: v.array(messageSchema),
  IncludesLastItemInRange: v.boolean(),
  TotalItemsInView: v.number(),
});

const calendarItemSchema = v.object({
  ItemId: itemIdSchema,
  Subject: textSchema,
  Start: timeSchema,
  End: timeSchema,
  IsAllDayEvent: flagSchema,
  IsMeeting: flagSchema,
  IsCancelled: flagSchema,
  AppointmentState: v.nullish(v.number(), 0),
  ResponseType: textSchema,
  Location: v.nullish(v.object({ DisplayName: textSchema })),
});

const calendarPageSchema = v.object({
  Items: v.array(calendarItemSchema),
  IncludesLastItemInRange: v.boolean(),
});

const ERROR_CODES_BY_RESPONSE_CODE = new Map([
  ['ErrorServerBusy', 'throttled'],
  ['ErrorExceededFindCountLimit', 'tooManyItems'],
]);

function parseWithSchema(schema, value) {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) {
    // The issue's own message is not used, because it quotes mailbox content.
    const path = v.getDotPath(result.issues[0]) ?? 'its root';
    throw new ExchangeError(
      'invalidResponse',
      `response is invalid at ${path}`,
    );
  }
  return result.output;
}

/** Returns the response message and server version of a `service.svc` body. */
export function parseServiceResponse(body) {
  const { Header, Body } = parseWithSchema(envelopeSchema, body);
  const [responseMessage] = Body.ResponseMessages.Items;
  const { ResponseCode } = responseMessage;
  if (ResponseCode !== 'NoError') {
    throw new ExchangeError(
      ERROR_CODES_BY_RESPONSE_CODE.get(ResponseCode) ?? 'serverError',
      `ResponseCode must be NoError, got ${ResponseCode}`,
    );
  }
  const version = Header?.ServerVersionInfo;
  return {
    responseMessage,
    serverVersion: version
      ? `${version.MajorVersion}.${version.MinorVersion}`
      : null,
  };
}

/** Times in the result are milliseconds since the epoch. */
export function mapMessagePage(responseMessage) {
  const page = parseWithSchema(messagePageSchema, responseMessage.RootFolder);
  return {
    isLastPage: page.IncludesLastItemInRange,
    itemCount: page.Items.length,
    totalCount: page.TotalItemsInView,
    messages: page.Items.filter(item => !item.IsRead).map(item => ({
      id: item.ItemId.Id,
      subject: item.Subject,
      sender:
        item.From?.Mailbox?.Name || item.From?.Mailbox?.EmailAddress || '',
      receivedAt: item.DateTimeReceived,
    })),
  };
}

function isCancelledOrDeclined(item) {
  // eslint-disable-next-line no-bitwise
  const hasCancelledState = (item.AppointmentState & CANCELLED_STATE_BIT) !== 0;
  return (
    item.IsCancelled || hasCancelledState || item.ResponseType === 'Decline'
  );
}

/** Times in the result are milliseconds since the epoch. */
export function mapCalendarPage(responseMessage) {
  const page = parseWithSchema(calendarPageSchema, responseMessage.RootFolder);
  return {
    isComplete: page.IncludesLastItemInRange,
    itemCount: page.Items.length,
    items: page.Items.filter(item => !isCancelledOrDeclined(item)).map(
      item => ({
        serverItemId: item.ItemId.Id,
        changeKey: item.ItemId.ChangeKey,
        subject: item.Subject,
        start: item.Start,
        end: item.End,
        allDay: item.IsAllDayEvent,
        location: item.Location?.DisplayName.trim() ?? '',
        isMeeting: item.IsMeeting,
      }),
    ),
  };
}
