import { createPolygon, createSquare, MAX_BOUNDARY_ACRES } from '@leeside/core/geo';
import {
    listTileUrls,
    MAX_PYRAMID_TILE_COUNT,
    planTilePyramid,
} from '../../src/services/tiles/tile-pyramid';

const URL_TEMPLATE = '{z}/{x}/{y}';
const SOURCE_MAX_ZOOM = 16;

describe('listTileUrls', () => {
    it('numbers tiles from the northwest corner of the Web Mercator world', () => {
        // At zoom 3, rows 2 and 3 meet at 40.98° north, and columns 1 and 2 at 90° west.
        const bounds = { west: -90.1, south: 40.9, east: -89.9, north: 41 };

        const urls = listTileUrls(URL_TEMPLATE, { bounds, minZoom: 3, maxZoom: 3 });

        expect(urls).toEqual(['3/1/2', '3/2/2', '3/1/3', '3/2/3']);
    });

    it('lists the coarsest level first', () => {
        const bounds = { west: -100, south: 45, east: -99, north: 46 };

        const urls = listTileUrls(URL_TEMPLATE, { bounds, minZoom: 1, maxZoom: 3 });

        expect(urls).toEqual(['1/0/0', '2/0/1', '3/1/2']);
    });
});

describe('planTilePyramid', () => {
    it('keeps full detail for the largest square property on the Canadian border', () => {
        const boundary = createSquare({ lat: 48.9, lon: -100 }, MAX_BOUNDARY_ACRES);

        expect(planTilePyramid(boundary, SOURCE_MAX_ZOOM).maxZoom).toBe(SOURCE_MAX_ZOOM);
    });

    it('keeps as many levels of a long diagonal property as fit in the limit', () => {
        const boundary = createPolygon([
            [-91, 43],
            [-90.99, 43],
            [-90.7, 43.22],
            [-90.71, 43.22],
        ]);

        const pyramid = planTilePyramid(boundary, SOURCE_MAX_ZOOM);

        const countTiles = (maxZoom: number) =>
            listTileUrls(URL_TEMPLATE, { ...pyramid, maxZoom }).length;
        expect(countTiles(pyramid.maxZoom)).toBeLessThanOrEqual(MAX_PYRAMID_TILE_COUNT);
        expect(countTiles(pyramid.maxZoom + 1)).toBeGreaterThan(MAX_PYRAMID_TILE_COUNT);
    });
});
