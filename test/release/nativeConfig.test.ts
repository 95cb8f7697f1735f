import { runExpo } from './expoCommand';

const STORE_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://app.example.com/api',
  EXPO_PUBLIC_PORTAL_URL: 'https://portal.example.com/quote',
  EXPO_PUBLIC_IOS_MAPS_KEY: 'ios-key',
  EXPO_PUBLIC_ANDROID_MAPS_KEY: 'android-key',
};

describe('the native projects that prebuild generates', () => {
  let infoPlist;
  let manifest;

  beforeAll(async () => {
    const { stdout } = await runExpo(
      ['config', '--type', 'introspect', '--json'],
      STORE_ENVIRONMENT,
    );
    const { ios, android } = JSON.parse(stdout)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  test('iOS asks only for location while in use', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test('Android declares only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);
  });

  test('Android backups are off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('the Maps keys come from the environment', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-key');
    expect(JSON.stringify(manifest.application[0]['meta-data'])).toContain('android-key');
  });
});

test.each([
  ['EXPO_PUBLIC_API_URL', ''],
  ['EXPO_PUBLIC_PORTAL_URL', 'http://portal.example.com/quote'],
])('a store build fails when %s is %j', async (name, url) => {
  const build = runExpo(
    [
      'export:embed',
      '--platform',
      'android',
      '--dev',
      'false',
      '--bundle-output',
      'test/.output/store.bundle',
    ],
    { ...STORE_ENVIRONMENT, [name]: url },
  );

  await expect(build).rejects.toThrow(`A store build needs an https:// address in ${name}.`);
});
