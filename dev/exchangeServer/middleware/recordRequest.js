import { setTimeout as sleep } from 'node:timers/promises';
import { PATHS } from '../urls';

const CREDENTIAL_FIELDS = {
  [PATHS.formsSignIn]: ['username', 'password'],
  [PATHS.proxySignIn]: ['username', 'password'],
  [PATHS.adfsSignIn]: ['UserName', 'Password'],
  [PATHS.entraSignIn]: ['login', 'passwd'],
};

function readCredentials(request) {
  const fieldNames = CREDENTIAL_FIELDS[request.path.toLowerCase()];
  if (request.method === 'POST' && fieldNames) {
    const [username, password] = fieldNames.map(name => request.body?.[name]);
    return { username, password };
  }
  const [scheme, token] = request.get('Authorization')?.split(' ') ?? [];
  if (scheme === 'Basic') {
    const [username, ...passwordParts] = Buffer.from(token, 'base64')
      .toString()
      .split(':');
    return { username, password: passwordParts.join(':') };
  }
  return null;
}

/** Returns the JSON of a service.svc call, or null if it is malformed. */
function parseEnvelope(request) {
  const urlPostData = request.get('X-OWA-UrlPostData');
  try {
    return JSON.parse(
      urlPostData ? decodeURIComponent(urlPostData) : request.body,
    );
  } catch {
    return null;
  }
}

/**
 * Logs the request, then waits for the listeners and the latency. Sets
 * `request.summary`, `request.envelope` and `request.signInAttempt`.
 */
export function recordRequest(context) {
  return async (request, response, next) => {
    const credentials = readCredentials(request);
    if (credentials) {
      request.signInAttempt = { ...credentials, isAccepted: false };
      context.signInAttempts.push(request.signInAttempt);
    }

    const action = request.get('Action');
    request.envelope = action ? parseEnvelope(request) : null;
    const { ParentFolderIds, FolderIds } = request.envelope?.Body ?? {};
    request.summary = {
      method: request.method,
      path: request.path,
      action,
      folder: (ParentFolderIds ?? FolderIds)?.[0]?.Id,
    };
    context.requests.push(request.summary);

    for (const listener of [...context.requestListeners]) {
      await listener(request.summary);
    }
    if (context.settings.latencyMs > 0) {
      await sleep(context.settings.latencyMs);
    }

    response.set({
      Date: new Date(context.getTime()).toUTCString(),
      'Cache-Control': 'no-cache, no-store',
    });
    next();
  };
}
