import { getNavigationAction } from '../../../src/services/webMail/navigationPolicy';
import { buildAccount } from '../../support/records';

const account = buildAccount({ signInOrigins: ['https://sts.contoso.com'] });
const signedInState = { account, inboxOrigin: 'https://mail.contoso.com' };
const ATTACHMENT_PATH = '/owa/service.svc/s/GetFileAttachment?id=1';

it.each([
  ['https://mail.contoso.com/owa/?ItemID=1', 'load'],
  ['https://mail.contoso.com/ecp/', 'load'],
  ['https://mail.contoso.com/OWA/auth/logon.aspx', 'signIn'],
  ['https://sts.contoso.com/adfs/ls/', 'signIn'],
  [`https://mail.contoso.com${ATTACHMENT_PATH}`, 'download'],
  [`https://other.example${ATTACHMENT_PATH}`, 'openExternally'],
  ['https://mail.contoso.com.other.example/owa/', 'openExternally'],
  ['https://other.example/x@mail.contoso.com/', 'openExternally'],
  ['http://mail.contoso.com/owa/', 'openExternally'],
  ['tel:+442079460000', 'openExternally'],
  ['mailto:a@contoso.com', 'chooseMailApp'],
  ['intent://scan/#Intent;end', 'ignore'],
  ['file:///sdcard/a.txt', 'ignore'],
  ['blob:https://mail.contoso.com/1', 'ignore'],
  ['not a URL', 'ignore'],
])('in the Inbox, gives %s the action %s', (url, expectedAction) => {
  expect(getNavigationAction({ url }, signedInState)).toBe(expectedAction);
});

it.each([
  ['https://login.other.example/', 'signIn'],
  ['http://login.other.example/', 'openExternally'],
])('before the Inbox, gives %s the action %s', (url, expectedAction) => {
  expect(getNavigationAction({ url }, { account, inboxOrigin: null })).toBe(
    expectedAction,
  );
});

it.each([
  ['https://other.example/add-in', 'load'],
  ['about:blank', 'load'],
  ['tel:+442079460000', 'ignore'],
  [`https://mail.contoso.com${ATTACHMENT_PATH}`, 'download'],
])('in a frame, gives %s the action %s', (url, expectedAction) => {
  expect(getNavigationAction({ url, isTopFrame: false }, signedInState)).toBe(
    expectedAction,
  );
});

it('keeps an Office 365 account in the app on all its hosts', () => {
  const state = { account, inboxOrigin: 'https://outlook.office.com' };

  expect(
    getNavigationAction(
      { url: 'https://outlook.cloud.microsoft/calendar' },
      state,
    ),
  ).toBe('load');
});
