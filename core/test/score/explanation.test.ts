import type { UnitSystem } from '../../src/model';
import { explainHour, type ScoreInputs } from '../../src/score';
import {
    buildForecast,
    buildScorer,
    buildSit,
    resolveTime,
    STAND,
} from '../support/score-fixtures';

const COLD_FRONT = buildForecast((timeMs) =>
    timeMs >= resolveTime('00:00') ? { temperatureF: 22, windMph: 20, precipitationPct: 70 } : {}
);

function explainAt(time: string, inputs?: Partial<ScoreInputs>, units: UnitSystem = 'imperial') {
    const scorer = buildScorer(inputs);
    const hour = scorer.scoreHour(STAND, resolveTime(time));
    const { factors, light } = explainHour(scorer, STAND, hour, units);
    const [terrain, weather, wind, pressure] = factors;
    return { score: hour.score, factors, terrain, weather, wind, pressure, light };
}

test('the points less the light penalty round to the score', () => {
    const { score, factors, light } = explainAt('05:00', { forecast: COLD_FRONT });
    const totalPoints = factors.reduce((sum, factor) => sum + factor.points, 0);
    expect(Math.round(totalPoints) - light.penalty).toBe(score);
});

test('names each weather adjustment', () => {
    expect(explainAt('07:00', { forecast: COLD_FRONT }).weather.sentence).toBe(
        'Wind over 15 mph keeps deer bedded (−15). Rain or snow is 70% likely (−20). ' +
            'A drop of 18 °F in the last 48 hours gets deer moving (+10).'
    );
});

test('states the weather in metric units', () => {
    const { weather } = explainAt('07:00', { forecast: COLD_FRONT }, 'metric');
    expect(weather.sentence).toMatch(/24 km\/h.*10 °C/);
});

test.each([
    [315, 'Wind from the NW is right for this stand.'],
    [335, "Wind from the NNW is close enough to this stand's good winds."],
    [270, "Wind from the W is on the edge of this stand's good winds."],
    [135, 'Wind from the SE is wrong for this stand.'],
    [null, 'Wind unknown. Check it yourself before you walk in.'],
])('describes wind from %s°', (windFromDeg, expected) => {
    const forecast = buildForecast(() => ({ windFromDeg }));
    expect(explainAt('07:00', { forecast }).wind.sentence).toBe(expected);
});

test('counts the recent sits', () => {
    const hunts = [buildSit(resolveTime('06:00', -1)), buildSit(resolveTime('06:00', -2))];
    expect(explainAt('07:00', { hunts }).pressure.sentence).toMatch(/^2 sits here/);
});

test('says that terrain is a default before the first run', () => {
    expect(explainAt('07:00').terrain.sentence).toMatch(/^No scouting results.*counts as 50/);
});

test.each([
    ['05:00', 50, 'Outside legal light.'],
    ['06:00', 0, 'Inside legal light 6:22–7:00 AM.'],
    ['07:00', 0, 'Inside legal light all hour.'],
])('describes the light at %s', (time, penalty, sentence) => {
    expect(explainAt(time).light).toEqual({ penalty, sentence });
});
