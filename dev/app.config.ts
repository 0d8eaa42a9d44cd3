import path from 'node:path';
import { loadModuleSync } from '@expo/require-utils';
import type { ExpoConfig } from 'expo/config';
import type * as AppConfigModule from '../app/app.config';

/** Differs from the release identifier, so that both builds can be installed on one phone. */
const APPLICATION_ID = 'com.leeside.app.dev';

// Expo transpiles a config file but not its imports, so the app's config needs Expo's loader.
const { createAppConfig }: typeof AppConfigModule = loadModuleSync(
    path.join(__dirname, '../app/app.config.ts')
);
const appConfig = createAppConfig('../app/assets');

export default {
    ...appConfig,
    name: 'Leeside Dev',
    slug: 'leeside-dev',
    scheme: 'leeside-dev',
    ios: {
        ...appConfig.ios,
        bundleIdentifier: APPLICATION_ID,
        infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
        // With no entitlements, a free Apple account can sign the build.
        entitlements: {},
    },
    android: { ...appConfig.android, package: APPLICATION_ID },
    web: { ...appConfig.web, name: appConfig.name },
} satisfies ExpoConfig;
