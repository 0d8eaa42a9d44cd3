import {
    AnalysisFormatError,
    decodeAnalysis,
    encodeAnalysis,
    expandAnalysis,
} from '@leeside/core/terrain';
import { analyzeGround, buildZone, planNeck } from '../support/built-ground';

describe('the analysis binary', () => {
    const analysis = analyzeGround({
        ...planNeck(60),
        getElevationM: (x, y) => (y > 900 ? NaN : 300 + 40 * Math.sin(x / 170) * Math.cos(y / 230)),
        features: [buildZone('bedding', 'Côte Thicket', -450, 0)],
    });
    const bytes = encodeAnalysis(analysis);

    test('restores the analysis exactly', () => {
        const { elevationM, layers, ...metadata } = decodeAnalysis(bytes);
        const copiedLayers = Object.entries(layers).map(([name, values]) => [name, values.slice()]);
        expect({
            ...metadata,
            elevationM: elevationM.slice(),
            layers: Object.fromEntries(copiedLayers),
        }).toEqual(analysis);
    });

    test('holds the same analysis once expanded', () => {
        expect(encodeAnalysis(decodeAnalysis(expandAnalysis(bytes)))).toEqual(bytes);
    });

    test('is no longer compressed once expanded', () => {
        const layerByteCount = analysis.elevationM.length * Object.keys(analysis.layers).length;
        expect(expandAnalysis(bytes).length).toBeGreaterThan(layerByteCount);
    });

    test('decodes from an unaligned view', () => {
        const padded = new Uint8Array(bytes.length + 1);
        padded.set(bytes, 1);
        expect(decodeAnalysis(padded.subarray(1)).spec).toEqual(analysis.spec);
    });

    test('rejects another format version by number', () => {
        const changed = bytes.slice();
        changed[4] = 99;
        expect(() => decodeAnalysis(changed)).toThrow('format version 99');
    });

    test.each([
        ['no bytes', new Uint8Array(0)],
        ['other content', new TextEncoder().encode('<html>Bad gateway</html>')],
        ['a header alone', bytes.slice(0, 12)],
        ['a truncated body', bytes.slice(0, bytes.length >> 1)],
    ])('rejects %s', (_, damaged) => {
        expect(() => decodeAnalysis(damaged)).toThrow(AnalysisFormatError);
        expect(() => decodeAnalysis(expandAnalysis(damaged))).toThrow(AnalysisFormatError);
    });
});
