import {
  createFindItemBody,
  createObject,
  createProperty,
  createSignedInFixture,
  readResponseMessage,
} from './owaClient';

const getSubjects = ({ RootFolder }) =>
  RootFolder.Items.map(item => item.Subject);

function createComparison(typeName, fieldUri, Value) {
  return createObject(typeName, {
    Item: createProperty(fieldUri),
    FieldURIOrConstant: { Item: createObject('Constant', { Value }) },
  });
}

describe('request validation', () => {
  it.each([
    [
      '__type after another key',
      { Traversal: 'Shallow', ...createFindItemBody('inbox') },
      'MemberAccessException',
    ],
    [
      'paging without __type',
      createFindItemBody('inbox', [], { Paging: { Offset: 0 } }),
      'MemberAccessException',
    ],
    [
      'a FieldURI without its prefix',
      createFindItemBody('inbox', ['Subject']),
      'SerializationException',
    ],
  ])('answers 500 to %s', async (_, body, expectedException) => {
    const { client } = await createSignedInFixture();

    const response = await client.callService({ body });

    expect(response.status).toBe(500);
    expect((await response.json()).Body.ExceptionName).toBe(expectedException);
  });

  it('reports an unknown folder in a response message', async () => {
    const { client } = await createSignedInFixture();

    expect(await client.findItems('archive')).toMatchObject({
      ResponseClass: 'Error',
      ResponseCode: 'ErrorFolderNotFound',
    });
  });
});

describe('FindItem in the Inbox', () => {
  it('returns only the requested properties', async () => {
    const { server, client } = await createSignedInFixture();
    const { id, changeKey } = server.addMessage({ subject: 'Budget review' });

    const { RootFolder } = await client.findItems('inbox', ['item:Subject']);

    expect(RootFolder.Items).toEqual([
      {
        __type: 'Message:#Exchange',
        ItemId: { ChangeKey: changeKey, Id: id },
        Subject: 'Budget review',
      },
    ]);
  });

  it('gives ids of 152 characters that need URL encoding', async () => {
    const { server } = await createSignedInFixture();

    expect(server.addMessage().id).toMatch(/^(?=.*\+)(?=.*\/).{151}=$/);
  });

  it('omits an absent subject and sender', async () => {
    const { server, client } = await createSignedInFixture();
    server.addMessage({ subject: null, senderName: null });

    const { RootFolder } = await client.findItems('inbox', [
      'item:Subject',
      'message:From',
    ]);

    expect(Object.keys(RootFolder.Items[0])).toEqual(['__type', 'ItemId']);
  });

  it('applies every condition of a restriction', async () => {
    const { server, client } = await createSignedInFixture();
    const receivedAt = '2027-01-08T09:00:00Z';
    server.addMessage({ subject: 'Old', receivedAt: '2027-01-08T08:59:59Z' });
    server.addMessage({ subject: 'Read', receivedAt, isRead: true });
    server.addMessage({ subject: 'New', receivedAt });
    const Items = [
      createComparison('IsEqualTo', 'message:IsRead', 'false'),
      createComparison(
        'IsGreaterThanOrEqualTo',
        'item:DateTimeReceived',
        receivedAt,
      ),
    ];

    const result = await client.findItems('inbox', ['item:Subject'], {
      Restriction: { Item: createObject('And', { Items }) },
    });

    expect(getSubjects(result)).toEqual(['New']);
  });

  it('sorts before it pages, and caps the page size', async () => {
    const { server, client } = await createSignedInFixture();
    server.addMessage({ subject: 'Second', receivedAt: 2000 });
    server.addMessage({ subject: 'First', receivedAt: 1000 });
    server.addMessage({ subject: 'Third', receivedAt: 3000 });
    server.setPageSizeLimit(1);

    const result = await client.findItems('inbox', ['item:Subject'], {
      Paging: createObject('IndexedPageView', {
        Offset: 1,
        MaxEntriesReturned: 50,
      }),
      SortOrder: [
        { Order: 'Descending', Path: createProperty('item:DateTimeReceived') },
      ],
    });

    expect(result.RootFolder).toMatchObject({
      IncludesLastItemInRange: false,
      IndexedPagingOffset: 2,
      TotalItemsInView: 3,
      Items: [{ Subject: 'Second' }],
    });
  });

  it.each([
    ['UTC', '2027-01-08T09:03:11Z'],
    ['India Standard Time', '2027-01-08T14:33:11+05:30'],
  ])('formats whole seconds in the zone %s', async (zoneId, expectedTime) => {
    const { server, client } = await createSignedInFixture();
    server.addMessage({ receivedAt: '2027-01-08T09:03:11.900Z' });
    const body = createFindItemBody('inbox', ['item:DateTimeReceived']);

    const response = await client.callService({ body, zoneId });

    const { RootFolder } = await readResponseMessage(response);
    expect(RootFolder.Items[0].DateTimeReceived).toBe(expectedTime);
  });
});

describe('GetFolder', () => {
  it('counts the messages of the Inbox', async () => {
    const { server, client } = await createSignedInFixture();
    server.addMessage();
    server.addMessage({ isRead: true });
    const body = createObject('GetFolderRequest', {
      FolderShape: {
        BaseShape: 'IdOnly',
        AdditionalProperties: ['UnreadCount', 'TotalCount'].map(createProperty),
      },
      FolderIds: [createObject('DistinguishedFolderId', { Id: 'inbox' })],
    });

    const response = await client.callService({ action: 'GetFolder', body });

    const { Folders } = await readResponseMessage(response);
    expect(Folders).toMatchObject([{ TotalCount: 2, UnreadCount: 1 }]);
  });
});

describe('GetFileAttachment', () => {
  async function downloadAttachment(encodeId) {
    const { server, client } = await createSignedInFixture();
    const { attachments } = server.addMessage({
      attachments: [
        {
          name: 'Übersicht 1.pdf',
          content: 'abcdefg',
          transferDurationMs: 200,
        },
      ],
    });
    return client.sendRequest(
      `/owa/service.svc/s/GetFileAttachment?id=${encodeId(attachments[0].id)}&X-OWA-CANARY=${client.getCanary()}`,
    );
  }

  it('streams the content under a percent-encoded file name', async () => {
    const response = await downloadAttachment(encodeURIComponent);

    expect(response.headers.get('Content-Disposition')).toBe(
      'attachment; filename="%C3%9Cbersicht%201.pdf"',
    );
    expect(await response.text()).toBe('abcdefg');
  });

  it('answers an unencoded id with an HTML page and status 200', async () => {
    const response = await downloadAttachment(String);

    expect(response.status).toBe(200);
    expect(response.headers.get('Content-Type')).toContain('text/html');
  });
});
