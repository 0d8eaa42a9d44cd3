import { getBoundsCenter, getCompassBearing, type GridSpec, RADIANS_PER_DEGREE } from '../../geo';
import type { CompassPoint } from '../../model';
import { getSunAltitudeDeg } from '../../sun';
import { isWindKnown } from '../conditions';
import { smoothstep } from '../kernels/curve';
import { memoizeWeakly } from '../kernels/memoize';
import type { HourConditions } from '../types';

/** Slopes drain until the sun is up, and draw air uphill fully once it reaches this altitude. */
const FULL_HEATING_ALTITUDE_DEG = 18;
const TYPICAL_WIND_MPH = 8;

interface SlopeFlow {
    calmMph: number;
    /** The forecast wind that mixes the flow down to 1/e of `calmMph`. */
    mixingMph: number;
}

/** The thin sheet of cool air on any slope, which a breeze strips from stand height. */
const SHALLOW_DRAINAGE: SlopeFlow = { calmMph: 1, mixingMph: 1.1 };
/** The deep current at the foot of a long slope. */
const DEEP_DRAINAGE: SlopeFlow = { calmMph: 2.2, mixingMph: 8 };
const UPSLOPE_FLOW: SlopeFlow = { calmMph: 2.5, mixingMph: 5 };
/** The thermal at a deer's nose height, where the ground shelters it from the wind. */
const GROUND_FLOW: SlopeFlow = { calmMph: 1.5, mixingMph: 8 };

/** The state of the air over the whole grid for one hour. */
export interface AmbientAir {
    isWindKnown: boolean;
    windMph: number;
    /** The unit vector that the forecast wind blows toward. */
    towardEast: number;
    towardNorth: number;
    /** From -1 (slopes drain) to 1 (slopes draw air uphill). */
    heating: number;
    /** Slope flow on every hillside, at stand height. Positive is downhill. */
    slopeFlowMph: number;
    /** Further downhill flow where `drainageStrength` is 100. */
    deepDrainageMph: number;
    /** Slope flow along the ground. Positive is downhill. */
    groundFlowMph: number;
}

function createAmbientAir(windFromDeg: number, windMph: number, heating: number): AmbientAir {
    const getSpeed = ({ calmMph, mixingMph }: SlopeFlow) =>
        calmMph * Math.exp(-((windMph / mixingMph) ** 2));
    return {
        isWindKnown: true,
        windMph,
        towardEast: -Math.sin(windFromDeg * RADIANS_PER_DEGREE),
        towardNorth: -Math.cos(windFromDeg * RADIANS_PER_DEGREE),
        heating,
        slopeFlowMph: -heating * getSpeed(heating > 0 ? UPSLOPE_FLOW : SHALLOW_DRAINAGE),
        deepDrainageMph: Math.max(0, -heating) * getSpeed(DEEP_DRAINAGE),
        groundFlowMph: -heating * getSpeed(GROUND_FLOW),
    };
}

/** Returns an ordinary hunting wind without thermals, for results that hold in any hour. */
export function createTypicalAir(wind: CompassPoint): AmbientAir {
    return createAmbientAir(getCompassBearing(wind), TYPICAL_WIND_MPH, 0);
}

const getHeatingCache = memoizeWeakly<GridSpec, Map<number, number>>(() => new Map());

/** Cached because the sun's position costs more than a cell's score, and every stand shares it. */
function getHeating(spec: GridSpec, timeMs: number): number {
    const heatingByTime = getHeatingCache(spec);
    let heating = heatingByTime.get(timeMs);
    if (heating === undefined) {
        const sunAltitudeDeg = getSunAltitudeDeg(getBoundsCenter(spec), timeMs);
        heating = 2 * smoothstep(0, FULL_HEATING_ALTITUDE_DEG, sunAltitudeDeg) - 1;
        heatingByTime.set(timeMs, heating);
    }
    return heating;
}

export function resolveAmbientAir(spec: GridSpec, conditions: HourConditions): AmbientAir {
    assertConditionsAreValid(conditions);
    const { timeMs, windFromDeg, windMph } = conditions;
    const heating = getHeating(spec, timeMs);
    if (!isWindKnown(conditions)) return { ...createAmbientAir(0, 0, heating), isWindKnown: false };
    return createAmbientAir(windFromDeg ?? 0, windMph ?? 0, heating);
}

function assertConditionsAreValid({ timeMs, windFromDeg, windMph }: HourConditions): void {
    if (!Number.isFinite(timeMs)) throw new RangeError(`timeMs must be finite; got ${timeMs}.`);
    if (windFromDeg !== null && !Number.isFinite(windFromDeg)) {
        throw new RangeError(`windFromDeg must be finite or null; got ${windFromDeg}.`);
    }
    if (windMph !== null && !(Number.isFinite(windMph) && windMph >= 0)) {
        throw new RangeError(`windMph must be at least 0, or null; got ${windMph}.`);
    }
}
