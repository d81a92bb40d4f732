/**
 * Saves an account without Setup's web view, so that its first check signs in
 * through Exchange's form, and turns on `settingNames` with their permissions.
 */
export async function saveStandardAccount(
  services,
  { serverUrl, username, password },
  settingNames,
) {
  for (const name of settingNames) {
    await services.permissions.enableSettings(name);
  }
  await services.saveAccount({
    serverUrl,
    username,
    password,
    signInType: 'standard',
    autoLogin: true,
    signInOrigins: [],
    canSignInInBackground: true,
  });
}
