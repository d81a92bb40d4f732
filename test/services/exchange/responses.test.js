import {
  mapCalendarPage,
  mapMessagePage,
  parseServiceResponse,
} from '../../../src/services/exchange/responses';
import { getServiceErrorCode } from '../../../src/services/exchange/responseStatus';

const SERVICE_URL = 'https://mail.contoso.com/owa/service.svc?action=FindItem';
const ItemId = { Id: 'AAMk+/=', ChangeKey: 'CQAA' };
const TIMES = {
  Start: '2027-01-12T10:00:00+00:00',
  End: '2027-01-12T13:00:00+02:00',
};

function buildPage(...Items) {
  return {
    RootFolder: {
      Items,
      IncludesLastItemInRange: true,
      TotalItemsInView: Items.length,
    },
  };
}

it.each([
  ['<html>Maintenance</html>', 'invalidResponse'],
  ['{"Body":{"ResponseMessages":{"Items":[]}}}', 'invalidResponse'],
  [
    '{"Body":{"ResponseMessages":{"Items":[{"ResponseCode":"ErrorServerBusy"}]}}}',
    'throttled',
  ],
  [
    '{"Body":{"ResponseMessages":{"Items":[{"ResponseCode":"ErrorInternalServerError"}]}}}',
    'serverError',
  ],
])('rejects the body %s as %s', (body, code) => {
  expect(() => parseServiceResponse(body)).toThrow(
    expect.objectContaining({ code }),
  );
});

it.each([
  [440, SERVICE_URL, 'sessionEnded'],
  [449, SERVICE_URL, 'staleCanary'],
  [
    200,
    'https://mail.contoso.com/OWA/auth/logon.aspx?reason=0',
    'sessionEnded',
  ],
  [200, 'https://sts.contoso.com/adfs/ls/', 'sessionEnded'],
  [
    200,
    'https://mail.contoso.com/owa/auth/errorFE.aspx?httpCode=500',
    'staleCanary',
  ],
  [
    200,
    'https://mail.contoso.com/owa/auth/errorfe.aspx?inex=Microsoft.Mapi.MapiExceptionSessionLimit',
    'sessionLimit',
  ],
])('reads status %i from %s as %s', (status, finalUrl, expectedCode) => {
  expect(getServiceErrorCode({ status, finalUrl, body: '' }, SERVICE_URL)).toBe(
    expectedCode,
  );
});

it("uses the sender's address when there is no name", () => {
  const item = {
    ItemId,
    DateTimeReceived: '2027-01-12T09:00:00Z',
    From: { Mailbox: { EmailAddress: 'a@contoso.com' } },
  };

  expect(mapMessagePage(buildPage(item)).messages[0].sender).toBe(
    'a@contoso.com',
  );
});

it('omits a read message, whichever members it has', () => {
  expect(mapMessagePage(buildPage({ ItemId, IsRead: true })).messages).toEqual(
    [],
  );
});

it('maps a calendar item with null members and offset times', () => {
  const { items } = mapCalendarPage(
    buildPage({ ItemId, ...TIMES, IsAllDayEvent: null, Location: null }),
  );

  expect(items).toEqual([
    {
      serverItemId: 'AAMk+/=',
      changeKey: 'CQAA',
      subject: '',
      start: Date.parse('2027-01-12T10:00:00Z'),
      end: Date.parse('2027-01-12T11:00:00Z'),
      allDay: false,
      location: '',
      isMeeting: false,
    },
  ]);
});

it.each([
  { IsCancelled: true },
  { AppointmentState: 7 },
  { ResponseType: 'Decline' },
])('omits a calendar item with %j', members => {
  expect(
    mapCalendarPage(buildPage({ ItemId, ...TIMES, ...members })).items,
  ).toEqual([]);
});

it('rejects the whole calendar page if one item has no start', () => {
  expect(() => mapCalendarPage(buildPage({ ItemId, End: TIMES.End }))).toThrow(
    'item has no valid Start',
  );
});
