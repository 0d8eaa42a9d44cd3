import { DAY_MS, HOUR_MS, resolveLocalTime, toTimestamp } from '@leeside/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { StandDetailScreen } from '../../src/components/StandDetail/StandDetailScreen';
import {
    buildForecast,
    buildHunt,
    buildMembership,
    buildProperty,
    buildStand,
    NOW_MS,
    PROPERTY_ID,
    STAND_ID,
} from '../support/builders';
import { type RenderOptions, renderWithProviders } from '../support/render';
import { analyzeSanctuaryGround, SANCTUARY_CENTER } from '../support/stand-fixtures';

/** At this width one point of the hour strip is one minute of a 24-hour day. */
const STRIP_WIDTH = 24 * 60;

async function renderDetail({ snapshot, ...options }: RenderOptions = {}) {
    const result = await renderWithProviders(
        <StandDetailScreen
            route={{ key: 'detail', name: 'StandDetail', params: { standId: STAND_ID } }}
        />,
        {
            snapshot: { properties: [buildProperty()], stands: [buildStand()], ...snapshot },
            forecasts: { [PROPERTY_ID]: buildForecast() },
            ...options,
        }
    );
    const strip = screen.queryByLabelText('Hour');
    if (strip) fireEvent(strip, 'layout', { nativeEvent: { layout: { width: STRIP_WIDTH } } });
    return result;
}

function dragOnStrip(startX: number, deltaX = 0, deltaY = 0) {
    const strip = screen.getByLabelText('Hour');
    const end = { nativeEvent: { pageX: startX + deltaX, pageY: deltaY } };
    fireEvent(strip, 'responderGrant', {
        nativeEvent: { pageX: startX, pageY: 0, locationX: startX },
    });
    fireEvent(strip, 'responderMove', end);
    fireEvent(strip, 'responderRelease', end);
}

function getBreakdownTitle() {
    return screen.getByText(/^Why /);
}

describe('the best hour', () => {
    test('leads the screen and is explained first', async () => {
        await renderDetail();
        expect(screen.getByText('4:00–5:00 PM')).toBeOnTheScreen();
        expect(getBreakdownTitle()).toHaveTextContent('Why 4 PM scores 83');
    });

    test('gives way to the next chance on a day of wrong wind', async () => {
        const forecast = buildForecast({}, (timeMs) => ({
            windFromDeg: timeMs < NOW_MS + 2 * DAY_MS ? 135 : 315,
        }));
        await renderDetail({ forecasts: { [PROPERTY_ID]: forecast } });
        expect(screen.getByText(/^Stay out.*Next chance: Thu, Nov 12/)).toBeOnTheScreen();
    });
});

describe('the hour strip', () => {
    test('shades legal light to the minute', async () => {
        await renderDetail();
        const { x, width } = screen.getByTestId('legal-light-band').props;

        expect(screen.getByText('Legal light 6:21 AM–5:13 PM')).toBeOnTheScreen();
        expect(x).toBeCloseTo(6 * 60 + 21);
        expect(x + width).toBeCloseTo(17 * 60 + 13);
    });

    test('a tap explains that hour', async () => {
        await renderDetail();
        dragOnStrip(5.5 * 60);
        expect(getBreakdownTitle()).toHaveTextContent('Why 5 AM scores 33');
        expect(screen.getByLabelText('Light')).toHaveTextContent(/−50.*Outside legal light/);
    });

    test('a drag past the edge stops at the last hour', async () => {
        await renderDetail();
        dragOnStrip(60, 2 * STRIP_WIDTH);
        expect(getBreakdownTitle()).toHaveTextContent(/11 PM/);
    });

    test('a vertical drag keeps the hour', async () => {
        await renderDetail();
        dragOnStrip(60, 10, 100);
        expect(getBreakdownTitle()).toHaveTextContent(/4 PM/);
    });

    test('a button steps one hour', async () => {
        await renderDetail();
        fireEvent.press(screen.getByLabelText('Next hour'));
        expect(getBreakdownTitle()).toHaveTextContent(/5 PM/);
    });

    test('a screen reader steps one hour', async () => {
        await renderDetail();
        fireEvent(screen.getByLabelText('Hour'), 'accessibilityAction', {
            nativeEvent: { actionName: 'decrement' },
        });
        expect(screen.getByLabelText('Hour')).toHaveAccessibilityValue({ text: /^3 PM scores 83/ });
    });

    test.each([
        ['2027-03-14', 23],
        ['2027-11-07', 25],
    ])('%s has %i hours', async (date, hourCount) => {
        await renderDetail({ nowMs: resolveLocalTime(date, '04:30', 'America/Chicago') });
        expect(screen.getByLabelText('Hour')).toHaveAccessibilityValue({ max: hourCount - 1 });
    });
});

