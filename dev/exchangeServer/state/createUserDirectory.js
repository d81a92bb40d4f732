import { SECOND_TEST_LOGIN, TEST_LOGIN } from '../testLogins';
import { createMailbox } from './createMailbox';

const LOCKOUT_THRESHOLD = 5;

export function createUserDirectory(getTime) {
  const users = [TEST_LOGIN, SECOND_TEST_LOGIN].map(login => ({
    ...login,
    failureCount: 0,
    isLockedOut: false,
    mailbox: createMailbox(getTime),
  }));
  const [primaryUser, secondUser] = users;
  secondUser.mailbox.addMessage({
    subject: 'Welcome to Contoso, Ben',
    senderName: 'People Team',
    body: 'Your badge and laptop are ready at reception.',
  });

  function findUser(name) {
    return users.find(({ username, emailAddress }) =>
      [username.toLowerCase(), emailAddress].includes(name?.toLowerCase()),
    );
  }

  /** Returns the user, or null, and records the result in `attempt`. */
  function authenticateUser(attempt) {
    const user = findUser(attempt.username);
    if (!user || user.isLockedOut) {
      return null;
    }
    if (attempt.password !== user.password) {
      user.failureCount += 1;
      user.isLockedOut = user.failureCount >= LOCKOUT_THRESHOLD;
      return null;
    }
    user.failureCount = 0;
    attempt.isAccepted = true;
    return user;
  }

  return { primaryUser, findUser, authenticateUser };
}
