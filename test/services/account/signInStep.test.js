import { getSignInStep } from '../../../src/services/account/signInStep';
import {
  buildAccount,
  buildFormReport,
  buildPageReport,
} from '../../support/records';

const SIGN_IN_URL = 'https://mail.contoso.com/owa/auth/logon.aspx';
const INBOX_URL = 'https://mail.contoso.com/owa/';
const ADFS_URL = 'https://sts.contoso.com/adfs/ls/';
const PROXY_URL = 'https://mail.contoso.com/my.policy';

function addLocation(report) {
  const { origin, pathname } = new URL(report.url);
  return { ...report, origin, pathname };
}

function getStep(
  report,
  { isSetup = false, submissions = [], shownPages = [], ...account } = {},
) {
  return getSignInStep(addLocation(report), {
    account: buildAccount({
      signInOrigins: ['https://sts.contoso.com'],
      ...account,
    }),
    isSetup,
    submissions: submissions.map(addLocation),
    shownPages: shownPages.map(addLocation),
  });
}

describe('the origin rule', () => {
  const UNTRUSTED_FORMS = [
    [
      'https://other.example',
      buildFormReport('https://other.example/owa/auth/logon.aspx'),
    ],
    [
      'https://mail.contoso.com.other.example',
      buildFormReport('https://mail.contoso.com.other.example/'),
    ],
    [
      'https://mail.contoso.com:8443',
      buildFormReport('https://mail.contoso.com:8443/'),
    ],
    [
      'https://other.example',
      buildFormReport(SIGN_IN_URL, { actionOrigin: 'https://other.example' }),
    ],
  ];

  it.each([SIGN_IN_URL, ADFS_URL])('fills the form at %s', url => {
    expect(getStep(buildFormReport(url))).toEqual({ type: 'submitPassword' });
  });

  it.each(UNTRUSTED_FORMS)(
    'leaves a form that involves %s to the user',
    (_, report) => {
      expect(getStep(report)).toEqual({ type: 'showPage' });
    },
  );

  it.each(UNTRUSTED_FORMS)(
    'asks about %s by name in Setup',
    (origin, report) => {
      expect(getStep(report, { isSetup: true })).toEqual({
        type: 'confirmOrigin',
        origin,
      });
    },
  );

  it.each(['http://mail.contoso.com', 'null'])(
    'never offers to confirm the origin %s',
    actionOrigin => {
      expect(
        getStep(buildFormReport(SIGN_IN_URL, { actionOrigin }), {
          isSetup: true,
        }),
      ).toEqual({ type: 'showPage' });
    },
  );
});

