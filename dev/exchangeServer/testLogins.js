export const TEST_LOGIN = {
  username: 'CONTOSO\\adavis',
  emailAddress: 'adavis@contoso.com',
  displayName: 'Alex Davis',
  password: 'Harbour-Lantern-42',
};

export const SECOND_TEST_LOGIN = {
  username: 'CONTOSO\\bokafor',
  emailAddress: 'bokafor@contoso.com',
  displayName: 'Ben Okafor',
  password: 'Copper-Meadow-17',
};

export const SECOND_FACTOR_CODE = '482913';
