import type { ExpoConfig } from 'expo/config';
import {
    AndroidConfig,
    withAndroidManifest,
    withEntitlementsPlist,
    withInfoPlist,
} from 'expo/config-plugins';

const APPLICATION_ID = 'com.leeside.app';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

// Expo evaluates this file without the app's sources, so these repeat `page` and `selection`
// of src/theme/palette.ts.
const LIGHT_PAGE_COLOR = '#E4ECEA';
const DARK_PAGE_COLOR = '#0D1416';
const SELECTION_COLOR = '#2A9D87';

/** Declared by Expo's template or by a library, for features that Leeside does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    // Launcher badges, from ShortcutBadger in expo-notifications.
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// Mods run in reverse order of registration, so the two below run after those of every plugin.

/** expo-notifications always requests remote notifications, and reminders are local. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
    return withEntitlementsPlist(config, (modConfig) => {
        delete modConfig.modResults['aps-environment'];
        return modConfig;
    });
}

/**
 * Expo applies the plugin of expo-dev-client wherever that package resolves, even if it is not
 * linked. This removes its local network keys and every URL scheme: the app handles no links.
 */
function withoutDevLauncherSettings(config: ExpoConfig): ExpoConfig {
    const iosConfig = withInfoPlist(config, (modConfig) => {
        delete modConfig.modResults.NSBonjourServices;
        delete modConfig.modResults.NSLocalNetworkUsageDescription;
        delete modConfig.modResults.CFBundleURLTypes;
        return modConfig;
    });
    return withAndroidManifest(iosConfig, (modConfig) => {
        const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
        activity['intent-filter'] = activity['intent-filter']?.filter((filter) => !filter.data);
        return modConfig;
    });
}

/** `assetDirectory` is the path of app/assets, relative to the Expo project being built. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
    return withoutPushEntitlement({
        name: 'Leeside',
        slug: 'leeside',
        version: '0.1.0',
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        icon: `${assetDirectory}/icon.png`,
        ios: {
            bundleIdentifier: APPLICATION_ID,
            buildNumber: String(BUILD_NUMBER),
            supportsTablet: true,
            config: { usesNonExemptEncryption: false },
            infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
            // Lets a reminder before dawn sound during the Sleep focus.
            entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
        },
        android: {
            package: APPLICATION_ID,
            versionCode: BUILD_NUMBER,
            adaptiveIcon: {
                foregroundImage: `${assetDirectory}/adaptive-foreground.png`,
                backgroundImage: `${assetDirectory}/adaptive-background.png`,
                monochromeImage: `${assetDirectory}/adaptive-monochrome.png`,
            },
            permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
            blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
            // A backup would outlast a sign-out, and the server already holds the records.
            allowBackup: false,
        },
        web: { favicon: `${assetDirectory}/favicon.png` },
        plugins: [
            '@maplibre/maplibre-react-native',
            [
                'expo-splash-screen',
                {
                    image: `${assetDirectory}/splash.png`,
                    imageWidth: 160,
                    backgroundColor: LIGHT_PAGE_COLOR,
                    dark: {
                        image: `${assetDirectory}/splash.png`,
                        backgroundColor: DARK_PAGE_COLOR,
                    },
                },
            ],
            [
                'expo-location',
                {
                    locationWhenInUsePermission:
                        'Leeside shows where you are on the map, so you can draw a boundary or place a stand where you are standing.',
                    locationAlwaysPermission: false,
                    locationAlwaysAndWhenInUsePermission: false,
                    motionUsagePermission: false,
                },
            ],
            [
                'expo-image-picker',
                {
                    photosPermission: 'Leeside adds the buck photos you choose to your Vault.',
                    cameraPermission: false,
                    microphonePermission: false,
                },
            ],
            [
                'expo-notifications',
                { icon: `${assetDirectory}/notification.png`, color: SELECTION_COLOR },
            ],
            ['expo-secure-store', { faceIDPermission: false }],
        ],
    });
}

export default withoutDevLauncherSettings(createAppConfig('./assets'));
