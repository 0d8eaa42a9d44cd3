import type { AntlerMeasurements, RackMeasurements } from '../model';

/** A projection shorter than this, in inches, is not a point and adds nothing to the score. */
export const MIN_TINE_LENGTH = 1;

/** The four sums that make up a gross score, in inches. */
export interface GrossScoreParts {
    spreadCredit: number;
    beams: number;
    tines: number;
    mass: number;
}

function sumValues(values: number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

export function listScorableTines(antler: AntlerMeasurements): number[] {
    return antler.tineLengths.filter((length) => length >= MIN_TINE_LENGTH);
}

export function computeGrossScoreParts(rack: RackMeasurements): GrossScoreParts {
    const { insideSpread, left, right } = rack;
    return {
        spreadCredit: Math.min(insideSpread, Math.max(left.beamLength, right.beamLength)),
        beams: left.beamLength + right.beamLength,
        tines: sumValues([left, right].flatMap(listScorableTines)),
        mass: sumValues([...left.circumferences, ...right.circumferences]),
    };
}

/** The gross score in inches, in the style of Boone & Crockett: before any deductions. */
export function computeGrossScore(rack: RackMeasurements): number {
    const { spreadCredit, beams, tines, mass } = computeGrossScoreParts(rack);
    return spreadCredit + beams + tines + mass;
}
