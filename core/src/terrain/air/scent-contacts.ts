import type { LineString, Polygon } from '../../model';
import { memoizeWeakly } from '../kernels/memoize';
import { forEachCellInShape } from '../kernels/rasterize';
import { getGroundName } from '../land-class';
import { CellFlag } from '../layers';
import type { ScentContact, TerrainAnalysis } from '../types';

/** Inferred bedding has no sharp outline, so a plume must cover this many cells to reach it. */
const MIN_INFERRED_BEDDING_CELLS = 3;

type ScentTarget = Omit<ScentContact, 'distanceM'>;

const getTargetsByCell = memoizeWeakly(({ spec, features, corridors }: TerrainAnalysis) => {
    const targetsByCell = new Map<number, ScentTarget[]>();
    const addTarget = (target: ScentTarget, geometry: LineString | Polygon) =>
        forEachCellInShape(spec, geometry, (cell) => {
            const targets = targetsByCell.get(cell);
            if (!targets) targetsByCell.set(cell, [target]);
            else if (!targets.includes(target)) targets.push(target);
        });
    for (const { kind, name, geometry } of features) {
        if (kind === 'bedding' || kind === 'sanctuary') addTarget({ kind, name }, geometry);
    }
    for (const { name, path } of corridors) {
        addTarget({ kind: 'corridor', name }, { type: 'LineString', coordinates: path });
    }
    return targetsByCell;
});

/** `distancesByCell` holds the plume's cells in ascending order of distance from its origin. */
export function listScentContacts(
    analysis: TerrainAnalysis,
    distancesByCell: Map<number, number>
): ScentContact[] {
    const targetsByCell = getTargetsByCell(analysis);
    const reachedTargets = new Set<ScentTarget>();
    const contacts: ScentContact[] = [];
    const beddingDistancesM: number[] = [];
    distancesByCell.forEach((exactDistanceM, cell) => {
        const distanceM = Math.round(exactDistanceM);
        if (analysis.layers.flags[cell] & CellFlag.bedding) beddingDistancesM.push(distanceM);
        targetsByCell.get(cell)?.forEach((target) => {
            if (!reachedTargets.has(target)) contacts.push({ ...target, distanceM });
            reachedTargets.add(target);
        });
    });
    if (analysis.isBeddingInferred && beddingDistancesM.length >= MIN_INFERRED_BEDDING_CELLS) {
        contacts.push({ kind: 'bedding', name: 'likely bedding', distanceM: beddingDistancesM[0] });
    }
    return contacts.sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns the most frequent ground name among `cells`, which must not be empty. */
export function findMainGroundName({ layers }: TerrainAnalysis, cells: number[]): string {
    const counts = new Map<string, number>();
    for (const cell of cells) {
        const name = getGroundName(layers.landClass[cell], layers.concealmentPct[cell]);
        counts.set(name, (counts.get(name) ?? 0) + 1);
    }
    return [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}
