import {
    estimateTimeZone,
    findStateAt,
    findStateByCode,
    parseUsCoordinates,
} from '../../src/region';

describe('findStateAt', () => {
    it.each([
        ['NC', 35.0521, -83.4515],
        ['MT', 46.72, -114.125],
        ['MI', 46.4, -87.4],
        ['TX', 28.5, -99.5],
    ])('finds %s', (expectedCode, lat, lon) => {
        expect(findStateAt({ lat, lon }).code).toBe(expectedCode);
    });

    it('finds the nearest state just off the coast', () => {
        expect(findStateAt({ lat: 33.6, lon: -78.85 }).code).toBe('SC');
    });

    it('finds nothing abroad', () => {
        expect(findStateAt({ lat: 51.5, lon: -0.1 })).toBeUndefined();
    });
});

describe('findStateByCode', () => {
    it('ignores case and spaces', () => {
        expect(findStateByCode(' wi ').name).toBe('Wisconsin');
    });
});

describe('estimateTimeZone', () => {
    it('returns the IANA zone', () => {
        expect(estimateTimeZone({ lat: 46.72, lon: -114.125 })).toBe('America/Denver');
    });
});

describe('parseUsCoordinates', () => {
    it('accepts a location in a state', () => {
        expect(parseUsCoordinates('46.72, -114.125')).toEqual({
            location: { lat: 46.72, lon: -114.125 },
        });
    });

    it.each([
        ['35.0521, 83.4515', /minus sign/],
        ['-83.4515, 35.0521', /latitude first/],
        ['51.5, -0.1', /outside the United States/],
    ])('names the mistake in %s', (text, expectedMessage) => {
        expect(parseUsCoordinates(text).error).toMatch(expectedMessage);
    });
});
