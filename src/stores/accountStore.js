import * as v from 'valibot';
import {
  createPersistedStore,
  defaultToNull,
  timestampSchema,
} from './persistedStore';

const accountSchema = v.object({
  id: v.string(),
  serverUrl: v.pipe(v.string(), v.regex(/^https?:\/\/[^\s/]+\/owa\//)),
  signInType: v.picklist(['standard', 'federated']),
  username: v.string(),
  autoLogin: v.boolean(),
  lastVerifiedAt: v.nullable(timestampSchema),
  status: v.picklist(['ok', 'authFailed', 'unreachable']),
  // Other origins that the user allowed to receive the password.
  signInOrigins: v.array(v.string()),
  // True if Exchange's own form was the only sign-in page during Setup.
  canSignInInBackground: v.boolean(),
  // Password submissions since the Inbox was last reached.
  attemptCount: v.number(),
  suspendReason: v.nullable(
    v.picklist([
      'attemptsExhausted',
      'userActionNeeded',
      'sessionEnded',
      'passwordMissing',
      'signedOut',
      'blocked',
    ]),
  ),
  // True from a status change until its notification has been posted.
  isAlertPending: v.boolean(),
});

export function createAccountStore(keyValueStorage) {
  const store = createPersistedStore(keyValueStorage, 'account', {
    account: defaultToNull(accountSchema),
    // These two let a new process clean up after an interrupted one.
    hasTestCookies: v.fallback(v.boolean(), false),
    isErasePending: v.fallback(v.boolean(), false),
  });

  function getAccount() {
    return store.getState().account;
  }

  function updateAccount(changes) {
    if (getAccount()) {
      store.setState({ account: { ...getAccount(), ...changes } });
    }
  }

  return { ...store, getAccount, updateAccount };
}
