import { computeGrossScore } from '@leeside/core/antler';
import { validateRackMeasurements } from '@leeside/core/validation';
import { Random } from '../../src/antler/random';
import { buildRack } from '../../src/antler/scene/rack';
import type { Tube } from '../../src/antler/scene/tube';
import { measureDistance } from '../../src/antler/scene/vector';

const RACKS = Array.from({ length: 400 }, (_, seed) => buildRack(new Random(seed)));

function measureLength({ rings }: Tube): number {
    return rings
        .slice(1)
        .reduce((sum, ring, index) => sum + measureDistance(rings[index].center, ring.center), 0);
}

/** Tapes a tube from the surface of the tube that it grows from, if there is one. */
function tapeTube(tube: Tube, tubes: Tube[]): number {
    const base = tubes
        .flatMap(({ rings }) => rings.slice(1))
        .find(({ center }) => center === tube.rings[0].center);
    return measureLength(tube) - (base?.halfWidth ?? 0);
}

test('taping the 3D beams and tines gives the recorded lengths', () => {
    for (const {
        tubes,
        measurements: { left, right },
    } of RACKS) {
        const rackTubes = tubes.filter(({ part }) => part === 'rack');
        const expectedLengths = [left, right].flatMap((side) => [
            side.beamLength,
            ...side.tineLengths,
        ]);
        expect(rackTubes.map((tube) => tapeTube(tube, rackTubes))).toEqual(
            expectedLengths.map((length) => expect.closeTo(length, 6))
        );
    }
});

test('every rack is a valid tape sheet', () => {
    expect(RACKS.filter(({ measurements }) => validateRackMeasurements(measurements))).toEqual([]);
});

test('the population runs from spikes to trophies, around a mature buck', () => {
    const scores = RACKS.map(({ measurements }) => computeGrossScore(measurements)).sort(
        (first, second) => first - second
    );
    expect(scores[0]).toBeLessThan(35);
    expect(Math.abs(scores[scores.length / 2] - 120)).toBeLessThan(15);
    expect(scores.at(-1)).toBeGreaterThan(175);
});
