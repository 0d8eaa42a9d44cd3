import { HOUR_MS, toTimestamp } from '@leeside/core/time';
import { screen } from '@testing-library/react-native';
import { PropertiesScreen } from '../../src/components/Properties/PropertiesScreen';
import type { Transport } from '../../src/services/http.service';
import {
    buildClaim,
    buildForecast,
    buildMembership,
    buildProperty,
    buildStand,
    NOW_MS,
    PROPERTY_ID,
    STAND_ID,
} from '../support/builders';
import { createInMemoryApi, TEST_PASSWORD } from '../support/online';
import { CREEK_BLIND, MORNING_INTERVAL, PARTNER_ID } from '../support/plan-fixtures';
import { renderOnDevice, renderWithProviders, type RenderOptions } from '../support/render';
import { pressButton } from '../support/render-app';
import { TestDevice, unreachableTransport } from '../support/test-device';

// Lists update on timers, which would otherwise fire outside `act`.
jest.useFakeTimers();

function renderList({ snapshot, ...options }: RenderOptions = {}) {
    return renderWithProviders(<PropertiesScreen />, {
        snapshot: { properties: [buildProperty()], stands: [buildStand()], ...snapshot },
        forecasts: { [PROPERTY_ID]: buildForecast() },
        ...options,
    });
}

/** Renders the list on a device that has signed in but has no snapshot yet. */
async function renderBeforeFirstSync(syncTransport: Transport) {
    const api = createInMemoryApi();
    const device = new TestDevice((request) =>
        request.path === '/sync' ? syncTransport(request) : api.handleRequest(request)
    );
    await device.auth.register({
        email: 'dale@example.com',
        password: TEST_PASSWORD,
        displayName: 'Dale',
    });
    await renderOnDevice(<PropertiesScreen />, device);
    return { api, device };
}

function getPropertyCard() {
    return screen.getByRole('button', { name: /Home Farm/ });
}

describe('a property card', () => {
    test('shows the state, acreage, name, role and stand count', async () => {
        await renderList();
        expect(getPropertyCard()).toHaveTextContent(
            /Wisconsin · 160 acres.*Home Farm.*Owner.*1 stand/
        );
    });

    test('marks a joined property with the member role', async () => {
        await renderList({ snapshot: { properties: [buildProperty({ role: 'member' })] } });
        expect(getPropertyCard()).toHaveTextContent(/Member/);
    });

    test('gives the area in hectares when units are metric', async () => {
        await renderList({ values: { units: 'metric' } });
        expect(getPropertyCard()).toHaveTextContent(/65 ha/);
    });
});

describe('the best sit', () => {
    test('names the plan’s stand with its score, rating and time', async () => {
        const wrongWindStand = buildStand({ id: 'other', name: 'Alder', goodWinds: ['SE'] });
        await renderList({ snapshot: { stands: [wrongWindStand, buildStand()] } });
        expect(screen.getByRole('button', { name: /^Sit / })).toHaveTextContent(
            /83.*Good.*Sit Oak Saddle.*This morning, 6:2\d–9:00 AM/
        );
    });

    test('opens the stand', async () => {
        const { navigationActions } = await renderList();
        await pressButton(/Sit Oak Saddle/);
        expect(navigationActions).toMatchObject([
            { payload: { name: 'StandDetail', params: { standId: STAND_ID } } },
        ]);
    });

    test('is absent when every stand has the wrong wind', async () => {
        await renderList({ snapshot: { stands: [buildStand({ goodWinds: ['SE'] })] } });
        expect(screen.queryByText(/Oak Saddle/)).toBeNull();
    });

    test('passes over a stand that a partner has claimed', async () => {
        const spareStand = { ...CREEK_BLIND, name: 'Spare', goodWinds: buildStand().goodWinds };
        await renderList({
            snapshot: {
                stands: [buildStand(), spareStand],
                memberships: [buildMembership(), buildMembership({ userId: PARTNER_ID })],
                claims: [
                    buildClaim({
                        userId: PARTNER_ID,
                        start: toTimestamp(MORNING_INTERVAL.startMs),
                        end: toTimestamp(MORNING_INTERVAL.endMs),
                    }),
                ],
            },
        });
        expect(screen.getByText(/^Sit /)).toHaveTextContent('Sit Spare');
    });

    test('gives the time of stale weather', async () => {
        await renderList({ nowMs: NOW_MS + 2 * HOUR_MS });
        expect(screen.getByText(/weather from 4:30 AM/)).toBeOnTheScreen();
    });
});

describe('an empty list', () => {
    test('"New property" opens the property editor', async () => {
        const { navigationActions } = await renderWithProviders(<PropertiesScreen />);
        await pressButton('New property');
        expect(navigationActions).toMatchObject([{ payload: { name: 'PropertyEditor' } }]);
    });

    test('is shown as loading until the first sync ends', async () => {
        await renderBeforeFirstSync(() => new Promise(() => undefined));
        expect(
            screen.getByRole('progressbar', { name: 'Loading your properties' })
        ).toBeOnTheScreen();
    });

    test('"Try again" repeats a failed first sync', async () => {
        const { api, device } = await renderBeforeFirstSync(unreachableTransport);
        await screen.findByText('Can’t load your properties');
        device.transport = api.handleRequest;
        await pressButton('Try again');
        expect(await screen.findByText('Draw your first property')).toBeOnTheScreen();
    });
});