describe('after a submission', () => {
  const submittedForm = buildFormReport(SIGN_IN_URL);

  it.each([
    ['reason=2', buildPageReport(`${SIGN_IN_URL}?reason=2`)],
    ['an error element', { ...submittedForm, hasError: true }],
    ['the password form again', buildFormReport(SIGN_IN_URL)],
  ])('reads %s as a rejection', (_, report) => {
    expect(getStep(report, { submissions: [submittedForm] })).toEqual({
      type: 'fail',
      cause: 'rejected',
    });
  });

  it.each([
    ['the submitted page itself', submittedForm, 'wait'],
    [
      'reason=2 nested in the return URL',
      buildPageReport(`${SIGN_IN_URL}?url=x%3Freason%3D2&reason=0`),
      'wait',
    ],
    [
      'a second factor',
      buildPageReport(ADFS_URL, { hasInputs: true }),
      'showPage',
    ],
    [
      'a wrong second-factor code',
      buildPageReport(ADFS_URL, { hasInputs: true, hasError: true }),
      'showPage',
    ],
    [
      'an expired password',
      buildPageReport(`${INBOX_URL}auth/expiredpassword.aspx`, {
        hasInputs: true,
      }),
      'showPage',
    ],
    [
      'the language page',
      buildPageReport(`${INBOX_URL}languageselection.aspx`),
      'showPage',
    ],
  ])('does not read %s as a rejection', (_, report, expectedType) => {
    expect(
      getStep(report, { submissions: [submittedForm], isSetup: true }).type,
    ).toBe(expectedType);
  });

  it("continues from Entra's username step to its password step", () => {
    const usernameStep = buildFormReport(ADFS_URL, {
      provider: 'entra',
      hasPassword: false,
    });
    const passwordStep = buildFormReport(ADFS_URL, {
      provider: 'entra',
      documentId: usernameStep.documentId,
    });

    expect(getStep(passwordStep, { submissions: [usernameStep] })).toEqual({
      type: 'submitPassword',
    });
  });

  it.each([
    ['generic', 'exchange', 'submitPassword'],
    ['adfs', 'exchange', 'submitPassword'],
    ['entra', 'exchange', 'submitPassword'],
    ['exchange', 'generic', 'showPage'],
    ['generic', 'generic', 'fail'],
  ])(
    'reads the password forms %s then %s as %s',
    (firstProvider, provider, expectedType) => {
      const firstForm = buildFormReport(PROXY_URL, { provider: firstProvider });

      const step = getStep(buildFormReport(SIGN_IN_URL, { provider }), {
        submissions: [firstForm],
      });

      expect(step.type).toBe(expectedType);
    },
  );

  it.each([
    ['languageselection.aspx', false, 'showPage'],
    ['languageselection.aspx', true, 'fail'],
    ['auth/expiredpassword.aspx', false, 'fail'],
  ])(
    'after %s, reads the password form with hasError %s as %s',
    (path, hasError, expectedType) => {
      const step = getStep(buildFormReport(SIGN_IN_URL, { hasError }), {
        submissions: [submittedForm],
        shownPages: [buildPageReport(INBOX_URL + path)],
      });

      expect(step.type).toBe(expectedType);
    },
  );

  it.each([
    [true, 'fail'],
    [false, 'showPage'],
  ])(
    'with isSetup %s, reads a username error as %s',
    (isSetup, expectedType) => {
      const usernameStep = buildFormReport(ADFS_URL, { hasPassword: false });

      const step = getStep(
        { ...usernameStep, hasError: true },
        { submissions: [usernameStep], isSetup },
      );

      expect(step.type).toBe(expectedType);
    },
  );
});

it("waits through Office 365's empty start page", () => {
  const serverUrl = 'https://outlook.office365.com/owa/contoso.com';

  const step = getStep(buildPageReport(serverUrl), {
    isSetup: true,
    serverUrl,
  });

  expect(step).toEqual({ type: 'wait' });
});

describe('the version', () => {
  it.each(['14.3', '15.0', '15.2', '15.10'])(
    'rejects %s before the password is sent',
    version => {
      const step = getStep(
        buildFormReport(SIGN_IN_URL, { resourceVersion: version }),
        { isSetup: true },
      );

      expect(step).toEqual({ type: 'fail', cause: 'wrongVersion', version });
    },
  );

  it.each([
    ['15.1', 'inbox'],
    ['15.20', 'inbox'],
    ['15.2', 'fail'],
  ])('reads %s after sign-in as %s', (mailboxVersion, expectedType) => {
    expect(
      getStep(buildPageReport(INBOX_URL, { mailboxVersion }), { isSetup: true })
        .type,
    ).toBe(expectedType);
  });

  it.each([
    ['https://outlook.cloud.microsoft/mail/', 'inbox'],
    ['https://mail.contoso.com/mail/', 'showPage'],
    ['https://outlook.office.com.other.example/mail/', 'showPage'],
  ])('reads %s with no canary as %s', (url, expectedType) => {
    expect(getStep(buildPageReport(url, { hasInputs: true })).type).toBe(
      expectedType,
    );
  });
});

it.each([
  ['standard', 'fail'],
  ['federated', 'showPage'],
])(
  'reads an unknown first page with inputs, for a %s account, as %s',
  (signInType, expectedType) => {
    expect(
      getStep(buildPageReport(INBOX_URL, { hasInputs: true }), {
        isSetup: true,
        signInType,
      }).type,
    ).toBe(expectedType);
  },
);
