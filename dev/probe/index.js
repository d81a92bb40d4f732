import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { createProbe } from './createProbe';

const USAGE =
  "Usage: EXCHANGE_PASSWORD=... npm run --silent probe -- --server mail.contoso.com --username 'CONTOSO\\adavis'";

async function main() {
  const { server, username } = parseArgs({
    options: { server: { type: 'string' }, username: { type: 'string' } },
  }).values;
  const password = process.env.EXCHANGE_PASSWORD;
  if (!server || !username || !password) {
    throw new Error(
      `--server, --username and EXCHANGE_PASSWORD are required\n${USAGE}`,
    );
  }

  const probe = await createProbe({
    serverAddress: server,
    username,
    password,
  });
  const printCheck = async () =>
    console.log(JSON.stringify(await probe.runCheck()));
  try {
    await printCheck();
    const lines = createInterface({ input: process.stdin })[
      Symbol.asyncIterator
    ]();
    while (!(await lines.next()).done) {
      await printCheck();
    }
  } finally {
    await probe.endSession();
  }
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
