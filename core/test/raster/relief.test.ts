import {
    type ReliefSource,
    renderRelief,
    renderScoresOverRelief,
    type RgbaImage,
    sampleReliefGrid,
} from '../../src/raster';
import { CellStatus } from '../../src/terrain';

const SIDE = 8;
const CENTER_INDEX = 4 * SIDE + 4;

function createSource(getElevation = (_row: number, _column: number) => 300) {
    const length = SIDE * SIDE;
    return {
        spec: { west: 0, south: 0, east: SIDE, north: SIDE, columnCount: SIDE, rowCount: SIDE },
        elevationM: Float32Array.from({ length }, (_, index) =>
            getElevation(Math.floor(index / SIDE), index % SIDE)
        ),
        layers: {
            status: new Uint8Array(length),
            coverPct: new Uint8Array(length),
            insideBoundary: new Uint8Array(length).fill(1),
        },
    };
}

function getPixel({ data }: RgbaImage, index: number) {
    const [red, green, blue, alpha] = data.subarray(index * 4);
    return { red, green, blue, alpha };
}

function renderCenterPixel(source: ReliefSource) {
    return getPixel(renderRelief(source, 'light'), CENTER_INDEX);
}

describe('renderRelief', () => {
    it('lights the ground from the northwest', () => {
        const level = renderCenterPixel(createSource());
        const northwestFace = renderCenterPixel(createSource((row, column) => 4 * (row + column)));
        const southeastFace = renderCenterPixel(createSource((row, column) => -4 * (row + column)));
        expect(northwestFace.blue).toBeGreaterThan(level.blue);
        expect(southeastFace.blue).toBeLessThan(level.blue);
    });

    it('draws timber green', () => {
        const source = createSource();
        source.layers.coverPct[CENTER_INDEX] = 90;
        const { red, green, blue } = renderCenterPixel(source);
        expect(green).toBeGreaterThan(Math.max(red, blue));
    });

    it('draws water blue', () => {
        const source = createSource();
        source.layers.status[CENTER_INDEX] = CellStatus.water;
        const { red, green, blue } = renderCenterPixel(source);
        expect(blue).toBeGreaterThan(Math.max(red, green));
    });

    it('leaves an elevation gap transparent, without shading its neighbor', () => {
        const source = createSource();
        source.elevationM[CENTER_INDEX] = NaN;
        source.layers.status[CENTER_INDEX] = CellStatus.elevationGap;
        const image = renderRelief(source, 'light');
        expect(getPixel(image, CENTER_INDEX).alpha).toBe(0);
        expect(getPixel(image, CENTER_INDEX + 1)).toEqual(getPixel(image, 0));
    });
});

describe('renderScoresOverRelief', () => {
    it('tints only the cells with a high score', () => {
        const scores = new Uint8Array(SIDE * SIDE).fill(95, 0, SIDE);
        const image = renderScoresOverRelief(createSource(), scores);
        const reliefPixel = renderCenterPixel(createSource());
        expect(getPixel(image, 0).green).toBeLessThan(reliefPixel.green / 2);
        expect(getPixel(image, image.width * image.height - 1)).toEqual(reliefPixel);
    });
});

describe('sampleReliefGrid', () => {
    const source = createSource((row, column) => row * 10 + column);

    it('crops to the cells that overlap the bounds', () => {
        const grid = sampleReliefGrid(source, { west: 1.5, east: 2.5, north: 20, south: 6.5 }, 100);
        expect(grid.spec).toMatchObject({ west: 1, east: 3, north: 8, south: 6 });
        expect([...grid.elevationM]).toEqual([1, 2, 11, 12]);
    });

    it('skips cells to stay within maxSideCells', () => {
        const grid = sampleReliefGrid(source, source.spec, 2);
        expect(grid.cellSizeM).toBe(120);
        expect([...grid.elevationM]).toEqual([22, 26, 62, 66]);
    });
});
