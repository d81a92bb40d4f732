import { isOffTime } from './offTime';

const MAX_LISTED_COUNT = 5;

function findSubjects(text) {
  return text.match(/Message \d+/g) ?? [];
}

/** Follows each message, by its unique subject, from the server to the notification. */
export function createMailOracle(simulation) {
  const { server, device, user, countEvent, verifyEqual } = simulation;
  const { alertScheduler } = device;
  const alertedSubjects = new Set();
  // Subjects that the server has returned during the current operation.
  const fetchedSubjects = new Set();
  // The mail notification that the user sees holds these messages.
  let shownMessages = [];
  // Messages before this index of `server.messages` are backlog.
  let baselineIndex = 0;
  let isBaselinePending = false;
  let messageCountAtCheckStart = 0;
  let readMessagesAtCheckStart = [];
  let isRemovalRequested = false;
  let isSavePending = false;
  let hasUnsavedPost = false;

  function verifyMail(description, actual, expected) {
    verifyEqual('mailAlerts', description, actual, expected);
  }

  function verifyNoMessages(description, messages) {
    verifyMail(
      description,
      messages.map(message => message.subject),
      [],
    );
  }

  function getShownAlerts() {
    return alertScheduler.shownAlerts.filter(({ kind }) => kind === 'mail');
  }

  function getUnalertedMessages(endIndex) {
    return server.messages
      .slice(baselineIndex, endIndex)
      .filter(({ subject }) => !alertedSubjects.has(subject));
  }

  function replaceShownMessages(messages) {
    const keptMessages = new Set(messages);
    verifyNoMessages(
      'unread messages that the app removed from the notification',
      shownMessages.filter(
        message =>
          !isRemovalRequested && !message.isRead && !keptMessages.has(message),
      ),
    );
    shownMessages = messages;
  }

  function verifyPreview(alert) {
    const listedSubjects = new Set(
      findSubjects([alert.title, alert.body, alert.lines].join()),
    );
    if (listedSubjects.size > 0) {
      verifyMail(
        'number of listed subjects that belong in the notification',
        shownMessages.filter(({ subject }) => listedSubjects.has(subject))
          .length,
        Math.min(shownMessages.length, MAX_LISTED_COUNT),
      );
    }
  }

  function verifyPost(alert) {
    const isFetched = ({ subject }) => fetchedSubjects.has(subject);
    const newMessages = alert.isSilent
      ? []
      : getUnalertedMessages().filter(isFetched);
    if (!alert.isSilent) {
      verifyMail('audible alert has new mail', newMessages.length > 0, true);
      countEvent('mailAlerts');
      countEvent('alertedMessages', newMessages.length);
    }
    // A silent post with the same count changes only the presentation.
    if (!alert.isSilent || alert.count !== shownMessages.length) {
      replaceShownMessages([
        ...shownMessages.filter(isFetched),
        ...newMessages,
      ]);
    }
    newMessages.forEach(({ subject }) => alertedSubjects.add(subject));
    verifyMail('count in the notification', alert.count, shownMessages.length);
    verifyMail('number of mail notifications', getShownAlerts().length, 1);
    verifyPreview(alert);
  }

  function verifyCheckedMail() {
    verifyNoMessages(
      'unread messages without an alert',
      getUnalertedMessages(messageCountAtCheckStart).filter(
        message => !message.isRead,
      ),
    );
    verifyNoMessages(
      'read messages still in the notification',
      readMessagesAtCheckStart.filter(message =>
        shownMessages.includes(message),
      ),
    );
    verifyMail('badge', alertScheduler.badgeCount, shownMessages.length);
    isBaselinePending = false;
    hasUnsavedPost = false;
  }

  function takeBaseline() {
    baselineIndex = server.messages.length;
    isBaselinePending = true;
  }

  const listeners = {
    operationStart() {
      fetchedSubjects.clear();
      isRemovalRequested = !user.isSignedIn;
      if (getShownAlerts().length === 0) {
        shownMessages = [];
      }
    },
    callEnd({ name, parameters: [parameter], result }) {
      const isMailPost =
        name === 'alertScheduler.post' && parameter.kind === 'mail';
      if (name === 'httpTransport.sendRequest') {
        findSubjects(result.body).forEach(subject =>
          fetchedSubjects.add(subject),
        );
      } else if (isMailPost) {
        verifyPost(parameter);
        isSavePending = true;
      } else if (name === 'keyValueStorage.setItem' && parameter === 'mail') {
        isSavePending = false;
      } else if (getShownAlerts().length === 0) {
        replaceShownMessages([]);
      }
    },
    crash() {
      if (isSavePending) {
        countEvent('crashesBetweenPostAndSave');
        hasUnsavedPost = true;
        isSavePending = false;
      }
    },
    signIn: takeBaseline,
    signOut() {
      isRemovalRequested = true;
    },
    inboxOpen() {
      isRemovalRequested = true;
    },
    settingsChange({ changes, previous }) {
      isRemovalRequested = changes.mailNotify === false;
      if (changes.mailNotify && !previous.mailNotify) {
        takeBaseline();
      }
    },
    actionEnd({ type }) {
      if (type === 'openInbox') {
        verifyMail(
          'notifications and badge after opening the Inbox',
          [getShownAlerts().length, alertScheduler.badgeCount],
          [0, 0],
        );
      }
    },
    checkStart() {
      messageCountAtCheckStart = server.messages.length;
      readMessagesAtCheckStart = shownMessages.filter(({ isRead }) => isRead);
    },
    checkEnd({ outcome, concurrentAction }) {
      const { isSignedIn, settings } = user;
      const { mailNotify, offTimeOn } = concurrentAction?.changes ?? {};
      // A check may have passed its mail half before mail was turned on.
      const hasJustResumed = mailNotify === true || offTimeOn === false;
      const isMailOn =
        isSignedIn && settings.mailNotify && !isOffTime(settings);
      if (outcome.result === 'checked' && isMailOn && !hasJustResumed) {
        verifyCheckedMail();
      }
    },
  };

  return {
    listeners,
    hasUnsavedPost: () => hasUnsavedPost,
    isBaselinePending: () => isBaselinePending,
  };
}
