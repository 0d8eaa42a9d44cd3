import { createScentCone, getBearing, getDistanceM, getVertices, toLatLon } from '../../src/geo';

const STAND = { lat: 43.4, lon: -91.2 };

function getArcPoints(windFromDeg) {
    return getVertices(createScentCone(STAND, windFromDeg)).slice(1).map(toLatLon);
}

describe('createScentCone', () => {
    it('starts at the stand', () => {
        expect(getVertices(createScentCone(STAND, 0))[0]).toEqual([STAND.lon, STAND.lat]);
    });

    it('spans 20° on each side of south in a north wind', () => {
        const bearings = getArcPoints(0).map((point) => getBearing(STAND, point));
        expect(Math.min(...bearings)).toBeCloseTo(160, 1);
        expect(Math.max(...bearings)).toBeCloseTo(200, 1);
    });

    it('is 300 m long', () => {
        for (const point of getArcPoints(315)) {
            expect(getDistanceM(STAND, point)).toBeCloseTo(300, 1);
        }
    });
});
