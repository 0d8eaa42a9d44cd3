import fc from 'fast-check';
import { parseCoordinates } from '../../src/geo';

describe('parseCoordinates', () => {
    it.each([
        '35.0521, -83.4515',
        '35.0521,-83.4515',
        ' 35.0521\t-83.4515 ',
        '(35.0521, −83.4515)',
        '35.0521, - 83.4515',
        '35.0521° N, 83.4515° W',
        'n35.0521 w83.4515',
        '83.4515W 35.0521N',
        '35,0521; -83,4515',
        '35,0521, -83,4515',
        'N 35 03.126 W 083 27.090',
        `35°03'07.6"N 83°27'05.4"W`,
        '35°03’07.6”N 83°27’05.4”W',
    ])('reads %s', (text) => {
        expect(parseCoordinates(text)).toEqual({
            location: { lat: expect.closeTo(35.0521, 4), lon: expect.closeTo(-83.4515, 4) },
        });
    });

    it.each(['', 'Decorah, Iowa', '35.0521', '35.05 -83.45 12', '35 75 -83 10', '35.5 10 -83 10'])(
        'rejects "%s" with an example',
        (text) => {
            expect(parseCoordinates(text)).toEqual({ error: expect.stringContaining('like') });
        }
    );

    it('names the order when the first number cannot be a latitude', () => {
        expect(parseCoordinates('-114.125, 46.72').error).toMatch(/Latitude comes first/);
    });

    it('reads back any printed pair of decimal degrees', () => {
        const createAngle = (maxDeg) =>
            fc.integer({ min: -maxDeg * 1e4, max: maxDeg * 1e4 }).map((value) => value / 1e4);
        const separator = fc.constantFrom(',', ', ', ' ', ';', '\t');
        fc.assert(
            fc.property(createAngle(90), createAngle(180), separator, (lat, lon, between) => {
                expect(parseCoordinates(`${lat}${between}${lon}`)).toEqual({
                    location: { lat, lon },
                });
            }),
            { seed: 1, numRuns: 500 }
        );
    });
});
