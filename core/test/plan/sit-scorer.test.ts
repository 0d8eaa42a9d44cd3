import fc from 'fast-check';
import { getSitWindow, SIT_PERIODS } from '../../src/plan';
import { getDaylight } from '../../src/sun';
import { addDays, DAY_MS } from '../../src/time';
import {
    assessFirstStand,
    buildChangedForecast,
    buildSitScorer,
    EVENING,
    MORNING,
} from '../support/plan-fixtures';
import { DATE, resolveTime, STAND } from '../support/score-fixtures';

describe('the sit window', () => {
    const scorer = buildSitScorer([STAND]);

    it('starts a morning at first legal light', () => {
        expect(scorer.getWindow(STAND, MORNING)).toEqual({
            interval: { startMs: resolveTime('06:22'), endMs: resolveTime('09:00') },
            settleByMs: resolveTime('06:05'),
            cutoffMs: resolveTime('07:22'),
        });
    });

    it('ends an evening at last legal light', () => {
        expect(scorer.getWindow(STAND, EVENING)).toEqual({
            interval: { startMs: resolveTime('14:00'), endMs: resolveTime('17:25') },
            settleByMs: resolveTime('13:45'),
            cutoffMs: resolveTime('16:25'),
        });
    });

    it('is null during polar night', () => {
        const arcticStand = { ...STAND, lat: 71.3, lon: -156.8 };
        expect(scorer.getWindow(arcticStand, { ...MORNING, date: '2027-12-21' })).toBeNull();
    });

    it('lies in legal light, with the morning before the evening, on any day and offsets', () => {
        const inputs = fc.record({
            lat: fc.double({ min: 25, max: 65, noNaN: true }),
            lon: fc.double({ min: -165, max: -67, noNaN: true }),
            dayOffset: fc.nat(365),
            minutesBeforeSunrise: fc.nat(60),
            minutesAfterSunset: fc.nat(60),
        });
        fc.assert(
            fc.property(inputs, (input) => {
                const timeMs = resolveTime('12:00') + input.dayOffset * DAY_MS;
                const daylight = getDaylight(input, timeMs, input);
                const boundsMs = SIT_PERIODS.flatMap((period) => {
                    const interval = getSitWindow(daylight, period)?.interval;
                    return interval ? [interval.startMs, interval.endMs] : [];
                });
                expect({ startMs: boundsMs[0], endMs: boundsMs[3] }).toEqual(daylight.legalLight);
                expect(boundsMs).toEqual([...boundsMs].sort((first, second) => first - second));
            }),
            { seed: 1 }
        );
    });
});

describe('the sit score', () => {
    it('equals the hourly score in steady weather', () => {
        expect(assessFirstStand(buildSitScorer([STAND])).score).toBe(83);
    });

    it('weights each hour by its minutes in the sit', () => {
        const forecast = buildChangedForecast({ windFromDeg: 135 }, 0, resolveTime('07:00'));
        const sit = assessFirstStand(buildSitScorer([STAND], { forecast }));
        expect(sit.score).toBe(Math.round((38 * 58 + 120 * 83) / 158));
    });
});

it('lists the days that the forecast covers, from today at the property', () => {
    expect(buildSitScorer([STAND]).listDates(resolveTime('23:30'))).toEqual([
        DATE,
        addDays(DATE, 1),
        addDays(DATE, 2),
    ]);
});
