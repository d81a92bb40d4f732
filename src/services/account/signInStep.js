import { getOrigin, parseUrl } from '../../utils/url';
import { getPathType, isOffice365Origin } from '../exchange/owaUrls';
import { isRejectionUrl } from '../exchange/responseStatus';
import { isSupportedVersion, OFFICE_365_VERSION } from './serverVersion';

const EXPIRED_PASSWORD_PATH = /\/expiredpassword\.aspx$/i;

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

export function includesPassword(submissions) {
  return submissions.some(({ form }) => form.hasPassword);
}

function isRepeatedPasswordForm(page, { submissions, shownPages }) {
  const isSubmittedForm = ({ form, documentId }) =>
    form.hasPassword &&
    form.provider === page.form.provider &&
    documentId !== page.documentId;
  // After a second factor, Back or a timeout also leads to the form.
  const hasOtherCause = shownPages.some(
    ({ pathname }) => !EXPIRED_PASSWORD_PATH.test(pathname),
  );
  return (
    page.form?.hasPassword &&
    submissions.some(isSubmittedForm) &&
    !hasOtherCause
  );
}

function isRejection(page, context) {
  const hasFormError = page.form !== null && page.hasError;
  if (!includesPassword(context.submissions)) {
    // Outside Setup, an error in the username step says nothing about the saved password.
    return context.isSetup && context.submissions.length > 0 && hasFormError;
  }
  return (
    hasFormError ||
    isRejectionUrl(page.url) ||
    isRepeatedPasswordForm(page, context)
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
    const isPending =
      earlierSubmission.documentId === page.documentId && !page.hasError;
    return { type: isPending ? 'wait' : 'showPage' };
  }
  if (!page.form.hasPassword) {
    return { type: 'submitUsername' };
  }
  // Exchange's own form can follow a company's. Any other second form may ask for a code.
  const canFill =
    page.form.provider === 'exchange' || !includesPassword(context.submissions);
  return { type: canFill ? 'submitPassword' : 'showPage' };
}

function isStillLoading(page, pathType) {
  // Both show an empty page that redirects by script.
  const redirectsByScript =
    pathType === 'signIn' || isOffice365Origin(page.origin);
  return (
    (pathType === 'mailbox' && page.isLoadingMailbox) ||
    (redirectsByScript && !page.hasInputs)
  );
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
 * the reports of the forms submitted so far, and `context.shownPages` those of
 * the pages left to the user since the last one. A step with `shouldSettle`
 * applies only if the page does not redirect or build a form first.
 */
export function getSignInStep(page, context) {
  const { account, isSetup } = context;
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
  if (isTrustedPage && isRejection(page, context)) {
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
  if (isStillLoading(page, pathType)) {
    return { type: 'wait' };
  }
  return getUnknownPageStep(page, context);
}
