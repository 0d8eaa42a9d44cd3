import fc from 'fast-check';
import type { AntlerMeasurements, BuckYear, Photo } from '../../src/model';
import { buildTimelines, listScoredYears } from '../../src/vault';

const ANTLER: AntlerMeasurements = {
    beamLength: 20,
    tineLengths: [4, 8],
    circumferences: [4, 4, 4, 4],
};
const RACK = { insideSpread: 16, left: ANTLER, right: ANTLER };

function buildYear(id: string, year: number, overrides: Partial<BuckYear> = {}): BuckYear {
    const scores = {
        estScore: null,
        estLow: null,
        estHigh: null,
        confidence: null,
        measurements: null,
    };
    return { id, version: 1, buckId: 'buck', year, photoPaths: [], ...scores, ...overrides };
}

function buildPhoto(buckYearId: string): Photo {
    return { id: `photo-${buckYearId}`, version: 1, buckYearId, path: '' };
}

function buildTimeline(records: BuckYear[], photos: Photo[] = []) {
    return buildTimelines(records, photos).get('buck') ?? [];
}

test('lists each year once, newest first', () => {
    const timeline = buildTimeline([
        buildYear('a', 2023),
        buildYear('b', 2025),
        buildYear('c', 2023),
    ]);
    expect(timeline.map(({ year }) => year)).toEqual([2025, 2023]);
});

test("leaves out another buck's years", () => {
    const timeline = buildTimeline([
        buildYear('a', 2023),
        buildYear('b', 2025, { buckId: 'other' }),
    ]);
    expect(timeline).toMatchObject([{ year: 2023 }]);
});

test('merging records of the same year loses no photo or score', () => {
    fc.assert(
        fc.property(fc.array(fc.integer({ min: 2022, max: 2025 })), (years) => {
            const records = years.map((year, index) =>
                buildYear(String(index), year, { estScore: index })
            );
            const timeline = buildTimeline(
                records,
                records.map(({ id }) => buildPhoto(id))
            );
            expect(timeline.flatMap((year) => year.photos)).toHaveLength(years.length);
            expect(timeline.flatMap((year) => year.scores)).toHaveLength(years.length);
        }),
        { seed: 7 }
    );
});

test("a year's taped score outranks its newer estimate", () => {
    const timeline = buildTimeline([
        buildYear('a', 2025, { measurements: RACK }),
        buildYear('b', 2025, { estScore: 130 }),
    ]);
    expect(listScoredYears(timeline)).toMatchObject([{ score: { kind: 'taped', inches: 112 } }]);
});
