import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { TEST_LOGIN } from '../../dev/exchangeServer/testLogins';
import { createProbe } from '../../dev/probe/createProbe';
import { parseTime, parseTimestamp } from '../support/clock';
import { createFixture } from '../support/fixture';

function startProbeProcess(serverAddress) {
  const probeArguments = [
    '--server',
    serverAddress,
    '--username',
    TEST_LOGIN.username,
  ];
  return spawn('npm', ['run', '--silent', 'probe', '--', ...probeArguments], {
    env: { ...process.env, EXCHANGE_PASSWORD: TEST_LOGIN.password },
  });
}

it('prints a line at start and for each input line, then ends its session', async () => {
  const { server } = await createFixture();
  const probe = startProbeProcess(server.origin);
  const lines = createInterface({ input: probe.stdout });
  const [baselineLine] = await once(lines, 'line');
  server.addMessage({ subject: 'Budget review', senderName: 'Maya Chen' });

  probe.stdin.end('\n');
  const [[checkLine], [exitCode]] = await Promise.all([
    once(lines, 'line'),
    once(probe, 'exit'),
  ]);

  expect(JSON.parse(baselineLine)).toMatchObject({
    status: 'ok',
    postedAlerts: [],
  });
  expect(JSON.parse(checkLine).postedAlerts).toEqual([
    { title: 'Maya Chen', body: 'Budget review' },
  ]);
  expect({ exitCode, sessionCount: server.sessionCount }).toEqual({
    exitCode: 0,
    sessionCount: 0,
  });
});

it('exits with the cause of a wrong address', async () => {
  const probe = startProbeProcess('not an address');

  const [errorText, [exitCode]] = await Promise.all([
    text(probe.stderr),
    once(probe, 'exit'),
  ]);

  expect(errorText).toContain('That is not a web address');
  expect(exitCode).toBe(1);
});

it('reports reminders and device events', async () => {
  const { server } = await createFixture();
  server.addEvent({ subject: 'Stand-up', start: parseTime('10:00') });
  server.addEvent({
    subject: 'Offsite',
    isAllDay: true,
    start: '2027-01-13T23:00:00Z',
    end: '2027-01-14T23:00:00Z',
  });
  const probe = await createProbe({
    ...TEST_LOGIN,
    serverAddress: server.origin,
  });

  expect(await probe.runCheck()).toMatchObject({
    scheduledAlerts: [{ title: 'Stand-up', fireAt: parseTimestamp('09:45') }],
    deviceEvents: [
      { title: 'Stand-up', start: parseTimestamp('10:00'), allDay: false },
      { title: 'Offsite', start: '2027-01-14', allDay: true },
    ],
  });
});

it('sends no password to another Exchange version', async () => {
  const { server } = await createFixture();
  server.setVersion('15.2.1544.4');
  const probe = await createProbe({
    ...TEST_LOGIN,
    serverAddress: server.origin,
  });

  await expect(probe.runCheck()).rejects.toThrow('Not version 2016');
  expect(server.signInAttempts).toEqual([]);
});
