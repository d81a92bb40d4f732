// Exchange's default limit on the items of one response.
export const MAX_ITEM_COUNT = 1000;

const MESSAGE_FIELDS = [
  'item:Subject',
  'item:DateTimeReceived',
  'message:From',
  'message:IsRead',
];

const CALENDAR_FIELDS = [
  'item:Subject',
  'calendar:Start',
  'calendar:End',
  'calendar:IsAllDayEvent',
  'calendar:IsMeeting',
  // calendar:Location returns nothing.
  'calendar:EnhancedLocation',
  // IsCancelled is returned only together with AppointmentState.
  'calendar:IsCancelled',
  'calendar:AppointmentState',
  'calendar:MyResponseType',
];

// The server rejects an object whose first key is not __type.
function buildObject(typeName, members) {
  return { __type: `${typeName}:#Exchange`, ...members };
}

function buildProperty(fieldUri) {
  return buildObject('PropertyUri', { FieldURI: fieldUri });
}

function buildFolderIds(folderName) {
  return [buildObject('DistinguishedFolderId', { Id: folderName })];
}

function buildComparison(operator, fieldUri, value) {
  return buildObject(operator, {
    Item: buildProperty(fieldUri),
    FieldURIOrConstant: buildObject('FieldURIOrConstantType', {
      Item: buildObject('Constant', { Value: value }),
    }),
  });
}

function buildRequest(action, members) {
  const envelope = buildObject(`${action}JsonRequest`, {
    Header: buildObject('JsonRequestHeaders', {
      RequestServerVersion: 'Exchange2013',
      TimeZoneContext: buildObject('TimeZoneContext', {
        TimeZoneDefinition: buildObject('TimeZoneDefinitionType', {
          Id: 'UTC',
        }),
      }),
    }),
    Body: buildObject(`${action}Request`, members),
  });
  return { action, body: JSON.stringify(envelope) };
}

function buildFindItemRequest(folderName, fieldUris, members) {
  return buildRequest('FindItem', {
    Traversal: 'Shallow',
    ItemShape: buildObject('ItemResponseShape', {
      BaseShape: 'IdOnly',
      AdditionalProperties: fieldUris.map(buildProperty),
    }),
    ParentFolderIds: buildFolderIds(folderName),
    ...members,
  });
}

function formatServerTime(time) {
  return new Date(time).toISOString().replace(/\.\d+Z$/, 'Z');
}

export function buildUnreadMessagesRequest({ since, offset }) {
  return buildFindItemRequest('inbox', MESSAGE_FIELDS, {
    Paging: buildObject('IndexedPageView', {
      BasePoint: 'Beginning',
      Offset: offset,
      MaxEntriesReturned: MAX_ITEM_COUNT,
    }),
    Restriction: buildObject('RestrictionType', {
      Item: buildObject('And', {
        Items: [
          buildComparison('IsEqualTo', 'message:IsRead', 'false'),
          buildComparison(
            'IsGreaterThanOrEqualTo',
            'item:DateTimeReceived',
            formatServerTime(since),
          ),
        ],
      }),
    }),
    SortOrder: [
      buildObject('SortResults', {
        Order: 'Descending',
        Path: buildProperty('item:DateTimeReceived'),
      }),
    ],
  });
}

export function buildCalendarRequest({ start, end }) {
  return buildFindItemRequest('calendar', CALENDAR_FIELDS, {
    Paging: buildObject('CalendarPageView', {
      StartDate: formatServerTime(start),
      EndDate: formatServerTime(end),
      MaxEntriesReturned: MAX_ITEM_COUNT,
    }),
  });
}

export function buildInboxFolderRequest() {
  return buildRequest('GetFolder', {
    FolderShape: buildObject('FolderResponseShape', {
      BaseShape: 'IdOnly',
      AdditionalProperties: ['UnreadCount', 'TotalCount'].map(buildProperty),
    }),
    FolderIds: buildFolderIds('inbox'),
  });
}
