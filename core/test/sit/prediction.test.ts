import { getSitPrediction } from '../../src/sit';
import {
    buildScorer,
    buildSit,
    buildWeatherHour,
    resolveTime,
    STAND,
} from '../support/score-fixtures';

const MORNING = { startMs: resolveTime('06:00'), endMs: resolveTime('09:00') };
const EVENING = { startMs: resolveTime('14:00'), endMs: resolveTime('17:00') };
const LOGGED_SIT = buildSit(MORNING.startMs, {
    forecast: buildWeatherHour(resolveTime('07:00'), { windFromDeg: 90 }),
    predictedScore: 61,
});

test('stores the forecast and score of the middle hour', () => {
    expect(getSitPrediction(buildScorer().inputs, STAND, MORNING)).toEqual({
        forecast: buildWeatherHour(resolveTime('07:00')),
        predictedScore: 83,
    });
});

test('stores nothing when no forecast covers the sit', () => {
    const { inputs } = buildScorer({ forecast: undefined });
    expect(getSitPrediction(inputs, STAND, MORNING)).toEqual({
        forecast: null,
        predictedScore: null,
    });
});

test('an edit that still covers the stored hour keeps the stored values', () => {
    const { inputs } = buildScorer({ hunts: [LOGGED_SIT] });
    const extended = { ...MORNING, endMs: resolveTime('12:00') };
    expect(getSitPrediction(inputs, STAND, extended, LOGGED_SIT)).toEqual({
        forecast: LOGGED_SIT.forecast,
        predictedScore: 61,
    });
});

test('a sit moved to other hours is rescored without its own pressure', () => {
    const { inputs } = buildScorer({ hunts: [LOGGED_SIT] });
    expect(getSitPrediction(inputs, STAND, EVENING, LOGGED_SIT).predictedScore).toBe(83);
});
