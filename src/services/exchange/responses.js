import * as v from 'valibot';
import { ExchangeError } from './ExchangeError';
import { mapCalendarItems, mapUnreadMessages } from './itemMapping';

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

const pageSchema = v.object({
  Items: v.array(v.unknown()),
  IncludesLastItemInRange: v.boolean(),
  TotalItemsInView: v.nullish(v.number(), 0),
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

export function mapMessagePage(responseMessage) {
  const page = parseWithSchema(pageSchema, responseMessage.RootFolder);
  return {
    isLastPage: page.IncludesLastItemInRange,
    itemCount: page.Items.length,
    totalCount: page.TotalItemsInView,
    messages: mapUnreadMessages(page.Items),
  };
}

export function mapCalendarPage(responseMessage) {
  const page = parseWithSchema(pageSchema, responseMessage.RootFolder);
  return {
    isComplete: page.IncludesLastItemInRange,
    itemCount: page.Items.length,
    items: mapCalendarItems(page.Items),
  };
}
