import { CellFlag, type HourConditions } from '../terrain';
import type { CostGrid } from '../terrain/kernels/cost-grid';
import { type CostPath, PathFinder } from '../terrain/kernels/path-finder';
import type { Endpoint } from './endpoints';
import { listRiskyStretches } from './risks';
import { traceRouteLine } from './route-line';
import { ScentModel } from './scent-model';
import { measureEffort, splitIntoSteps } from './steps';
import { DEER_GROUNDS, type WalkLeg } from './types';
import { createWalkCosts } from './walk-cost';
import type { WalkGround } from './walk-ground';

/** Routes walks under the wind and sun of one time. */
export class LegRouter {
    private readonly scent: ScentModel;
    private readonly costs: CostGrid;
    private readonly pathFinder: PathFinder;

    constructor(
        private readonly ground: WalkGround,
        conditions: HourConditions
    ) {
        const { spec, elevationM } = ground.analysis;
        this.scent = new ScentModel(ground, conditions);
        this.costs = createWalkCosts(ground, this.scent);
        this.pathFinder = new PathFinder(spec, elevationM, this.costs);
    }

    /** Returns null when no path costs less than `maxCost`. */
    findPath(start: Endpoint, goal: Endpoint, maxCost: number): Generator<void, CostPath | null> {
        return this.pathFinder.findPath({ start: start.cell, goal: goal.cell, maxCost });
    }

    buildLeg(start: Endpoint, goal: Endpoint, { cells }: CostPath): Omit<WalkLeg, 'departureMs'> {
        const { ground, scent } = this;
        const path = traceRouteLine(ground, this.costs, [start, goal], cells);
        const steps = splitIntoSteps(ground.analysis.spec, path);
        const inferredFlags = ground.inferredFlags & scent.avoidedFlags;
        return {
            path,
            ...measureEffort(ground, steps),
            conditions: scent.conditions,
            deerGround: scent.deerGround,
            inferredGrounds: DEER_GROUNDS.filter((kind) => inferredFlags & CellFlag[kind]),
            riskyStretches: listRiskyStretches(ground, scent, steps),
        };
    }
}
