import { execFileSync } from 'node:child_process';

let ios;
let android;

beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, { env: { ...process.env, EXPO_OFFLINE: '1' } });
  ({ ios, android } = JSON.parse(output)._internal.modResults);
});

test('Android asks only for what the app uses, and keeps its data out of cloud backups', () => {
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const namesWhere = (isRemoved) =>
    permissions
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  expect(namesWhere(false)).toEqual([
    'INTERNET',
    'READ_CALENDAR',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
  expect(namesWhere(true)).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE']),
  );
  expect(application[0].$['android:allowBackup']).toBe('false');
});

test('iOS asks only for the calendar, in both languages, and has no push entitlement', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys.sort()).toEqual(['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription']);
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  for (const language of ['en', 'fr']) {
    expect(Object.keys(require(`../../src/i18n/native/${language}.json`).ios).sort()).toEqual(usageKeys);
  }
});

test('iOS uses the scene life cycle, without which iOS 27 does not launch the app', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    },
  });
});

test('an iPhone’s backup holds the preferences, which name the database file in use', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});
