import { createGridSpec, createSquare, getCellCount, getDestination } from '@leeside/core/geo';
import { analyzeTerrain } from '@leeside/core/terrain';
import { buildProperty, PROPERTY_CENTER } from './builders';

export const SANCTUARY_CENTER = getDestination(PROPERTY_CENTER, 135, 180);

/** Level timber with a sanctuary downwind of the default stand in the default NW wind. */
export function analyzeSanctuaryGround() {
    const { boundary } = buildProperty();
    const spec = createGridSpec(boundary);
    const cellCount = getCellCount(spec);
    return analyzeTerrain({
        boundary,
        grid: {
            spec,
            elevationM: new Float32Array(cellCount).fill(300),
            canopyPct: new Uint8Array(cellCount).fill(85),
            landClass: null,
        },
        features: [
            { kind: 'sanctuary', name: 'Cedar Swamp', geometry: createSquare(SANCTUARY_CENTER, 5) },
        ],
    });
}
