import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.leeside.app';

// Expo evaluates this file without the app's sources, so these repeat `page` and `selection`
// of src/theme/palette.ts.
const LIGHT_PAGE_COLOR = '#E4ECEA';
const DARK_PAGE_COLOR = '#0D1416';
const SELECTION_COLOR = '#2A9D87';

/** `assetDirectory` is the path of app/assets, relative to the Expo project being built. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
    return {
        name: 'Leeside',
        slug: 'leeside',
        scheme: 'leeside',
        version: '0.1.0',
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        icon: `${assetDirectory}/icon.png`,
        ios: {
            bundleIdentifier: APPLICATION_ID,
            supportsTablet: true,
            config: { usesNonExemptEncryption: false },
        },
        android: {
            package: APPLICATION_ID,
            adaptiveIcon: {
                foregroundImage: `${assetDirectory}/adaptive-foreground.png`,
                backgroundImage: `${assetDirectory}/adaptive-background.png`,
                monochromeImage: `${assetDirectory}/adaptive-monochrome.png`,
            },
            blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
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
    };
}

export default createAppConfig('./assets');
