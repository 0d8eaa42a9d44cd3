import fc from 'fast-check';
import { getDefaultSitInterval } from '../../src/sit';
import { DAY_MS } from '../../src/time';
import { buildScorer, resolveTime, STAND } from '../support/score-fixtures';

const scorer = buildScorer();

test.each([
    ['during the morning sit', '08:17', '06:20', '08:15'],
    ['at midday', '12:00', '06:20', '09:20'],
    ['after dark', '19:00', '14:25', '17:25'],
])('%s (%s) the default runs from %s to %s', (_description, now, start, end) => {
    expect(getDefaultSitInterval(scorer, STAND, resolveTime(now))).toEqual({
        startMs: resolveTime(start),
        endMs: resolveTime(end),
    });
});

test('before dawn the default is the evening before', () => {
    expect(getDefaultSitInterval(scorer, STAND, resolveTime('04:30', 1))).toEqual({
        startMs: resolveTime('14:25'),
        endMs: resolveTime('17:25'),
    });
});

test('the default is never empty or in the future', () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 365 * DAY_MS }), (elapsedMs) => {
            const nowMs = resolveTime('00:00') + elapsedMs;
            const { startMs, endMs } = getDefaultSitInterval(scorer, STAND, nowMs);

            expect(startMs).toBeLessThan(endMs);
            expect(endMs).toBeLessThanOrEqual(nowMs);
        }),
        { seed: 1, numRuns: 500 }
    );
});
