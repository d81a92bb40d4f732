import { readFileSync } from 'node:fs';

const androidConfig = readFileSync(
  'android/app/src/main/res/xml/network_security_config.xml',
  'utf8',
);

it('trusts a company CA that the user installed on Android', () => {
  expect(androidConfig).toContain('<certificates src="user"');
});

it('forbids plain HTTP in an Android release', () => {
  expect(androidConfig.match(/cleartextTrafficPermitted="\w+"/g)).toEqual([
    'cleartextTrafficPermitted="false"',
  ]);
});
