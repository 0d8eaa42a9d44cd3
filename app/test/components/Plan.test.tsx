import { createSquare, getDestination } from '@leeside/core/geo';
import { DAY_MS, HOUR_MS, toTimestamp } from '@leeside/core/time';
import { act, screen } from '@testing-library/react-native';
import type { Transport } from '../../src/services/http.service';
import {
    buildFeature,
    buildForecast,
    buildHunt,
    buildProperty,
    buildRun,
    buildStand,
    NOW_MS,
    PROPERTY_CENTER,
    PROPERTY_ID,
    STAND_FIELDS,
    STAND_ID,
} from '../support/builders';
import { CREEK_BLIND, MORNING_INTERVAL, renderPlan } from '../support/plan-fixtures';
import { pressButton } from '../support/render-app';
import { analyzeSanctuaryGround } from '../support/stand-fixtures';
import { unreachableTransport } from '../support/test-device';

// The list mounts and scores its rows in timers.
jest.useFakeTimers();

const EIGHT_AM_MS = NOW_MS + 3.5 * HOUR_MS;

function buildForecasts(...parameters: Parameters<typeof buildForecast>) {
    return { [PROPERTY_ID]: buildForecast(...parameters) };
}

const EAST_WIND_AT_EIGHT = buildForecasts({}, (timeMs) =>
    timeMs === EIGHT_AM_MS ? { windFromDeg: 90 } : {}
);

describe('the answer', () => {
    it('names the stand, the time and the reasons', async () => {
        await renderPlan({ snapshot: { hunts: [buildHunt()] } });
        expect(screen.getByRole('button', { name: /^Be settled/ })).toHaveTextContent(
            [
                'This morning',
                'Oak Saddle',
                '81',
                'Good',
                'Be settled by 6:05 AM.',
                'NW 8 mph carries your scent to the SE. Rested 1 day.',
            ].join('')
        );
    });

    it('is followed by the runner-up and why it lost', async () => {
        await renderPlan();
        expect(screen.getByRole('button', { name: 'Creek Blind' })).toHaveTextContent(
            /NW 8 mph is wrong for this stand\./
        );
    });

    it('moves on to the evening as the day passes', async () => {
        const { device } = await renderPlan();
        await act(async () => device.clock.advanceBy(6 * HOUR_MS));
        expect(screen.getByText('This evening')).toBeOnTheScreen();
    });

    it('names its property when there are several', async () => {
        const lease = buildProperty({ id: 'lease', name: 'River Lease' });
        await renderPlan({
            snapshot: {
                properties: [buildProperty(), lease],
                stands: [CREEK_BLIND, buildStand({ propertyId: lease.id })],
            },
            forecasts: { ...buildForecasts(), [lease.id]: buildForecast() },
        });
        expect(screen.getByText('This morning · River Lease')).toBeOnTheScreen();
    });

    it('warns when local air carries scent into bedding', async () => {
        await renderPlan({
            snapshot: { runs: [buildRun()] },
            analyses: { [PROPERTY_ID]: analyzeSanctuaryGround() },
        });
        expect(screen.getByText(/^Scent drifts into Cedar Swamp/)).toBeOnTheScreen();
    });

    it('gives the age of a stale forecast', async () => {
        await renderPlan({
            forecasts: buildForecasts({ fetchedAt: toTimestamp(NOW_MS - 8 * HOUR_MS) }),
        });
        expect(screen.getByRole('button', { name: /^Be settled/ })).toHaveTextContent(
            /Using weather from 8:30 PM on Mon, Nov 9\./
        );
    });

    it('skips a stand that the server refused', async () => {
        const transport: Transport = async (request) =>
            request.path === '/stands'
                ? { status: 402, body: { statusCode: 402, message: 'Too many stands.' } }
                : unreachableTransport(request);
        const { device } = await renderPlan({ transport, snapshot: { stands: [CREEK_BLIND] } });
        await act(async () => {
            await device.writes.createRecord('stands', {
                ...STAND_FIELDS,
                propertyId: PROPERTY_ID,
            });
            await device.syncNow();
        });
        expect(screen.getByRole('heading', { name: 'Stay out' })).toBeOnTheScreen();
    });

    it('gives the time to leave the truck', async () => {
        const geometry = createSquare(getDestination(PROPERTY_CENTER, 270, 300), 1);
        await renderPlan({
            snapshot: {
                runs: [buildRun()],
                features: [buildFeature({ kind: 'parking', geometry })],
            },
            analyses: { [PROPERTY_ID]: analyzeSanctuaryGround() },
        });
        expect(await screen.findByText(/^Leave truck by 5:\d\d AM$/)).toBeOnTheScreen();
    });

    it('opens the walk-in route for the time in the stand', async () => {
        const { navigationActions } = await renderPlan();
        await pressButton(/Walk-in route/);
        const interval = MORNING_INTERVAL;
        expect(navigationActions).toMatchObject([
            { payload: { name: 'WalkIn', params: { standId: STAND_ID, interval } } },
        ]);
    });
});

