import {
  createFindItemBody,
  createFixture,
  createSignedInFixture,
} from './owaClient';

describe('faults', () => {
  it.each([
    ['unauthorized', 401, 'Unauthorized'],
    ['throttled', 500, 'OverBudgetException'],
    ['serverError', 503, 'Service Unavailable'],
    ['htmlPage', 200, 'Planned maintenance'],
    ['sessionLimit', 200, 'TooManyObjectsOpenedException'],
    ['blocked', 403, 'Forbidden'],
  ])('%s answers %i', async (faultName, expectedStatus, expectedText) => {
    const { server, client } = await createSignedInFixture();
    server.setFault(faultName);

    const response = await client.callService();

    expect(response.status).toBe(expectedStatus);
    expect(await response.text()).toContain(expectedText);
  });

  it.each([
    ['connectionReset', 'fetch failed'],
    ['truncated', 'terminated'],
  ])('%s breaks the connection', async (faultName, expectedMessage) => {
    const { server, client } = await createSignedInFixture();
    server.setFault(faultName);

    await expect(client.findItems('inbox')).rejects.toThrow(expectedMessage);
  });

  it('oversized answers with over 10 MB', async () => {
    const { server, client } = await createSignedInFixture();
    server.setFault('oversized');

    const response = await client.callService();

    expect((await response.text()).length).toBeGreaterThan(10 * 1024 * 1024);
  });

  it('blocked allows a call from the mail page', async () => {
    const { server, client } = await createSignedInFixture();
    server.setFault('blocked');

    const response = await client.callService({
      headers: { 'Sec-Fetch-Site': 'same-origin' },
    });

    expect(response.status).toBe(200);
  });

  it.each([
    ['inbox', 200],
    ['calendar', 503],
  ])(
    'in the calendar scope, answers %s with %i',
    async (folder, expectedStatus) => {
      const { server, client } = await createSignedInFixture();
      server.setFault('serverError', { scope: 'calendar' });

      const response = await client.callService({
        body: createFindItemBody(folder),
      });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('records a password POST that a fault answers', async () => {
    const { server, client } = await createFixture();
    server.setFault('serverError', { scope: 'signIn' });

    await client.signIn();

    expect(server.signInAttempts).toMatchObject([{ isAccepted: false }]);
  });
});

describe('request observation', () => {
  it('logs the action and the folder of a call', async () => {
    const { server, client } = await createSignedInFixture();

    await client.findItems('calendar');

    expect(server.requests.at(-1)).toEqual({
      method: 'POST',
      path: '/owa/service.svc',
      action: 'FindItem',
      folder: 'calendar',
    });
  });

  it('awaits a listener before it handles the request', async () => {
    const { server, client } = await createSignedInFixture();
    server.onRequest(async () => {
      await new Promise(setImmediate);
      server.addMessage();
    });

    const { RootFolder } = await client.findItems('inbox');

    expect(RootFolder.Items).toHaveLength(1);
  });

  it('sends its own clock in the Date header', async () => {
    const { server, client } = await createFixture();
    server.setClockOffset(Date.parse('2030-05-06T07:00:00Z') - Date.now());

    const response = await client.sendRequest('/owa/');

    expect(response.headers.get('Date')).toContain('06 May 2030 07:00');
  });
});
