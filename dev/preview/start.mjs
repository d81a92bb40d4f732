import { createRequire } from 'node:module';
import { createServer } from 'vite';

// tsx compiles .js files to CommonJS, whose exports Node 20 cannot import by name.
const require = createRequire(import.meta.url);
const {
  startExchangeServer,
} = require('../exchangeServer/startExchangeServer');
const { TEST_LOGIN } = require('../exchangeServer/testLogins');

const port = Number(process.env.PORT ?? 18090);
const previewOrigin = `http://localhost:${port}`;

// Three ports of one host name are one site, so they share SameSite cookies.
const exchangeServer = await startExchangeServer({
  mailPort: port + 1,
  federationPort: port + 2,
  previewOrigin,
  hasSampleData: true,
});

process.env.VITE_SERVER_ORIGIN = exchangeServer.origin;
const viteServer = await createServer({
  root: import.meta.dirname,
  server: { host: '127.0.0.1', port, strictPort: true },
});
await viteServer.listen();

console.log(`
  Postbell preview  ${previewOrigin}

  Test login
    Server address  ${exchangeServer.serverUrl}
    Username        ${TEST_LOGIN.username}
    Password        ${TEST_LOGIN.password}
`);
