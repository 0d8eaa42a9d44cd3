import { formatCount } from '../../units';
import { ShapeError } from '../errors';
import type { SourceFeature } from '../formats/source-feature';
import { readOwnFields } from '../own-fields';
import { mapSubtasks, type Task } from '../task';
import type { ItemKind, MapFile, MapItem, SkippedItem } from '../types';
import { guessKind, guessStandType } from './guess';
import { fitName, readLabels, readName } from './labels';
import { listBoundaryCandidates } from './outline';
import { createPaths, type Path } from './paths';
import { createShape, NO_POSITION_REASON } from './shape';

const SHAPE_NOUNS = { point: 'Pin', line: 'Line', area: 'Area' };
const HOLE_REASON = 'An area is kept as one outline, so the ground in a hole counts as part of it.';

/** An item whose `kind` is undefined when none of its own words suggests one. */
type DraftItem = Omit<MapItem, 'id' | 'kind'> & { kind: ItemKind | null | undefined };
type Outcome = DraftItem | SkippedItem;

function* skipOnShapeError(name: string, task: Task<Outcome[]>): Task<Outcome[]> {
    try {
        return yield* task;
    } catch (error) {
        if (error instanceof ShapeError) return [{ name, reason: error.message }];
        throw error;
    }
}

function* readPart(feature: SourceFeature, path: Path, name: string): Task<Outcome[]> {
    const shape = yield* createShape(path);
    const labels = readLabels(feature);
    const { kind, standType, goodWinds = [], ...settings } = readOwnFields(feature.properties);
    const shapeClass = path.type === 'line' && shape.enclosure ? 'loop' : path.type;
    const item: DraftItem = {
        name,
        ...shape,
        kind: kind ?? guessKind(shapeClass, labels),
        isKindDeclared: kind !== undefined,
        standType: standType ?? guessStandType(labels),
        goodWinds,
        settings,
    };
    if (path.holeCount === 0) return [item];
    return [
        item,
        { name: `${formatCount(path.holeCount, 'hole')} in ${name}`, reason: HOLE_REASON },
    ];
}

function* readParts(feature: SourceFeature, name: string): Task<Outcome[]> {
    if (feature.shapes.length === 0) throw new ShapeError(feature.skipReason ?? NO_POSITION_REASON);
    const paths = yield* createPaths(feature.shapes);
    const outcomes = yield* mapSubtasks(paths, (path, index) => {
        const partName = fitName(name, paths.length > 1 ? ` (${index + 1})` : '');
        return skipOnShapeError(partName, readPart(feature, path, partName));
    });
    return outcomes.flat();
}

function readFeature(feature: SourceFeature, index: number): Task<Outcome[]> {
    const type = feature.shapes.at(0)?.type;
    const name = readName(feature) || `${type ? SHAPE_NOUNS[type] : 'Item'} ${index + 1}`;
    return skipOnShapeError(fitName(name), readParts(feature, name));
}

/** Returns the largest outline with no kind, unless another outline is named as a boundary. */
function findUnnamedBoundary(drafts: DraftItem[]): DraftItem | undefined {
    const candidates = listBoundaryCandidates(drafts);
    if (candidates.some(({ kind }) => kind === 'boundary')) return undefined;
    const unnamed = candidates.filter(({ kind }) => kind === undefined);
    return unnamed.find(({ geometry }) => geometry.type === 'Polygon') ?? unnamed.at(0);
}

/** Settles the kinds that depend on the rest of the file. */
function resolveKinds(drafts: DraftItem[]): MapItem[] {
    const boundary = findUnnamedBoundary(drafts);
    // Someone who marks stands as stands uses plain pins for other things.
    const plainPinKind = drafts.some(({ kind }) => kind === 'stand') ? null : 'stand';
    const defaultKinds = { Point: plainPinKind, LineString: 'trail', Polygon: null } as const;
    return drafts.map((draft, index) => {
        const { kind = draft === boundary ? 'boundary' : defaultKinds[draft.geometry.type] } =
            draft;
        return { ...draft, id: String(index), kind };
    });
}

export function* createMapFile(features: SourceFeature[]): Task<MapFile> {
    const outcomes = (yield* mapSubtasks(features, readFeature)).flat();
    return {
        items: resolveKinds(outcomes.filter((outcome) => 'geometry' in outcome)),
        skipped: outcomes.filter((outcome) => 'reason' in outcome),
    };
}
