import { getBearing, getCellCenter, getPathLengthM, type GridSpec, toPosition } from '../../geo';
import type { FeatureKind, Position } from '../../model';
import { forEachCellInShape } from '../kernels/rasterize';
import { getGroundName, MIN_COVER_PCT } from '../land-class';
import { Landform } from '../layers';
import type { Corridor, TerrainInput } from '../types';
import { distinguishTitles } from '../wording/corridor-titles';
import { getDirectionName } from '../wording/direction';
import { isFunnel } from './funnels';
import type { RoutingLayers } from './habitat';
import { BEDDING_KINDS } from './zones';

/** A route runs along a landform or an edge if this share of its cells is on it. */
const MIN_ALONG_SHARE = 0.4;

const COURSES = {
    saddle: { noun: 'Saddle', phrase: 'through a saddle' },
    funnel: { noun: 'Funnel', phrase: 'through a funnel' },
    bench: { noun: 'Bench', phrase: 'along a bench' },
    draw: { noun: 'Draw', phrase: 'along a draw' },
    ridge: { noun: 'Ridge', phrase: 'along a ridge' },
    edge: { noun: 'Edge', phrase: 'along the edge of cover' },
    open: { noun: 'Crossing', phrase: 'across the open' },
    cover: { noun: 'Cover', phrase: 'through cover' },
};

/** `routes` are paths of cells, best first. */
export function describeCorridors(
    input: TerrainInput,
    layers: RoutingLayers,
    routes: number[][]
): Corridor[] {
    return distinguishTitles(
        routes.map((cells, index) => describeCorridor(input, layers, cells, index + 1))
    );
}

function describeCorridor(
    input: TerrainInput,
    layers: RoutingLayers,
    cells: number[],
    rank: number
): Corridor {
    const { spec } = input.grid;
    const start = cells[0];
    const end = cells[cells.length - 1];
    const path = smoothPath(spec, cells);
    const origin = findZoneName(input, BEDDING_KINDS, start) ?? 'likely bedding';
    const destination = findZoneName(input, ['food'], end) ?? describeInferredFood(layers, end);
    const direction = getDirectionName(
        getBearing(getCellCenter(spec, start), getCellCenter(spec, end))
    );
    const course = COURSES[classifyCourse(layers, cells)];
    return {
        rank,
        name: `Corridor ${rank}`,
        title: `${course.noun} to ${destination}`,
        path,
        lengthM: Math.round(getPathLengthM(path)),
        description: `From ${origin}, ${direction} ${course.phrase} to ${destination}.`,
    };
}

function findZoneName(
    { grid, features }: TerrainInput,
    kinds: readonly FeatureKind[],
    cellIndex: number
): string | undefined {
    return features.find(({ kind, geometry }) => {
        if (!kinds.includes(kind)) return false;
        let containsCell = false;
        forEachCellInShape(grid.spec, geometry, (cell) => (containsCell ||= cell === cellIndex));
        return containsCell;
    })?.name;
}

function describeInferredFood({ landClass, concealmentPct }: RoutingLayers, cell: number): string {
    const groundName = getGroundName(landClass[cell], concealmentPct[cell]);
    return concealmentPct[cell] >= MIN_COVER_PCT ? `likely feed in ${groundName}` : groundName;
}

function classifyCourse(layers: RoutingLayers, cells: number[]): keyof typeof COURSES {
    const countCells = (predicate: (cell: number) => boolean) => cells.filter(predicate).length;
    const countLandform = (landform: number) =>
        countCells((cell) => layers.landform[cell] === landform);
    const minCount = MIN_ALONG_SHARE * cells.length;
    if (countLandform(Landform.saddle) > 0) return 'saddle';
    if (countCells((cell) => isFunnel(layers, cell)) > 1) return 'funnel';
    if (countLandform(Landform.bench) > 2) return 'bench';
    if (countLandform(Landform.draw) >= minCount) return 'draw';
    if (countLandform(Landform.ridge) + countLandform(Landform.point) >= minCount) return 'ridge';
    if (countCells((cell) => layers.edgeDistance[cell] === 0) >= minCount) return 'edge';
    const openCount = countCells((cell) => layers.concealmentPct[cell] < MIN_COVER_PCT);
    return openCount >= minCount ? 'open' : 'cover';
}

/** Rounds off the 45° steps of a grid path with a 1-2-1 filter, keeping both ends. */
function smoothPath(spec: GridSpec, cells: number[]): Position[] {
    const centers = cells.map((cell) => toPosition(getCellCenter(spec, cell)));
    return centers.map(([lon, lat], index) => {
        if (index === 0 || index === centers.length - 1) return [lon, lat];
        const [previousLon, previousLat] = centers[index - 1];
        const [nextLon, nextLat] = centers[index + 1];
        return [(previousLon + 2 * lon + nextLon) / 4, (previousLat + 2 * lat + nextLat) / 4];
    });
}
