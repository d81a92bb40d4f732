import { parseAccountInput } from '../../../src/services/account/accountInput';

function parseInput(changes, options) {
  const input = {
    serverAddress: 'mail.contoso.com',
    signInType: 'standard',
    username: 'a@contoso.com',
    password: 'secret',
  };
  return parseAccountInput({ ...input, ...changes }, options);
}

describe('server address', () => {
  it.each([
    'mail.contoso.com',
    ' HTTPS://Mail.Contoso.com/OWA ',
    'https://mail.contoso.com/owa/auth/logon.aspx?url=https%3a%2f%2fother.example%2fowa%2f&reason=0',
    'https://mail.contoso.com/owa/#path=/mail',
    'https://mail.contoso.com/owa/a@contoso.com/',
    'http://mail.contoso.com',
    'http://mail.contoso.com:80/owa',
    'mail.contoso.com:443',
    'mail.contoso.com.',
    'https//mail.contoso.com',
    'https:\\\\mail.contoso.com\\owa',
    'https:// mail.contoso.com',
    '<https://mail.contoso.com/owa>',
    '\u200Bmail.contoso.com\u00A0\n',
    'ｍａｉｌ．ｃｏｎｔｏｓｏ．ｃｏｍ',
  ])('reads %j as the same server', serverAddress => {
    expect(parseInput({ serverAddress }).values.serverUrl).toBe(
      'https://mail.contoso.com/owa/',
    );
  });

  it.each([
    ['mail.contoso.com:8443', 'https://mail.contoso.com:8443/owa/'],
    ['mail.müller.de', 'https://mail.xn--mller-kva.de/owa/'],
    ['exchange01', 'https://exchange01/owa/'],
    ['webmail.acme.com', 'https://webmail.acme.com/owa/'],
    ['http://localhost:18091', 'https://localhost:18091/owa/'],
  ])('reads %s as %s', (serverAddress, expectedUrl) => {
    expect(parseInput({ serverAddress }).values.serverUrl).toBe(expectedUrl);
  });

  it.each([
    ['http://localhost:18091', 'http://localhost:18091/owa/'],
    ['http://localhost.contoso.com', 'https://localhost.contoso.com/owa/'],
  ])(
    'reads %s as %s when loopback HTTP is allowed',
    (serverAddress, expectedUrl) => {
      expect(
        parseInput({ serverAddress }, { allowLoopbackHttp: true }).values
          .serverUrl,
      ).toBe(expectedUrl);
    },
  );

  it.each([
    ['', 'Enter your web mail address'],
    ['adavis@contoso.com', 'That is an email address'],
    ['https://mail.contoso.com@other.example', 'That is an email address'],
    ['mail.google.com', 'mail.google.com is not an Exchange 2016 server'],
    [
      'https://outlook.live.com/owa/',
      'outlook.live.com is not an Exchange 2016 server',
    ],
    ['outlook.com', 'outlook.com is not an Exchange 2016 server'],
    ['my work mail', 'That is not a web address'],
    ['mail,contoso.com', 'That is not a web address'],
    ['mail..contoso.com', 'That is not a web address'],
    ['ftp://mail.contoso.com', 'That is not a web address'],
    ['a'.repeat(5000), 'That address is too long'],
  ])(
    'refuses address number %# with its cause',
    (serverAddress, expectedMessage) => {
      expect(
        parseInput({ serverAddress }).errors.serverAddress.message,
      ).toContain(expectedMessage);
    },
  );
});

describe('federated address', () => {
  it.each([
    ['outlook.office365.com', 'https://outlook.office365.com/owa/contoso.com'],
    [
      'https://outlook.office.com/mail/inbox',
      'https://outlook.office.com/owa/contoso.com',
    ],
    [
      'outlook.office365.com/owa/Fabrikam.com/',
      'https://outlook.office365.com/owa/fabrikam.com',
    ],
    [
      'outlook.office.com/owa/?realm=fabrikam.com',
      'https://outlook.office.com/owa/fabrikam.com',
    ],
    ['outlook.com/owa/contoso.com', 'https://outlook.com/owa/contoso.com'],
    ['mail.contoso.com', 'https://mail.contoso.com/owa/'],
    ['mail.contoso.com/owa/auth.owa', 'https://mail.contoso.com/owa/'],
  ])('reads %s as %s', (serverAddress, expectedUrl) => {
    expect(
      parseInput({ serverAddress, signInType: 'federated' }).values.serverUrl,
    ).toBe(expectedUrl);
  });

  it('asks for an email address when Office 365 needs the mail domain', () => {
    const { errors } = parseInput({
      serverAddress: 'outlook.office365.com',
      signInType: 'federated',
      username: 'CONTOSO\\adavis',
    });

    expect(errors.username.message).toContain('Enter your work email address');
  });
});

describe('credentials', () => {
  it.each([
    ' CONTOSO\\adavis ',
    'CONTOSO/adavis',
    'CONTOSO\\\\adavis',
    'CONTOSO \\ adavis',
    '\uFEFFCONTOSO\\adavis',
  ])('cleans the username %j', username => {
    expect(parseInput({ username }).values.username).toBe('CONTOSO\\adavis');
  });

  it('never trims the password', () => {
    expect(parseInput({ password: ' secret ' }).values.password).toBe(
      ' secret ',
    );
  });

  it.each([
    ['username', 'Enter your username', ' '],
    ['username', 'incomplete', 'CONTOSO\\'],
    ['username', 'at most 256', 'a'.repeat(257)],
    ['password', 'Enter your password', ''],
    ['password', 'at most 256', 'a'.repeat(257)],
  ])('refuses a %s with "%s"', (field, expectedMessage, value) => {
    expect(parseInput({ [field]: value }).errors[field].message).toContain(
      expectedMessage,
    );
  });
});
