import { CellFlag } from '../terrain';
import { memoizeWeakly } from '../terrain/kernels/memoize';
import { forEachCellInShape } from '../terrain/kernels/rasterize';
import { getGroundName } from '../terrain/land-class';
import type { ScentModel } from './scent-model';
import type { Step } from './steps';
import type { DeerGround, RiskyStretch, WalkRisk } from './types';
import type { WalkGround } from './walk-ground';

const MIN_STEEP_SLOPE_DEG = 30;
/** Inferred ground has no sharp outline, so this share of the scent must land on it. */
const MIN_INFERRED_EXPOSURE = 0.1;
/** A shorter stretch only clips the corner of a cell. */
const MIN_STRETCH_LENGTH_M = 20;

/** Sanctuaries come last, so that their names replace those of the bedding that they overlap. */
const getZoneNames = memoizeWeakly(({ analysis, features }: WalkGround) => {
    const names = { food: new Map<number, string>(), bedding: new Map<number, string>() };
    for (const zoneKind of ['food', 'bedding', 'sanctuary']) {
        const nameByCell = zoneKind === 'food' ? names.food : names.bedding;
        for (const { name, geometry } of features.filter(({ kind }) => kind === zoneKind)) {
            forEachCellInShape(analysis.spec, geometry, (cell) => nameByCell.set(cell, name));
        }
    }
    return names;
});

function getDeerGroundName(ground: WalkGround, deerGround: DeerGround, cell: number): string {
    const { landClass, concealmentPct } = ground.analysis.layers;
    const zoneName = getZoneNames(ground)[deerGround].get(cell);
    if (zoneName !== undefined) return zoneName;
    return deerGround === 'bedding'
        ? 'likely bedding'
        : getGroundName(landClass[cell], concealmentPct[cell]);
}

/** Returns the most serious risk of walking through `cell`. */
function findRisk(ground: WalkGround, scent: ScentModel, cell: number): WalkRisk | null {
    const { analysis, flags, trailPointByCell } = ground;
    for (const deerGround of ['bedding', 'food'] as const) {
        if (flags[cell] & scent.avoidedFlags & CellFlag[deerGround]) {
            return { kind: 'crossing', groundName: getDeerGroundName(ground, deerGround, cell) };
        }
    }
    if (analysis.layers.slopeDeg[cell] >= MIN_STEEP_SLOPE_DEG && !trailPointByCell.has(cell)) {
        return { kind: 'steep', groundName: 'very steep ground' };
    }
    const exposedCell = scent.findExposedCell(cell);
    if (exposedCell === undefined) return null;
    if (!scent.isDeerGroundDrawn && scent.measureExposure(cell) < MIN_INFERRED_EXPOSURE) {
        return null;
    }
    return { kind: 'scent', groundName: getDeerGroundName(ground, scent.deerGround, exposedCell) };
}

export function listRiskyStretches(
    ground: WalkGround,
    scent: ScentModel,
    steps: Step[]
): RiskyStretch[] {
    const stretchByRisk = new Map<string, RiskyStretch>();
    let previousStretch: RiskyStretch | null = null;
    for (const { start, end, lengthM, cell } of steps) {
        const risk = findRisk(ground, scent, cell);
        if (!risk) {
            previousStretch = null;
            continue;
        }
        const key = `${risk.kind} ${risk.groundName}`;
        const stretch = stretchByRisk.get(key) ?? { ...risk, paths: [], lengthM: 0 };
        if (stretch === previousStretch) stretch.paths[stretch.paths.length - 1].push(end);
        else stretch.paths.push([start, end]);
        stretch.lengthM += lengthM;
        stretchByRisk.set(key, stretch);
        previousStretch = stretch;
    }
    return [...stretchByRisk.values()].filter(({ lengthM }) => lengthM >= MIN_STRETCH_LENGTH_M);
}