describe('with nothing to recommend', () => {
    it('says to stay out, and names the next good sit', async () => {
        await renderPlan({ forecasts: EAST_WIND_AT_EIGHT });
        expect(
            screen.getByText(/Oak Saddle comes closest\. The wind turns wrong at 8 AM/)
        ).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'This evening' })).toHaveTextContent(
            /Oak Saddle/
        );
    });

    it('says when the whole forecast is wrong', async () => {
        await renderPlan({ snapshot: { stands: [CREEK_BLIND] } });
        expect(screen.getByText('None in this forecast')).toBeOnTheScreen();
    });

    it.each([
        ['is missing', {}],
        ['has run out', buildForecasts({ fetchedAt: toTimestamp(NOW_MS - 8 * DAY_MS) })],
    ])('asks for a forecast that %s', async (_name, forecasts) => {
        await renderPlan({ forecasts });
        expect(screen.getByRole('button', { name: 'Get the forecast' })).toBeOnTheScreen();
    });

    it('says why a retry brought no forecast', async () => {
        await renderPlan({ forecasts: {} });
        await pressButton('Get the forecast');
        expect(await screen.findByText(/Still no connection/)).toBeOnTheScreen();
    });

    it('does not call an excluded stand the runner-up', async () => {
        await renderPlan();
        expect(screen.getByText('No second choice')).toBeOnTheScreen();
    });

    it('leads an owner to add a stand', async () => {
        const { navigationActions } = await renderPlan({ snapshot: { stands: [] } });
        await pressButton('Add stand');
        expect(navigationActions).toMatchObject([
            { payload: { name: 'StandEditor', params: { propertyId: PROPERTY_ID } } },
        ]);
    });

    it('tells a member to ask the owner for stands', async () => {
        await renderPlan({
            snapshot: { properties: [buildProperty({ role: 'member' })], stands: [] },
        });
        expect(screen.getByText(/^Ask the owner of Home Farm/)).toBeOnTheScreen();
    });

    it('leads a new user to Properties', async () => {
        const { navigationActions } = await renderPlan({
            snapshot: { properties: [], stands: [] },
        });
        await pressButton('Go to Properties');
        expect(navigationActions).toMatchObject([
            { payload: { params: { screen: 'Properties' } } },
        ]);
    });
});

describe('the week grid', () => {
    const snapshot = { stands: [buildStand()] };

    it('has seven mornings and seven evenings for a stand', async () => {
        await renderPlan({ snapshot });
        expect(await screen.findAllByLabelText(/^Oak Saddle, .*: 83, Good$/)).toHaveLength(14);
    });

    it('opens the hours of a sit', async () => {
        await renderPlan({ snapshot, forecasts: EAST_WIND_AT_EIGHT });
        const cellName = /^Oak Saddle, This morning: \d+, Stay out$/;
        await screen.findByLabelText(cellName);
        await pressButton(cellName);
        expect(
            screen.getByLabelText('8 AM: E 8 mph, 38 °F. Wrong wind. Score 58')
        ).toBeOnTheScreen();
    });

    it('names its data sources', async () => {
        await renderPlan({ snapshot: { ...snapshot, runs: [buildRun()] } });
        expect(screen.getByText('Data: Synthetic weather, Synthetic terrain.')).toBeOnTheScreen();
    });

    it('mounts only the first rows of 200 stands, under a summary row', async () => {
        const stands = Array.from({ length: 200 }, (_, index) =>
            buildStand({ id: `stand-${index}`, name: `Stand ${index}` })
        );
        await renderPlan({ snapshot: { stands } });
        expect(await screen.findAllByLabelText(/^Best of 200 stands, /)).toHaveLength(14);
        expect(screen.queryByText('Stand 20')).not.toBeOnTheScreen();
    });
});
