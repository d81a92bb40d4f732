import {
  getProductName,
  isSupportedVersion,
  RESOURCE_VERSION_PATTERN,
} from '../../src/services/account/serverVersion';
import { createServices } from '../../src/services/createServices';
import { parseServiceResponse } from '../../src/services/exchange/responses';
import { createFakeDevice } from '../adapters/createFakeDevice';
import { createNodeNetwork } from '../adapters/nodeNetwork';
import { saveStandardAccount } from '../saveStandardAccount';

/** Returns the version that a response reveals, as Setup reads it from the page. */
function findServerVersion({ body }) {
  try {
    return parseServiceResponse(body).serverVersion;
  } catch {
    return body.match(RESOURCE_VERSION_PATTERN)?.[1];
  }
}

/** Refuses all further requests once the server has shown a version that Setup rejects. */
function createVersionGuard(httpTransport) {
  let versionError = null;

  function throwIfUnsupported() {
    if (versionError) {
      throw versionError;
    }
  }

  async function sendRequest(request) {
    throwIfUnsupported();
    const response = await httpTransport.sendRequest(request);
    const version = findServerVersion(response);
    if (version && !isSupportedVersion(version)) {
      versionError = new Error(
        `Not version 2016: the server runs ${getProductName(version)} (version ${version})`,
      );
    }
    return response;
  }

  return { sendRequest, throwIfUnsupported };
}

/** Runs the app's services on a fake phone against the server in `input`. */
export async function createProbe(input) {
  const device = createFakeDevice();
  const { httpTransport, cookieJar } = createNodeNetwork();
  const versionGuard = createVersionGuard(httpTransport);
  const adapters = { ...device, cookieJar, httpTransport: versionGuard };
  const services = createServices(adapters, { allowLoopbackHttp: true });
  const { alertScheduler, deviceCalendar } = device;

  const { values, errors } = services.parseAccountInput({
    ...input,
    signInType: 'standard',
  });
  const [invalidField] = Object.keys(errors);
  if (invalidField) {
    throw new Error(`${invalidField}: ${errors[invalidField].message}`);
  }
  await saveStandardAccount(services, values, ['mailNotify', 'calendarCopy']);

  async function runCheck() {
    const earlierAlertCount = alertScheduler.postedAlerts.length;
    alertScheduler.fireDueAlerts();
    const { result, reason } = await services.runBackgroundCheck({
      trigger: 'manual',
    });
    versionGuard.throwIfUnsupported();
    return {
      status: services.stores.account.getAccount().status,
      postedAlerts: alertScheduler.postedAlerts
        .slice(earlierAlertCount)
        .map(({ title, body, lines }) => ({ title, body, lines })),
      scheduledAlerts: alertScheduler.scheduledAlerts.map(
        ({ title, body, fireAt }) => ({
          title,
          body,
          fireAt: new Date(fireAt).toISOString(),
        }),
      ),
      deviceEvents: deviceCalendar.events.map(
        ({ title, start, end, allDay, location }) => ({
          title,
          start,
          end,
          allDay,
          location,
        }),
      ),
      badgeCount: alertScheduler.badgeCount,
      result,
      reason,
    };
  }

  /** Frees the session, since Exchange limits how many a user can have. */
  function endSession() {
    adapters.httpTransport = httpTransport;
    return services.sessionCookies.endServerSession(values.serverUrl);
  }

  return { runCheck, endSession };
}
