import {
  renderForbiddenPage,
  renderMaintenancePage,
  renderUnauthorizedPage,
  renderUnavailablePage,
} from '../pages/statusPages';
import { sendServiceFault, ServiceFault } from '../service/errors';
import { PATHS, SESSION_LIMIT_URL } from '../urls';

const OVERSIZED_LENGTH = 11 * 1024 * 1024;
const TRUNCATED_BODY = '{"Body":{"ResponseMessages":{"Items":[{"RootFolder":{';

// These answer with JSON, which a page load never receives.
const JSON_FAULT_NAMES = ['truncated', 'throttled', 'oversized'];

function isServiceCall(request) {
  return request.path.toLowerCase() === PATHS.service;
}

function isFindItem({ summary }, folder) {
  return summary.action === 'FindItem' && summary.folder === folder;
}

const SCOPE_FILTERS = {
  all: request => request.path.toLowerCase() !== PATHS.error,
  service: isServiceCall,
  mail: request => isFindItem(request, 'inbox'),
  calendar: request => isFindItem(request, 'calendar'),
  signIn: request => Boolean(request.signInAttempt),
};

const FAULT_HANDLERS = {
  unauthorized(request, response) {
    response.status(401).sendPage(renderUnauthorizedPage());
  },
  timeout() {},
  connectionReset(request) {
    request.socket.resetAndDestroy();
  },
  truncated(request, response) {
    response.type('json').set('Content-Length', TRUNCATED_BODY.length * 2);
    response.write(TRUNCATED_BODY, () => request.socket.end());
  },
  throttled(request, response) {
    const message = 'The request was throttled. Retry after 299564 ms.';
    sendServiceFault(
      response,
      new ServiceFault('OverBudgetException', message),
    );
  },
  serverError(request, response) {
    response.status(503).sendPage(renderUnavailablePage());
  },
  htmlPage(request, response) {
    response.sendPage(renderMaintenancePage());
  },
  sessionLimit(request, response) {
    response.redirect(SESSION_LIMIT_URL);
  },
  oversized(request, response) {
    response.json({ Padding: 'x'.repeat(OVERSIZED_LENGTH) });
  },
  blocked(request, response, next) {
    const isFromMailPage = request.get('Sec-Fetch-Site') === 'same-origin';
    if (isFromMailPage || !isServiceCall(request)) {
      return next();
    }
    response.status(403).sendPage(renderForbiddenPage());
  },
};

/** Answers with the fault that `setFault` selected, if the request is in its scope. */
export function injectFault(context) {
  return (request, response, next) => {
    const { faultName, faultScope } = context.settings;
    const isExempt =
      JSON_FAULT_NAMES.includes(faultName) &&
      request.get('Sec-Fetch-Mode') === 'navigate';
    if (!faultName || isExempt || !SCOPE_FILTERS[faultScope](request)) {
      return next();
    }
    FAULT_HANDLERS[faultName](request, response, next);
  };
}
