import { createFederationApp, createMailApp } from './createApps';
import { createControls } from './createControls';
import { listenOnLoopback } from './listenOnLoopback';
import { createServerState } from './state/createServerState';
import { PATHS } from './urls';

/**
 * Starts a fake Exchange 2016 server and a federated sign-in server.
 * `previewOrigin` may call both across origins and show their pages in its
 * fake web view.
 */
export async function startExchangeServer({
  mailPort = 0,
  federationPort = 0,
  previewOrigin,
  hasSampleData = false,
} = {}) {
  const context = {
    ...createServerState(),
    previewOrigin,
    requestListeners: new Set(),
  };
  const controls = createControls(context);
  const getUser = () => context.userDirectory.primaryUser;

  const [mailServer, federationServer] = await Promise.all([
    listenOnLoopback(createMailApp(context, controls), mailPort),
    listenOnLoopback(createFederationApp(context), federationPort),
  ]);
  context.origin = mailServer.origin;
  context.federationOrigin = federationServer.origin;

  if (hasSampleData) {
    controls.addSampleData();
  }

  const server = {
    origin: context.origin,
    serverUrl: context.origin + PATHS.webMail,
    federationOrigin: context.federationOrigin,
    getTime: () => context.getTime(),
    onRequest(listener) {
      context.requestListeners.add(listener);
      return () => context.requestListeners.delete(listener);
    },
    async close() {
      await Promise.all([mailServer.close(), federationServer.close()]);
    },
    get messages() {
      return getUser().mailbox.messages;
    },
    get sentMessages() {
      return getUser().mailbox.sentMessages;
    },
    get events() {
      return getUser().mailbox.events;
    },
    get requests() {
      return context.requests;
    },
    get signInAttempts() {
      return context.signInAttempts;
    },
    get sessionCount() {
      return context.sessionStore.countSessions(getUser());
    },
    get isLockedOut() {
      return getUser().isLockedOut;
    },
    get hasReachedSessionLimit() {
      return context.sessionStore.hasReachedLimit;
    },
  };
  return Object.assign(server, controls);
}
