import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, it } from 'vitest';

it('declares what a reminder needs to come on time', () => {
  // Introspection runs the config plugins, and gives the native files that they would write.
  const config = execSync('npx expo config --type introspect --json', {
    cwd: join(import.meta.dirname, '../../apps/mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  const { android, ios } = JSON.parse(config)._internal.modResults;
  const { 'uses-permission': permissions, application } = android.manifest.manifest;

  for (const name of ['SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM'])
    expect(permissions).toContainEqual({ $: { 'android:name': `android.permission.${name}` } });
  expect(JSON.stringify(application)).toContain(
    'expo.modules.notifications.default_notification_icon',
  );
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});
