import { getBoundsCenter } from '../geo';
import { getSunAltitudeDeg } from '../sun';
import { CellFlag, type HourConditions } from '../terrain';
import { STILL_AIR_MPH } from '../terrain/air/airflow';
import { type AmbientAir, resolveAmbientAir } from '../terrain/air/ambient-air';
import { computeLocalWind } from '../terrain/air/local-wind';
import { createCircleFootprint, createConeFootprint, type ScentFootprint } from './scent-footprint';
import type { DeerGround } from './types';
import type { WalkGround } from './walk-ground';

const CONE_STEP_DEG = 6;
/** Some deer are on food until the sun is this high, about an hour from sunrise or sunset. */
const LOW_SUN_DEG = 9;

/** Where the local wind carries a walker's scent at one time, and the deer ground it reaches. */
export class ScentModel {
    readonly deerGround: DeerGround;
    /** The `CellFlag` of `deerGround`. */
    readonly deerFlag: number;
    /** The ground not to walk on: bedding at any hour, and food unless the sun is high. */
    readonly avoidedFlags: number;
    readonly isDeerGroundDrawn: boolean;
    private readonly air: AmbientAir;
    private readonly circle: ScentFootprint;
    private readonly coneByWind = new Map<number, ScentFootprint>();

    constructor(
        private readonly ground: WalkGround,
        readonly conditions: HourConditions
    ) {
        const { spec } = ground.analysis;
        const sunAltitudeDeg = getSunAltitudeDeg(getBoundsCenter(spec), conditions.timeMs);
        this.deerGround = sunAltitudeDeg > 0 ? 'bedding' : 'food';
        this.deerFlag = CellFlag[this.deerGround];
        this.avoidedFlags = CellFlag.bedding | (sunAltitudeDeg < LOW_SUN_DEG ? CellFlag.food : 0);
        this.isDeerGroundDrawn = (ground.inferredFlags & this.deerFlag) === 0;
        this.air = resolveAmbientAir(spec, conditions);
        this.circle = createCircleFootprint(spec);
    }

    /** Returns the share of the scent from `cell` that lands on deer ground, from 0 to 1. */
    measureExposure(cell: number): number {
        const { deerFlag } = this;
        const { flags } = this.ground;
        const { offsets, weights } = this.getFootprint(cell);
        let exposure = 0;
        for (let index = 0; index < offsets.length; index++) {
            if (flags[cell + offsets[index]] & deerFlag) exposure += weights[index];
        }
        return exposure;
    }

    /** Returns the nearest cell of deer ground that the scent from `cell` reaches. */
    findExposedCell(cell: number): number | undefined {
        return this.getFootprint(cell)
            .offsets.map((offset) => cell + offset)
            .find((target) => this.ground.flags[target] & this.deerFlag);
    }

    private getFootprint(cell: number): ScentFootprint {
        if (!this.air.isWindKnown) return this.circle;
        const { analysis } = this.ground;
        const { fromDeg, mph, isSwirling } = computeLocalWind(analysis, this.air, cell);
        if (isSwirling || mph < STILL_AIR_MPH) return this.circle;

        const windFromDeg = Math.round(fromDeg / CONE_STEP_DEG) * CONE_STEP_DEG;
        let cone = this.coneByWind.get(windFromDeg);
        if (!cone) {
            cone = createConeFootprint(analysis.spec, windFromDeg);
            this.coneByWind.set(windFromDeg, cone);
        }
        return cone;
    }
}
