import type { FeatureFields, Polygon, RunSummary } from '../model';

type FeatureShape = Pick<FeatureFields, 'kind' | 'geometry'>;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a. The digest only detects edits, so it need not resist deliberate collisions. */
function hashText(text: string): string {
    let hash = FNV_OFFSET_BASIS;
    for (let index = 0; index < text.length; index++) {
        hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
    }
    return (hash >>> 0).toString(16).padStart(8, '0');
}

/** Digests the shapes that a run reads. The names and the order of `features` have no effect. */
export function computeInputsDigest(boundary: Polygon, features: readonly FeatureShape[]): string {
    const shapes = features.map(
        ({ kind, geometry }) => kind + JSON.stringify(geometry.coordinates)
    );
    return hashText([JSON.stringify(boundary.coordinates), ...shapes.sort()].join());
}

/** Returns whether the boundary, a trail or a zone has changed since `run` read them. */
export function isRunOutdated(
    run: Pick<RunSummary, 'inputsDigest'>,
    boundary: Polygon,
    features: readonly FeatureShape[]
): boolean {
    return (
        run.inputsDigest !== null && run.inputsDigest !== computeInputsDigest(boundary, features)
    );
}
