import type { LatLon } from '@leeside/core/model';
import sharp from 'sharp';
import { createGeneratedGround, LAND_CLASSES } from '../../src/ground';
import { type StandIns, startStandIns } from '../../src/stand-ins';

const TIMBER = { lat: 43.5085, lon: -90.8335 };
const CROP_FIELD = { lat: 43.5172, lon: -90.8192 };

const ground = createGeneratedGround();
let standIns: StandIns;

beforeAll(async () => {
    standIns = await startStandIns();
});

afterAll(() => standIns.close());

function fetchTile(setting: string, zoom: number, column: number, row: number) {
    const template = standIns.environment[setting];
    return fetch(
        template.replace('{z}', `${zoom}`).replace('{x}', `${column}`).replace('{y}', `${row}`)
    );
}

/** Locates `point` by the standard Web Mercator formulas, and returns the color around it. */
async function getColor(setting: string, { lat, lon }: LatLon, zoom: number) {
    const x = ((lon + 180) / 360) * 2 ** zoom;
    const y =
        ((1 - Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / Math.PI) / 2) * 2 ** zoom;
    const response = await fetchTile(setting, zoom, Math.floor(x), Math.floor(y));
    const pixels = await sharp(Buffer.from(await response.arrayBuffer()))
        .resize(64)
        .raw()
        .toBuffer();
    const offset = (Math.floor((y % 1) * 64) * 64 + Math.floor((x % 1) * 64)) * 3;
    const [red, green, blue] = pixels.subarray(offset, offset + 3);
    return { red, green, blue };
}

describe.each(['TOPO_TILE_URL', 'SATELLITE_TILE_URL'])('%s', (setting) => {
    test('is green where the ground has timber', async () => {
        const { red, green } = await getColor(setting, TIMBER, 15);
        expect(ground.getCover(TIMBER).canopyPct).toBeGreaterThan(50);
        expect(green).toBeGreaterThan(red);
    });

    test('is tan where the ground has crops', async () => {
        const { red, green } = await getColor(setting, CROP_FIELD, 15);
        expect(ground.getCover(CROP_FIELD).landClass).toBe(LAND_CLASSES.crops);
        expect(red).toBeGreaterThan(green);
    });

    test('tells land from sea when zoomed out', async () => {
        const land = await getColor(setting, { lat: 39, lon: -98 }, 4);
        const sea = await getColor(setting, { lat: 26, lon: -91 }, 4);
        expect(land.red).toBeGreaterThan(land.blue);
        expect(sea.blue).toBeGreaterThan(sea.red);
    });
});

test('allows a browser on another origin to read a tile', async () => {
    const response = await fetchTile('TOPO_TILE_URL', 4, 3, 6);
    expect(response.headers.get('access-control-allow-origin')).toBe('*');
});

test.each([
    [17, 0, 0],
    [2, 4, 0],
    [2, -1, 0],
])('has no tile at zoom %i, column %i, row %i', async (zoom, column, row) => {
    expect((await fetchTile('TOPO_TILE_URL', zoom, column, row)).status).toBe(404);
});
