import { HOUR_MS, toTimestamp } from '@leeside/core/time';
import { act, screen } from '@testing-library/react-native';
import type { Transport } from '../../src/services/http.service';
import { buildClaim, buildHunt, buildProperty, NOW_MS, STAND_ID } from '../support/builders';
import { notificationCenter, resetNotificationCenter } from '../support/notifications';
import { CREEK_BLIND, MORNING_INTERVAL, PARTNER_ID, renderPlan } from '../support/plan-fixtures';
import { pressButton } from '../support/render-app';
import { unreachableTransport } from '../support/test-device';

// The list mounts and scores its rows in timers.
jest.useFakeTimers();

const CLAIM = buildClaim({
    start: toTimestamp(MORNING_INTERVAL.startMs),
    end: toTimestamp(MORNING_INTERVAL.endMs),
});
const PARTNER_CLAIM = buildClaim({ userId: PARTNER_ID });
const NOON_MS = NOW_MS + 7.5 * HOUR_MS;

beforeEach(() => resetNotificationCenter());

describe('claiming a sit', () => {
    it('holds the stand from the time to be settled until the sit ends', async () => {
        const { getRecords } = await renderPlan();
        await pressButton('Claim this sit');
        expect(getRecords('claims')).toMatchObject([
            { standId: STAND_ID, start: CLAIM.start, end: CLAIM.end },
        ]);
    });

    it('shows as unconfirmed while offline', async () => {
        await renderPlan();
        await pressButton('Claim this sit');
        expect(
            screen.getByText('Unconfirmed until you have signal. Reminder at 5:05 AM.')
        ).toBeOnTheScreen();
    });

    it('asks for the notification permission only then, and sets the reminder', async () => {
        await renderPlan();
        expect(notificationCenter.promptCount).toBe(0);
        await pressButton('Claim this sit');
        expect([...notificationCenter.pending.values()]).toMatchObject([
            { trigger: { date: MORNING_INTERVAL.startMs - HOUR_MS } },
        ]);
    });

    it('says that no reminder will sound when the permission is denied', async () => {
        resetNotificationCenter({ promptAnswer: 'denied' });
        await renderPlan();
        await pressButton('Claim this sit');
        expect(screen.getByText(/no reminder will sound/)).toBeOnTheScreen();
    });

    it('replaces the user’s claim on another stand for the same time', async () => {
        const claims = [buildClaim({ standId: CREEK_BLIND.id })];
        const { getRecords } = await renderPlan({ snapshot: { claims } });
        await pressButton('Claim this sit');
        await pressButton('Switch stands');
        expect(getRecords('claims')).toMatchObject([{ standId: STAND_ID }]);
    });
});

describe('a refused claim', () => {
    const message = 'Mel has already claimed Oak Saddle for that time.';
    const transport: Transport = async (request) =>
        request.path === '/claims'
            ? { status: 409, body: { statusCode: 409, message, current: PARTNER_CLAIM } }
            : unreachableTransport(request);

    async function renderRefusal() {
        const { device } = await renderPlan({ transport });
        await pressButton('Claim this sit');
        await act(() => device.syncNow());
        return device;
    }

    it('tells the user who has the stand', async () => {
        await renderRefusal();
        expect(screen.getByRole('alert')).toHaveTextContent(
            `Your claim didn’t go through. ${message}`
        );
    });

    it('leaves the user on the stand that it would have replaced', async () => {
        const claims = [buildClaim({ standId: CREEK_BLIND.id })];
        const { device } = await renderPlan({ transport, snapshot: { claims } });
        await pressButton('Claim this sit');
        await pressButton('Switch stands');
        await act(() => device.syncNow());
        expect(screen.getByText(/You still have Creek Blind\.$/)).toBeOnTheScreen();
    });

    it('leaves the queue when it is acknowledged', async () => {
        const device = await renderRefusal();
        await pressButton('Got it');
        expect(device.state.records.queue).toEqual([]);
    });
});

describe('the user’s claim', () => {
    it('can be released', async () => {
        const { getRecords } = await renderPlan({ snapshot: { claims: [CLAIM] } });
        await pressButton('Release');
        await pressButton('Release claim');
        expect(getRecords('claims')).toEqual([]);
    });

    it('gets a warning when its wind is wrong', async () => {
        await renderPlan({ snapshot: { claims: [buildClaim({ standId: CREEK_BLIND.id })] } });
        expect(
            screen.getByText('This morning you have Creek Blind. NW 8 mph is wrong for this stand.')
        ).toBeOnTheScreen();
    });

    it('offers to log the sit afterwards, filled in', async () => {
        const { navigationActions } = await renderPlan({
            nowMs: NOON_MS,
            snapshot: { claims: [CLAIM] },
        });
        await pressButton('Log this sit');
        const initialInterval = MORNING_INTERVAL;
        expect(navigationActions).toMatchObject([
            { payload: { name: 'SitEditor', params: { standId: STAND_ID, initialInterval } } },
        ]);
    });

    it('stops offering once the sit is logged', async () => {
        const hunts = [buildHunt({ start: CLAIM.start, end: CLAIM.end })];
        await renderPlan({ nowMs: NOON_MS, snapshot: { claims: [CLAIM], hunts } });
        expect(screen.queryByText('Log this sit')).not.toBeOnTheScreen();
    });
});

describe('a partner’s claim', () => {
    it('is listed with its stand and time', async () => {
        await renderPlan({ snapshot: { claims: [PARTNER_CLAIM] } });
        expect(screen.getByText('Mel at Oak Saddle')).toBeOnTheScreen();
        expect(screen.getByText('Today, 6:00–9:00 AM')).toBeOnTheScreen();
    });

    it.each([
        ['owner', 1],
        ['member', 0],
    ] as const)('gives the %s %i release buttons', async (role, expectedCount) => {
        await renderPlan({
            snapshot: { properties: [buildProperty({ role })], claims: [PARTNER_CLAIM] },
        });
        expect(screen.queryAllByRole('button', { name: /^Release/ })).toHaveLength(expectedCount);
    });
});
