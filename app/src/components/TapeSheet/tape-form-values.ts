import type { AntlerMeasurements, RackMeasurements, UnitSystem } from '@leeside/core/model';
import { formatMeasure, parseMeasure } from '@leeside/core/vault';

const MIN_TINE_ROW_COUNT = 4;
export const CIRCUMFERENCE_INDEXES = [0, 1, 2, 3];

export type Side = 'left' | 'right';
type TextPair = Record<Side, string>;

/** The sheet as typed, in the user's unit. */
export interface TapeFormValues {
    year: string;
    spread: string;
    beams: TextPair;
    tines: TextPair[];
    circumferences: TextPair[];
}

export function toFormValues(
    year: number,
    rack: RackMeasurements | null,
    units: UnitSystem
): TapeFormValues {
    const formatText = (inches?: number) =>
        inches === undefined ? '' : formatMeasure(inches, units);
    const formatPair = (getMeasure: (antler?: AntlerMeasurements) => number | undefined) => ({
        left: formatText(getMeasure(rack?.left)),
        right: formatText(getMeasure(rack?.right)),
    });
    const tineCounts = rack ? [rack.left.tineLengths.length, rack.right.tineLengths.length] : [];
    return {
        year: String(year),
        spread: formatText(rack?.insideSpread),
        beams: formatPair((antler) => antler?.beamLength),
        tines: Array.from({ length: Math.max(MIN_TINE_ROW_COUNT, ...tineCounts) }, (_item, index) =>
            formatPair((antler) => antler?.tineLengths[index] || undefined)
        ),
        circumferences: CIRCUMFERENCE_INDEXES.map((index) =>
            formatPair((antler) => antler?.circumferences[index])
        ),
    };
}

/** A blank or unreadable field counts as 0, which keeps the later tines in their positions. */
export function toMeasurements(values: TapeFormValues, units: UnitSystem): RackMeasurements {
    const parseText = (text: string) => parseMeasure(text, units) ?? 0;
    const parseAntler = (side: Side): AntlerMeasurements => {
        const [first, second, third, fourth] = values.circumferences.map((pair) =>
            parseText(pair[side])
        );
        return {
            beamLength: parseText(values.beams[side]),
            tineLengths: values.tines.map((pair) => parseText(pair[side])),
            circumferences: [first, second, third, fourth],
        };
    };
    return {
        insideSpread: parseText(values.spread),
        left: parseAntler('left'),
        right: parseAntler('right'),
    };
}
