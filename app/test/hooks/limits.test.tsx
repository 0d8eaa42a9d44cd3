import type { CountedLimitName } from '@leeside/core/limits';
import { toTimestamp } from '@leeside/core/time';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useLimitUsage } from '../../src/hooks/useLimitUsage';
import {
    buildProperty,
    buildStand,
    buildUser,
    NOW_MS,
    PROPERTY_ID,
    STAND_FIELDS,
} from '../support/builders';
import { renderWithProviders, type RenderOptions } from '../support/render';

function RemainingCount({ limit }: { limit: CountedLimitName }) {
    return <Text testID="remaining">{useLimitUsage(limit, PROPERTY_ID).remainingCount}</Text>;
}

function renderUsage(limit: CountedLimitName, snapshot: RenderOptions['snapshot']) {
    return renderWithProviders(<RemainingCount limit={limit} />, {
        snapshot: { properties: [buildProperty()], ...snapshot },
    });
}

function expectRemainingCount(expectedCount: number): void {
    expect(screen.getByTestId('remaining')).toHaveTextContent(String(expectedCount));
}

test('a joined property is not counted', async () => {
    await renderUsage('properties', { properties: [buildProperty({ role: 'member' })] });
    expectRemainingCount(1);
});

test('an archived stand is not counted', async () => {
    await renderUsage('stands', { stands: [buildStand({ archivedAt: toTimestamp(NOW_MS) })] });
    expectRemainingCount(3);
});

test('a queued stand is counted', async () => {
    const { device } = await renderUsage('stands', { stands: [buildStand()] });
    await act(() =>
        device.writes.createRecord('stands', { ...STAND_FIELDS, propertyId: PROPERTY_ID })
    );
    expectRemainingCount(1);
});

test('a queued run is counted', async () => {
    const { device } = await renderUsage('runs', { runUsage: { month: '2026-11', runCount: 2 } });
    await act(() => device.writes.createRecord('runs', { propertyId: PROPERTY_ID }));
    expectRemainingCount(2);
});

test("last month's cached runs are not counted", async () => {
    await renderUsage('runs', { runUsage: { month: '2026-10', runCount: 5 } });
    expectRemainingCount(5);
});

test('Pro has no limit', async () => {
    await renderUsage('properties', {
        user: buildUser({ isPro: true, proExpiresAt: toTimestamp(NOW_MS + 1) }),
    });
    expectRemainingCount(Infinity);
});

test('a cached Pro plan ends at its expiry', async () => {
    await renderUsage('properties', {
        user: buildUser({ isPro: true, proExpiresAt: toTimestamp(NOW_MS) }),
    });
    expectRemainingCount(0);
});
