import { Mutex } from 'async-mutex';
import moment from 'moment';
import {
  buildMailAlert,
  buildTestAlert,
  MAIL_ALERT_ID,
} from '../alerts/mailAlert';
import { selectNewMessages } from './newMessages';

/** Keeps the one mail notification, the badge and MailState in agreement. */
export function createMailAlerts({ adapters, stores }) {
  const { alertScheduler } = adapters;
  const mutex = new Mutex();

  async function findShownAlert() {
    const shownAlerts = await alertScheduler.getShownAlerts();
    return shownAlerts.find(alert => alert.id === MAIL_ALERT_ID);
  }

  async function showMessages(messages, { hasNewMessages, shownAlert }) {
    if (messages.length === 0) {
      await alertScheduler.cancel(MAIL_ALERT_ID);
    } else {
      const alert = buildMailAlert(messages, stores.settings.getState());
      // True if an earlier process posted these messages and ended before saving.
      const isAlreadyShown =
        shownAlert?.data.fingerprint === alert.data.fingerprint;
      await alertScheduler.post({
        ...alert,
        isSilent: !hasNewMessages || isAlreadyShown,
      });
    }
    await alertScheduler.setBadgeCount(messages.length);
  }

  /** Applies a response of `fetchUnreadMessages` and returns the number of new messages. */
  function applyUnreadMessages(response) {
    return mutex.runExclusive(async () => {
      const shownAlert = await findShownAlert();
      if (!stores.settings.getState().mailNotify) {
        return 0;
      }
      const mailState = stores.mail.getState();
      const { newMessages, alertMessages, nextMailState } = selectNewMessages(
        mailState,
        response,
        {
          isAlertShown: Boolean(shownAlert),
        },
      );
      const hasNewMessages = newMessages.length > 0;
      if (
        hasNewMessages ||
        alertMessages.length !== mailState.shownItemIds.length
      ) {
        await showMessages(alertMessages, { hasNewMessages, shownAlert });
      }
      // Saved after posting: an interruption then repeats the post, and loses nothing.
      stores.mail.setState(nextMailState);
      return newMessages.length;
    });
  }

  function clearAlert() {
    return mutex.runExclusive(async () => {
      if (stores.mail.getState().shownItemIds.length > 0) {
        await showMessages([], {});
        stores.mail.setState({ shownItemIds: [], shownSinceAt: null });
      }
    });
  }

  /** Reduces a shown notification to its count, after previews were turned off. */
  function hidePreview() {
    return mutex.runExclusive(async () => {
      if (await findShownAlert()) {
        const messages = stores.mail
          .getState()
          .shownItemIds.map(id => ({ id, subject: '' }));
        await showMessages(messages, { hasNewMessages: false });
      }
    });
  }

  /** Makes all mail received until now backlog, which never alerts. */
  function requestBaseline() {
    stores.mail.setState({
      lastCheckAt: null,
      baselineRequestedAt: moment().toISOString(),
    });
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
