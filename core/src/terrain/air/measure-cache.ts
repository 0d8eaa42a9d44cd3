import { getCellCount } from '../../geo';
import { memoizeWeakly } from '../kernels/memoize';
import type { TerrainAnalysis } from '../types';
import { type AirMeasures, createAirflow, fillWindField, MEASURE_FILLERS } from './airflow';
import type { AmbientAir } from './ambient-air';

/** Holds the latest hour of each analysis, so that its five layers share one wind field. */
const getHourCache = memoizeWeakly(({ spec }: TerrainAnalysis) => ({
    airKey: '',
    airflow: createAirflow(getCellCount(spec)),
    filledMeasures: new Set<keyof AirMeasures>(),
}));

/** Returns a measure for every cell. A later call with other air overwrites the array. */
export function measureGridAir(
    analysis: TerrainAnalysis,
    air: AmbientAir,
    measure: keyof AirMeasures
): Uint8Array {
    const cache = getHourCache(analysis);
    const airKey = JSON.stringify(air);
    if (cache.airKey !== airKey) {
        cache.airKey = airKey;
        cache.filledMeasures.clear();
        fillWindField(analysis.layers, air, 0, cache.airflow);
    }
    if (!cache.filledMeasures.has(measure)) {
        MEASURE_FILLERS[measure](analysis, air, 0, cache.airflow);
        cache.filledMeasures.add(measure);
    }
    return cache.airflow[measure];
}
