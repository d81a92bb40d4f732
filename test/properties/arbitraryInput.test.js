import fc from 'fast-check';
import {
  InputError,
  parseServerUrl,
} from '../../src/services/account/accountInput';
import { ExchangeError } from '../../src/services/exchange/ExchangeError';
import {
  mapCalendarPage,
  mapMessagePage,
  parseServiceResponse,
} from '../../src/services/exchange/responses';
import {
  classifyPage,
  getServiceErrorCode,
} from '../../src/services/exchange/responseStatus';
import { parsePageReport } from '../../src/services/webMail/pageReport';
import { buildFormReport } from '../support/records';
import {
  addressArbitrary,
  createDamagedJsonArbitrary,
  textArbitrary,
} from './inputArbitraries';

const RUN_COUNT = Number(process.env.INPUT_RUN_COUNT ?? 2000);
const ORIGIN = 'https://mail.contoso.com';
const SERVICE_URL = `${ORIGIN}/owa/service.svc?action=FindItem`;
const SIGN_IN_URL = `${ORIGIN}/owa/auth/logon.aspx`;
const TIME = '2027-01-12T10:00:00+00:00';

// It has the members of both a message and a calendar item.
const ITEM = {
  ItemId: { Id: 'AAMk', ChangeKey: 'CQAA' },
  Subject: 'Budget review',
  DateTimeReceived: TIME,
  IsRead: false,
  From: { Mailbox: { Name: 'Maya Chen' } },
  Start: TIME,
  End: TIME,
  IsAllDayEvent: false,
  AppointmentState: 3,
  Location: { DisplayName: 'Room 4B' },
};

const bodyArbitrary = createDamagedJsonArbitrary({
  Header: { ServerVersionInfo: { MajorVersion: 15, MinorVersion: 1 } },
  Body: {
    ResponseMessages: {
      Items: [
        {
          ResponseCode: 'NoError',
          RootFolder: {
            Items: [ITEM],
            IncludesLastItemInRange: true,
            TotalItemsInView: 1,
          },
        },
      ],
    },
  },
});

/** Returns `parse` with null in place of an `ErrorType`. Any other error fails the test. */
function catchTypedError(ErrorType, parse) {
  return input => {
    try {
      return parse(input);
    } catch (error) {
      if (error instanceof ErrorType) {
        return null;
      }
      throw error;
    }
  };
}

/** Asserts `verifyResult` for each input that `parse` does not refuse with null, and that both cases occur. */
function assertValidOrRefused(arbitrary, parse, verifyResult) {
  let acceptedCount = 0;
  fc.assert(
    fc.property(arbitrary, input => {
      const result = parse(input);
      if (result !== null) {
        acceptedCount += 1;
        verifyResult(result, input);
      }
    }),
    { seed: 1, numRuns: RUN_COUNT },
  );
  expect(acceptedCount / RUN_COUNT).toBeGreaterThan(0.05);
  expect(acceptedCount / RUN_COUNT).toBeLessThan(0.95);
}

it('turns any address into an HTTPS web mail URL or an InputError', () => {
  assertValidOrRefused(
    fc.record({
      serverAddress: addressArbitrary,
      signInType: fc.constantFrom('standard', 'federated'),
      username: fc.oneof(
        textArbitrary,
        addressArbitrary.map(address => `adavis@${address}`),
      ),
    }),
    catchTypedError(InputError, parseServerUrl),
    serverUrl =>
      expect(serverUrl).toMatch(/^https:\/\/[^\s/@?#]+\/owa\/[^\s/?#]*$/),
  );
});

it('turns any response body into messages or an ExchangeError', () => {
  assertValidOrRefused(
    bodyArbitrary,
    catchTypedError(ExchangeError, body =>
      mapMessagePage(parseServiceResponse(body).responseMessage),
    ),
    ({ messages }) =>
      messages.forEach(({ receivedAt, ...texts }) => {
        expect(Number.isFinite(receivedAt)).toBe(true);
        expect(texts).toEqual({
          id: expect.any(String),
          subject: expect.any(String),
          sender: expect.any(String),
        });
      }),
  );
});

it('turns any response body into calendar items or an ExchangeError', () => {
  assertValidOrRefused(
    bodyArbitrary,
    catchTypedError(ExchangeError, body =>
      mapCalendarPage(parseServiceResponse(body).responseMessage),
    ),
    ({ items }) =>
      items.forEach(item => {
        expect(Number.isFinite(item.end - item.start)).toBe(true);
        expect(item).toMatchObject({
          serverItemId: expect.any(String),
          subject: expect.any(String),
          location: expect.any(String),
          allDay: expect.any(Boolean),
        });
      }),
  );
});

it.each([
  ['service', response => getServiceErrorCode(response, SERVICE_URL) ?? 'ok'],
  ['page', response => Object.values(classifyPage(response, ORIGIN))[0]],
])(
  'classifies any %s response or throws an ExchangeError',
  (_, classifyResponse) => {
    assertValidOrRefused(
      fc.record({
        status: fc.oneof(fc.constant(200), fc.nat(599)),
        body: textArbitrary,
        finalUrl: fc.oneof(
          addressArbitrary,
          fc.constantFrom(SERVICE_URL, SIGN_IN_URL, undefined),
        ),
      }),
      catchTypedError(ExchangeError, classifyResponse),
      name => expect(name).toMatch(/^[a-zA-Z]+$/),
    );
  },
);

it("turns any page message into a report of its sender's origin or null", () => {
  assertValidOrRefused(
    fc.record({
      data: fc.oneof(
        createDamagedJsonArbitrary(
          buildFormReport(SIGN_IN_URL, { token: 'token', documentId: '1' }),
        ),
        fc.anything(),
      ),
      url: fc.oneof(fc.constant(ORIGIN), fc.option(addressArbitrary)),
    }),
    message => parsePageReport(message, 'token'),
    (report, { url }) =>
      expect(report).toMatchObject({
        token: 'token',
        origin: new URL(url).origin,
      }),
  );
});
