import { execSync } from 'node:child_process';

function runExpo(command: string, variables = {}) {
  const env = { ...process.env, ...variables };
  return execSync(`npm run -s expo -- ${command}`, { env, encoding: 'utf8', stdio: 'pipe' });
}

const config = JSON.parse(runExpo('config --type introspect --json'));
const { android, ios } = config._internal.modResults;

describe('Android', () => {
  const { manifest } = android.manifest;
  const application = manifest.application[0].$;

  it('requests only the permissions that the app uses, and removes those of libraries', () => {
    const permissions = manifest['uses-permission'].map(({ $ }: { $: Record<string, string> }) => [
      $['android:name'],
      $['tools:node'] ?? 'request',
    ]);

    expect(Object.fromEntries(permissions)).toEqual({
      'android.permission.CAMERA': 'request',
      'android.permission.INTERNET': 'request',
      'android.permission.VIBRATE': 'request',
      'android.permission.READ_EXTERNAL_STORAGE': 'remove',
      'android.permission.WRITE_EXTERNAL_STORAGE': 'remove',
      'android.permission.SYSTEM_ALERT_WINDOW': 'remove',
    });
  });

  it('turns backup off', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  it('refuses cleartext traffic', () => {
    expect(application['android:usesCleartextTraffic']).toBe('false');
  });

  it('raises the size limit of AsyncStorage', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });
});

describe('iOS', () => {
  it('explains the camera and asks for nothing else', () => {
    const usageTexts = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCameraUsageDescription:
        'Pegboard uses the camera to scan tool labels and to photograph tools.',
    });
  });

  it('refuses cleartext traffic outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('needs no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});

describe('a release build', () => {
  it.each(['', 'http://pegboard.example'])('refuses the server URL "%s"', (url) => {
    const exportApp = () =>
      runExpo('export --output-dir build/bundles', { EXPO_PUBLIC_API_URL: url });

    expect(exportApp).toThrow('must be an https:// URL');
  });
});
