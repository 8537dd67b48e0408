import { execFileSync } from 'node:child_process';

test('a store build asks for the calendar and the network only', () => {
  const printed = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: `${__dirname}/..`,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { android, ios } = JSON.parse(printed)._internal.modResults;
  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'INTERNET',
    'READ_CALENDAR',
    'WRITE_CALENDAR',
  ]);
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription']);
});
