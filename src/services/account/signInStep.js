import { getOrigin, parseUrl } from '../../utils/url';
import { getPathType, isOffice365Origin } from '../exchange/owaUrls';
import { isRejectionUrl } from '../exchange/responseStatus';
import { isSupportedVersion, OFFICE_365_VERSION } from './serverVersion';

export function getTrustedOrigins(account) {
  return [getOrigin(account.serverUrl), ...account.signInOrigins];
}

/** An origin can be confirmed only if it is as secure as the account's own. */
function isConfirmable(origin, account) {
  return ['https:', parseUrl(account.serverUrl).protocol].includes(
    parseUrl(origin)?.protocol,
  );
}

// Office 365 has no canary, and shows an empty page before it redirects to sign-in.
function isOffice365Inbox({ origin, pathname, resourceVersion, hasInputs }) {
  return (
    (isOffice365Origin(origin) || resourceVersion === OFFICE_365_VERSION) &&
    getPathType(pathname) === 'office365Mailbox' &&
    hasInputs
  );
}

function isRejection(page, submissions) {
  if (submissions.length > 0 && page.form && page.hasError) {
    return true;
  }
  const passwordSubmissions = submissions.filter(
    ({ form }) => form.hasPassword,
  );
  if (passwordSubmissions.length === 0) {
    return false;
  }
  const isNewPasswordForm =
    page.form?.hasPassword &&
    passwordSubmissions.every(
      ({ documentId }) => documentId !== page.documentId,
    );
  // A reverse proxy's form can be followed by Exchange's own.
  const isFirstExchangeForm =
    page.form?.provider === 'exchange' &&
    passwordSubmissions.every(({ form }) => form.provider === 'generic');
  return (
    isRejectionUrl(page.url) || (isNewPasswordForm && !isFirstExchangeForm)
  );
}

function getUntrustedOriginStep(origins, { account, isSetup }) {
  const origin = origins.find(
    candidate => !getTrustedOrigins(account).includes(candidate),
  );
  if (origin === undefined) {
    return null;
  }
  return isSetup && isConfirmable(origin, account)
    ? { type: 'confirmOrigin', origin }
    : { type: 'showPage' };
}

function getFormStep(page, context) {
  const untrustedOriginStep = getUntrustedOriginStep(
    [page.origin, ...page.form.actionOrigins],
    context,
  );
  if (untrustedOriginStep) {
    return untrustedOriginStep;
  }
  const earlierSubmission = context.submissions.find(
    ({ origin, form }) =>
      origin === page.origin &&
      form.provider === page.form.provider &&
      form.hasPassword === page.form.hasPassword,
  );
  if (earlierSubmission) {
    return {
      type:
        earlierSubmission.documentId === page.documentId ? 'wait' : 'showPage',
    };
  }
  return { type: page.form.hasPassword ? 'submitPassword' : 'submitUsername' };
}

function getUnknownPageStep(page, { account, isSetup, submissions }) {
  const isFirstPage =
    submissions.length === 0 && page.origin === getOrigin(account.serverUrl);
  const couldBeCompanyPage =
    account.signInType === 'federated' && page.hasInputs;
  if (isSetup && isFirstPage && !couldBeCompanyPage) {
    return { type: 'fail', cause: 'unknownPage', shouldSettle: true };
  }
  return { type: 'showPage', shouldSettle: !page.hasInputs };
}

/**
 * Decides the next sign-in step for a page report. `context.submissions` holds
 * the reports of the forms submitted so far. A step with `shouldSettle` applies
 * only if the page does not redirect or build a form first.
 */
export function getSignInStep(page, context) {
  const { account, isSetup, submissions } = context;
  const inboxVersion = isOffice365Inbox(page)
    ? OFFICE_365_VERSION
    : page.mailboxVersion;
  const version = inboxVersion ?? page.resourceVersion;
  if (isSetup && version && !isSupportedVersion(version)) {
    return { type: 'fail', cause: 'wrongVersion', version };
  }
  if (inboxVersion) {
    const untrustedOriginStep = isOffice365Origin(page.origin)
      ? null
      : getUntrustedOriginStep([page.origin], context);
    return (
      untrustedOriginStep ?? { type: 'inbox', origin: page.origin, version }
    );
  }
  const isTrustedPage = getTrustedOrigins(account).includes(page.origin);
  if (isTrustedPage && isRejection(page, submissions)) {
    return { type: 'fail', cause: 'rejected' };
  }
  const pathType = isTrustedPage ? getPathType(page.pathname) : 'other';
  if (pathType === 'error') {
    return { type: 'fail', cause: 'serverError' };
  }
  if (pathType === 'userAction' || pathType === 'signOut') {
    return { type: 'showPage' };
  }
  if (page.form) {
    return getFormStep(page, context);
  }
  if (
    pathType === 'mailbox'
      ? page.isLoadingMailbox
      : pathType === 'signIn' && !page.hasInputs
  ) {
    return { type: 'wait' };
  }
  return getUnknownPageStep(page, context);
}
