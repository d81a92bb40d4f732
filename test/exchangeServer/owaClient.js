import createCookieFetch from 'fetch-cookie';
import { CookieJar } from 'tough-cookie';
import { startExchangeServer } from '../../dev/exchangeServer/startExchangeServer';
import { TEST_LOGIN } from '../../dev/exchangeServer/testLogins';

const servers = [];

afterEach(() => Promise.all(servers.splice(0).map(server => server.close())));

export function createObject(typeName, members) {
  return { __type: `${typeName}:#Exchange`, ...members };
}

export function createProperty(FieldURI) {
  return createObject('PropertyUri', { FieldURI });
}

export function createFindItemBody(folder, fieldUris = [], members = {}) {
  return createObject('FindItemRequest', {
    Traversal: 'Shallow',
    ItemShape: createObject('ItemResponseShape', {
      BaseShape: 'IdOnly',
      AdditionalProperties: fieldUris.map(createProperty),
    }),
    ParentFolderIds: [createObject('DistinguishedFolderId', { Id: folder })],
    ...members,
  });
}

export async function readResponseMessage(response) {
  return (await response.json()).Body.ResponseMessages.Items[0];
}

/** A minimal protocol client that shares no code with the app. */
export function createClient(server) {
  const cookieJar = new CookieJar();
  const fetchWithCookies = createCookieFetch(fetch, cookieJar);

  function sendRequest(url, options) {
    return fetchWithCookies(new URL(url, server.origin).href, options);
  }

  function postForm(url, fields, options) {
    const body = new URLSearchParams(fields);
    return sendRequest(url, { method: 'POST', body, ...options });
  }

  function signIn(fields, options) {
    const { username, password } = TEST_LOGIN;
    const destination = server.serverUrl;
    return postForm(
      '/owa/auth.owa',
      { destination, flags: 4, username, password, ...fields },
      options,
    );
  }

  function getCanary() {
    return cookieJar
      .getCookiesSync(server.serverUrl)
      .find(({ key }) => key === 'X-OWA-CANARY')?.value;
  }

  function callService({
    action = 'FindItem',
    body = createFindItemBody('inbox'),
    canary = getCanary() ?? '',
    zoneId = 'UTC',
    headers,
  } = {}) {
    const Header = createObject('JsonRequestHeaders', {
      RequestServerVersion: 'Exchange2013',
      TimeZoneContext: { TimeZoneDefinition: { Id: zoneId } },
    });
    return sendRequest(`/owa/service.svc?action=${action}`, {
      method: 'POST',
      headers: {
        Action: action,
        'Content-Type': 'application/json; charset=utf-8',
        'X-OWA-CANARY': canary,
        ...headers,
      },
      body: JSON.stringify(
        createObject(`${action}JsonRequest`, { Header, Body: body }),
      ),
    });
  }

  async function findItems(...bodyArguments) {
    const body = createFindItemBody(...bodyArguments);
    return readResponseMessage(await callService({ body }));
  }

  return { sendRequest, postForm, signIn, getCanary, callService, findItems };
}

export async function createFixture(serverOptions) {
  const server = await startExchangeServer(serverOptions);
  servers.push(server);
  return { server, client: createClient(server) };
}

export async function createSignedInFixture(serverOptions) {
  const fixture = await createFixture(serverOptions);
  await fixture.client.signIn();
  return fixture;
}
