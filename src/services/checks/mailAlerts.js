import { Mutex } from 'async-mutex';
import moment from 'moment';
import {
  buildMailAlert,
  buildTestAlert,
  getMailFingerprint,
  MAIL_ALERT_ID,
} from '../alerts/mailAlert';
import { selectNewMessages } from './newMessages';

/** Keeps the one mail notification, the badge and MailState in agreement. */
export function createMailAlerts({ adapters, stores }) {
  const { alertScheduler } = adapters;
  const mutex = new Mutex();

  /** Tells whether the notification is shown, and saves an update that was posted but not saved. */
  async function recoverShownAlert() {
    const shownAlerts = await alertScheduler.getShownAlerts();
    const shownAlert = shownAlerts.find(alert => alert.id === MAIL_ALERT_ID);
    const { pendingUpdate } = stores.mail.getState();
    if (
      pendingUpdate &&
      shownAlert?.data.fingerprint ===
        getMailFingerprint(pendingUpdate.shownItemIds)
    ) {
      stores.mail.setState(pendingUpdate);
    }
    return Boolean(shownAlert);
  }

  function showMessages(messages, { isSilent }) {
    if (messages.length === 0) {
      return alertScheduler.cancel(MAIL_ALERT_ID);
    }
    return alertScheduler.post({
      ...buildMailAlert(messages, stores.settings.getState()),
      isSilent,
    });
  }

  /** Applies a response of `fetchUnreadMessages` and returns the number of new messages. */
  function applyUnreadMessages(response, signal) {
    return mutex.runExclusive(async () => {
      const isAlertShown = await recoverShownAlert();
      if (signal.aborted || !stores.settings.getState().mailNotify) {
        return 0;
      }
      const mailState = stores.mail.getState();
      const { newMessages, alertMessages, update } = selectNewMessages(
        mailState,
        response,
        { isAlertShown },
      );
      const hasNewMessages = newMessages.length > 0;
      if (
        hasNewMessages ||
        alertMessages.length !== mailState.shownItemIds.length ||
        mailState.pendingUpdate
      ) {
        stores.mail.setState({ pendingUpdate: update });
        await showMessages(alertMessages, { isSilent: !hasNewMessages });
        // Messages count as seen only after the post, so an interruption loses none.
        stores.mail.setState(update);
        await alertScheduler.setBadgeCount(alertMessages.length);
      }
      stores.mail.setState({
        ...update,
        pendingUpdate: null,
        baselineRequestedAt: null,
      });
      return newMessages.length;
    });
  }

  function clearAlert() {
    return mutex.runExclusive(async () => {
      const { shownItemIds, pendingUpdate } = stores.mail.getState();
      if (shownItemIds.length > 0 || pendingUpdate) {
        await recoverShownAlert();
        await alertScheduler.cancel(MAIL_ALERT_ID);
        await alertScheduler.setBadgeCount(0);
        stores.mail.setState({
          shownItemIds: [],
          shownSinceAt: null,
          pendingUpdate: null,
        });
      }
    });
  }

  /** Reduces a shown notification to its count, after previews were turned off. */
  function hidePreview() {
    return mutex.runExclusive(async () => {
      if (await recoverShownAlert()) {
        const messages = stores.mail
          .getState()
          .shownItemIds.map(id => ({ id, subject: '' }));
        await showMessages(messages, { isSilent: true });
      }
    });
  }

  /** Makes all mail received until now backlog, which never alerts. */
  function requestBaseline() {
    stores.mail.setState({ baselineRequestedAt: moment().toISOString() });
  }

  function sendTestAlert() {
    return alertScheduler.post(buildTestAlert(stores.settings.getState()));
  }

  return {
    applyUnreadMessages,
    clearAlert,
    hidePreview,
    requestBaseline,
    sendTestAlert,
  };
}
