import { getCellCount, type GridSpec } from '../geo';
import { describeCorridors } from './ground/corridor-description';
import { routeCorridors } from './ground/corridors';
import { computeCover } from './ground/cover';
import { computeFunnels } from './ground/funnels';
import { computeHabitat } from './ground/habitat';
import { computeLandforms } from './ground/landforms';
import { computeRelief, computeSlopeLayer } from './ground/relief';
import { computeTravel } from './ground/travel';
import { computeWindLayers } from './ground/wind-response';
import { rasterizeZones } from './ground/zones';
import type { TerrainAnalysis, TerrainGrid, TerrainInput, WindResponse } from './types';

/** A power of two, so that rounding zeroes the low mantissa bits and the binary compresses. */
const ELEVATION_STEPS_PER_METER = 32;

/** Computes everything that the ground fixes. `onStageEnd` lets a caller time the stages. */
export function analyzeTerrain(
    input: TerrainInput,
    onStageEnd?: (stageName: string) => void
): TerrainAnalysis {
    const { grid, boundary } = input;
    const { spec } = grid;
    assertGridIsValid(grid);

    const elevationM = roundElevation(grid.elevationM);
    const relief = computeRelief(spec, elevationM);
    const slopeDeg = computeSlopeLayer(relief);
    onStageEnd?.('relief');

    const wind = computeWindLayers(spec, relief);
    onStageEnd?.('wind response');

    const landforms = computeLandforms(spec, relief);
    onStageEnd?.('landforms');

    const { layers: zones, inference } = rasterizeZones(input);
    const cover = computeCover(grid, zones.flags);
    onStageEnd?.('zones and cover');

    const { status, concealmentPct } = cover;
    const funnels = computeFunnels(spec, { status, concealmentPct, slopeDeg });
    onStageEnd?.('funnels');

    const ground = { slopeDeg, ...wind, ...landforms, ...zones, ...cover, ...funnels };
    // The later stages extend this object in place, because ground points are cached by its identity.
    const habitat = Object.assign(ground, computeHabitat(spec, ground, inference));
    onStageEnd?.('bedding and food');

    const routes = routeCorridors(input, habitat, inference, elevationM);
    const corridors = describeCorridors(input, habitat, routes);
    onStageEnd?.('corridors');

    const layers = Object.assign(habitat, computeTravel(spec, habitat, inference, routes));
    onStageEnd?.('travel');

    const features = input.features.map(({ kind, name, geometry }) => ({ kind, name, geometry }));
    return { spec, boundary, features, corridors, ...inference, elevationM, layers };
}

/** Computes only the part of an analysis that `computeWindField` needs. */
export function analyzeWindResponse(spec: GridSpec, elevationM: Float32Array): WindResponse {
    const relief = computeRelief(spec, roundElevation(elevationM));
    return { spec, layers: computeWindLayers(spec, relief) };
}

function roundElevation(elevationM: Float32Array): Float32Array {
    const roundedM = new Float32Array(elevationM.length);
    for (let cell = 0; cell < roundedM.length; cell++) {
        const stepCount = Math.floor(elevationM[cell] * ELEVATION_STEPS_PER_METER + 0.5);
        roundedM[cell] = stepCount / ELEVATION_STEPS_PER_METER;
    }
    return roundedM;
}

function assertGridIsValid(grid: TerrainGrid): void {
    const cellCount = getCellCount(grid.spec);
    for (const name of ['elevationM', 'canopyPct', 'landClass'] as const) {
        const values = grid[name];
        if (values && values.length !== cellCount) {
            throw new RangeError(
                `grid.${name} has ${values.length} values; expected ${cellCount}.`
            );
        }
    }
}
