import { getInstallerPackageName } from 'react-native-device-info';
import { licenseChecker } from '../../src/adapters/licenseChecker';

jest.mock('react-native-device-info', () => ({
  getInstallerPackageName: jest.fn(),
}));

it.each([
  ['com.android.vending', 'valid'],
  ['AppStore', 'valid'],
  ['TestFlight', 'valid'],
  ['com.google.android.packageinstaller', 'invalid'],
  ['unknown', 'invalid'],
  ['Other', 'invalid'],
])('reports the installer %s as %s', async (installer, expected) => {
  getInstallerPackageName.mockResolvedValue(installer);

  expect(await licenseChecker.check()).toBe(expected);
});

it('reports unknown when the installer cannot be read', async () => {
  getInstallerPackageName.mockRejectedValue(new Error('no package manager'));

  expect(await licenseChecker.check()).toBe('unknown');
});