test("another day shows that day's weather", async () => {
    const forecast = buildForecast({}, (timeMs) => ({
        windMph: timeMs < NOW_MS + DAY_MS ? 8 : 25,
    }));
    await renderDetail({ forecasts: { [PROPERTY_ID]: forecast } });
    fireEvent.press(screen.getByLabelText('Tomorrow. Best score 74'));
    expect(screen.getByText('Wind over 15 mph keeps deer bedded (−30).')).toBeOnTheScreen();
});

test('names the source of the weather', async () => {
    await renderDetail();
    expect(screen.getByText(/Weather: Synthetic weather\./)).toBeOnTheScreen();
});

describe('after scouting', () => {
    const analyses = { [PROPERTY_ID]: analyzeSanctuaryGround() };

    test('names what the scent reaches in the tapped hour', async () => {
        const noonMs = resolveLocalTime('2026-11-10', '12:00', 'America/Chicago');
        const forecast = buildForecast({}, (ms) => ({ windFromDeg: ms === noonMs ? 315 : 135 }));
        const stands = [buildStand({ goodWinds: ['SE'] })];
        await renderDetail({
            analyses,
            forecasts: { [PROPERTY_ID]: forecast },
            snapshot: { stands },
        });
        expect(screen.getByText(/^Scent drifts NW/)).not.toHaveTextContent(/Cedar Swamp/);

        dragOnStrip(12.5 * 60);
        expect(screen.getByText(/^Scent drifts SE/)).toHaveTextContent(/Cedar Swamp at \d+ yd/);
    });

    test('a stand on an unscored cell gets a notice', async () => {
        await renderDetail({ analyses, snapshot: { stands: [buildStand(SANCTUARY_CENTER)] } });
        expect(
            screen.getByText('Scouting has no score for this spot, so terrain counts as 50.')
        ).toBeOnTheScreen();
    });
});

describe('sits', () => {
    const PARTNER = buildMembership({ userId: 'partner', displayName: 'Joan', role: 'member' });
    const hunts = [
        buildHunt({ notes: 'My sit' }),
        buildHunt({ notes: 'Her sit', userId: PARTNER.userId }),
    ];

    test('two in the past week set pressure to 70', async () => {
        await renderDetail({ snapshot: { hunts } });
        expect(screen.getByText('70 × 10%')).toBeOnTheScreen();
    });

    test('add up to deer per hour by wind and by score', async () => {
        const forecast = buildForecast().hours[0];
        const sit = buildHunt({ deerSeen: 6, forecast, predictedScore: 88 });
        await renderDetail({ snapshot: { hunts: [sit] } });

        expect(screen.getByLabelText('Deer per hour by wind')).toHaveTextContent(/NW1 sit2\.0/);
        expect(screen.getByLabelText('Deer per hour by score')).toHaveTextContent(
            /85–1001 sit2\.0/
        );
    });

    test.each([
        ['owner', ['My sit', 'Her sit']],
        ['member', ['My sit']],
    ] as const)('the role %s can edit %j', async (role, expected) => {
        const properties = [buildProperty({ role })];
        await renderDetail({ snapshot: { properties, hunts, memberships: [PARTNER] } });
        const editableNotes = ['My sit', 'Her sit'].filter((name) =>
            screen.queryByRole('button', { name })
        );
        expect(editableNotes).toEqual(expected);
    });

    test('older ones load on request', async () => {
        const sits = Array.from({ length: 6 }, (_item, index) =>
            buildHunt({
                start: toTimestamp(NOW_MS - (23 + index) * HOUR_MS),
                notes: `Sit ${index}`,
            })
        );
        await renderDetail({ snapshot: { hunts: sits } });
        expect(screen.queryByText('Sit 5')).toBeNull();
        fireEvent.press(screen.getByText('Show older sits'));
        expect(screen.getByText('Sit 5')).toBeOnTheScreen();
    });
});

test('a member can log a sit but not edit the stand', async () => {
    await renderDetail({ snapshot: { properties: [buildProperty({ role: 'member' })] } });
    expect(screen.getByText('Log a sit')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Edit stand')).toBeNull();
});

test('an archived stand shows its history and no scores', async () => {
    const stands = [buildStand({ archivedAt: toTimestamp(NOW_MS) })];
    await renderDetail({ snapshot: { stands, hunts: [buildHunt()] } });
    expect(screen.getByText('History')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Hour')).toBeNull();
});

test('a deleted stand says that it is gone', async () => {
    await renderDetail({ snapshot: { stands: [] } });
    expect(screen.getByText('This stand is gone')).toBeOnTheScreen();
});
