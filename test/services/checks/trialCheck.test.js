import { runTrialCheck } from '../../../src/services/checks/trialCheck';
import { createSignedInFixture } from '../../support/fixture';

it.each([
  [null, 'ok'],
  ['blocked', 'blocked'],
  ['unauthorized', 'blocked'],
  ['serverError', 'unreachable'],
  ['throttled', 'unreachable'],
  ['connectionReset', 'unreachable'],
])(
  'reads the fault %s as %s, without signing in',
  async (fault, expectedResult) => {
    const { server, services } = await createSignedInFixture();
    server.setFault(fault, { scope: 'service' });

    const result = await runTrialCheck(services.adapters, server);

    expect(result).toBe(expectedResult);
    expect(server.signInAttempts).toHaveLength(1);
  },
);

it('reads a timeout as unreachable', async () => {
  const { server, services, httpTransport } = await createSignedInFixture();
  server.setFault('timeout');
  const sendRequest = request =>
    httpTransport.sendRequest({ ...request, timeoutMs: 20 });

  const result = await runTrialCheck(
    { ...services.adapters, httpTransport: { sendRequest } },
    server,
  );

  expect(result).toBe('unreachable');
});
