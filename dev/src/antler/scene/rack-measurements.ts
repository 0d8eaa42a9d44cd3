import type { AntlerMeasurements, RackMeasurements } from '@leeside/core/model';

import { clamp } from '../../ground/field';
import type { Random } from '../random';

const AGE_CLASS_WEIGHTS = { spike: 6, yearling: 11, young: 21, mature: 62 };
/** Mean and deviation, in inches. */
const BEAM_LENGTHS = {
    spike: [6.5, 1.4],
    yearling: [12, 1.7],
    young: [17, 1.6],
    mature: [22, 2.4],
} as const;
/** The lengths of G2 to G6, as fractions of the longest. */
const TINE_PROFILE = [1, 0.92, 0.62, 0.36, 0.2];
const SPIKE_MAX_LENGTH = 9;

function drawTineLengths(random: Random, beamLength: number): number[] {
    if (beamLength < SPIKE_MAX_LENGTH) {
        return [];
    }
    const count = clamp(Math.round(random.drawNormal(beamLength * 0.14 - 0.55, 0.5)), 1, 5);
    const longest = (beamLength - 6) * random.drawNormal(0.54, 0.085);
    const hasBrowTine = random.drawBoolean(beamLength > 14 ? 0.96 : 0.5);
    return [
        hasBrowTine ? longest * random.drawNormal(0.48, 0.12) : 0,
        ...TINE_PROFILE.slice(0, count).map(
            (fraction, index) =>
                longest * fraction * random.drawNormal(index === count - 1 ? 0.85 : 1, 0.11)
        ),
    ];
}

function drawAntler(random: Random): AntlerMeasurements {
    const [mean, deviation] = BEAM_LENGTHS[random.drawWeighted(AGE_CLASS_WEIGHTS)];
    const beamLength = random.drawNormal(mean, deviation);
    const tineLengths = drawTineLengths(random, beamLength);
    const base = (1.35 + beamLength * 0.138) * random.drawNormal(1, 0.08);
    const taper = clamp(0.48 + 0.07 * tineLengths.length, 0.5, 0.85);
    return {
        beamLength,
        tineLengths,
        circumferences: [base, base * 0.89, base * (0.45 + taper / 2), base * taper],
    };
}

/** Derives one side from the shared pattern. A few tines are broken short. */
function varyAntler(random: Random, antler: AntlerMeasurements): AntlerMeasurements {
    const [first, second, third, fourth] = antler.circumferences.map(
        (circumference) => circumference * random.drawNormal(1, 0.025)
    );
    return {
        beamLength: antler.beamLength * random.drawNormal(1, 0.03),
        tineLengths: antler.tineLengths.map(
            (length) =>
                length *
                (random.drawBoolean(0.03) ? random.drawUniform(0, 0.5) : random.drawNormal(1, 0.09))
        ),
        circumferences: [first, second, third, fourth],
    };
}

/** Draws a rack from a population of spikes to trophies. A tine of length 0 is absent. */
export function drawRackMeasurements(random: Random): RackMeasurements {
    const antler = drawAntler(random);
    return {
        insideSpread: Math.max(3.4, (1 + antler.beamLength * 0.73) * random.drawNormal(1, 0.1)),
        left: varyAntler(random, antler),
        right: varyAntler(random, antler),
    };
}
