import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { ROOT_DIRECTORY } from '../../src/paths';

interface NativeSettings {
    ios: { infoPlist: InfoPlist; entitlements: object };
    android: { manifest: AndroidManifest };
}

function introspectRelease(): NativeSettings {
    const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const output = execFileSync(process.execPath, args, {
        cwd: join(ROOT_DIRECTORY, 'app'),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        encoding: 'utf8',
    });
    return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectRelease();
const { manifest } = android.manifest;

test('iOS asks only for photos and for location while in use', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
        'NSLocationWhenInUseUsageDescription',
        'NSPhotoLibraryUsageDescription',
    ]);
});

test('iOS allows no cleartext traffic', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test('iOS has only the time-sensitive entitlement', () => {
    expect(ios.entitlements).toEqual({
        'com.apple.developer.usernotifications.time-sensitive': true,
    });
});

test('the Android manifest adds only the permissions in use', () => {
    const names = (manifest['uses-permission'] ?? [])
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(names.sort()).toEqual([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
    ]);
});

test('Android backup is off', () => {
    expect(manifest.application?.[0].$['android:allowBackup']).toBe('false');
});

test('neither platform has a setting of the development launcher', () => {
    expect(JSON.stringify([ios.infoPlist, manifest])).not.toMatch(/exp\+|_expo\._tcp/);
});
