import { once } from 'node:events';
import { createServer } from 'node:http';
import { createNodeNetwork } from '../../dev/adapters/nodeNetwork';

let server;
let origin;

function handleRequest(request, response) {
  if (request.url === '/sign-in') {
    response.writeHead(302, {
      Location: '/echo',
      'Set-Cookie': ['session=1; Path=/; HttpOnly', 'client=2; Max-Age=3600'],
    });
    response.end();
  } else if (request.url === '/echo') {
    response.end(JSON.stringify(request.headers));
  }
}

async function createSignedInNetwork() {
  const network = createNodeNetwork();
  const response = await network.httpTransport.sendRequest({
    method: 'POST',
    url: `${origin}/sign-in`,
    body: 'username=adavis',
  });
  return { ...network, response };
}

beforeAll(async () => {
  server = createServer(handleRequest).listen(0, 'localhost');
  await once(server, 'listening');
  origin = `http://localhost:${server.address().port}`;
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

it('reports the URL after a redirect', async () => {
  const { response } = await createSignedInNetwork();

  expect(response.finalUrl).toBe(`${origin}/echo`);
});

it('sends the cookies and a browser user agent after a redirect', async () => {
  const { response } = await createSignedInNetwork();

  expect(JSON.parse(response.body)).toMatchObject({
    cookie: 'session=1; client=2',
    'user-agent': expect.stringContaining('Mobile Safari'),
  });
});

it('drops only the cookies without an expiry', async () => {
  const { cookieJar, dropSessionCookies } = await createSignedInNetwork();

  dropSessionCookies();

  expect(await cookieJar.getCookies(origin)).toMatchObject([
    { name: 'client' },
  ]);
});

it('restores the cookies that it returned', async () => {
  const { cookieJar } = await createSignedInNetwork();
  const savedCookies = await cookieJar.getCookies(origin);
  await cookieJar.clearCookies();

  await cookieJar.setCookies(origin, savedCookies);

  expect(await cookieJar.getCookies(origin)).toEqual(savedCookies);
});

it('times out when the server never answers', async () => {
  const { httpTransport } = createNodeNetwork();

  const request = httpTransport.sendRequest({
    method: 'GET',
    url: `${origin}/no-response`,
    timeoutMs: 50,
  });

  await expect(request).rejects.toThrow('timeout');
});
