import { inspect } from 'node:util';
import { TEST_LOGIN } from '../../../dev/exchangeServer/testLogins';

// Every password of a scenario starts with the test login's, which neither URL
// nor JSON encoding changes. Exchange's cadata cookie also holds the password.
const SECRET_PATTERN = new RegExp(`${TEST_LOGIN.password}|cadata`);

/** Searches the parameters of every adapter call and log call for a secret. */
export function createSecretOracle({ server, verifyEqual }) {
  function verifyNoSecret(destination, text) {
    const [secret] = text.match(SECRET_PATTERN) ?? [];
    verifyEqual('secrets', `secret in ${destination}`, secret, undefined);
  }

  function canReceiveSecret({ name, parameters: [parameter] }) {
    return (
      name === 'credentialStorage.setSecret' ||
      name === 'cookieJar.setCookies' ||
      parameter?.url === `${server.serverUrl}auth.owa`
    );
  }

  const listeners = {
    callStart(call) {
      if (!canReceiveSecret(call)) {
        verifyNoSecret(call.name, JSON.stringify(call.parameters));
      }
    },
    log(parameters) {
      verifyNoSecret('a log', inspect(parameters, { depth: null }));
    },
  };

  return { listeners };
}
