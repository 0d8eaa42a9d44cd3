import { getLoggableInterval, isClaimLogged } from '../../src/plan';
import { buildPlanClaim } from '../support/plan-fixtures';
import { buildSit, resolveTime, STAND } from '../support/score-fixtures';

const CLAIM = buildPlanClaim(STAND, { isOwn: true });

describe('the loggable interval', () => {
    it('is null in the first 30 minutes', () => {
        expect(getLoggableInterval(CLAIM, resolveTime('06:34'))).toBeNull();
    });

    it('ends at the current minute during the sit', () => {
        expect(getLoggableInterval(CLAIM, resolveTime('08:10') + 30_000)).toEqual({
            startMs: resolveTime('06:05'),
            endMs: resolveTime('08:10'),
        });
    });

    it('is the whole claim afterwards', () => {
        expect(getLoggableInterval(CLAIM, resolveTime('12:00'))).toEqual(CLAIM.interval);
    });
});

it.each([
    ['an overlapping sit', buildSit(resolveTime('08:00')), true],
    ['a later sit', buildSit(resolveTime('15:00')), false],
    ['a sit at another stand', buildSit(resolveTime('08:00'), { standId: 'other' }), false],
])('decides whether %s logs the claim', (_name, hunt, expected) => {
    expect(isClaimLogged(CLAIM, [hunt])).toBe(expected);
});
