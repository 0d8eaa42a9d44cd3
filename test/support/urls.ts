import { LOOPBACK_HOST } from '../../dev/src/network';
import { readDevSettings } from '../../dev/src/stack/settings';

/** Whether the tests use a running `npm run dev` instead of starting their own servers. */
export const USES_DEV_SERVER = process.env.USE_DEV_SERVER === '1';

/** Playwright stores each named group in the environment, under its name in upper case. */
export const TEST_SERVER_READY_PATTERN =
    /app=(?<test_app_url>\S+) api=(?<test_api_url>\S+) stand-ins=(?<test_stand_in_url>\S+)\s/;

export interface ServerUrls {
    app: string;
    api: string;
    standIns: string;
}

export function getServerUrls(): ServerUrls {
    if (USES_DEV_SERVER) {
        const { host, ports } = readDevSettings('sample');
        return {
            app: `http://${host}:${ports.APP_PORT}`,
            api: `http://${host}:${ports.PORT}`,
            standIns: `http://${LOOPBACK_HOST}:${ports.STAND_IN_PORT}`,
        };
    }
    const { TEST_APP_URL: app, TEST_API_URL: api, TEST_STAND_IN_URL: standIns } = process.env;
    if (!app || !api || !standIns) throw new Error('The test server has not reported its URLs.');
    return { app, api, standIns };
}
