import { Barrier, isFunnel } from '@leeside/core/terrain';
import {
    analyzeGround,
    CROPS,
    getCell,
    type GroundPlan,
    PASTURE,
    planNeck,
    ROAD,
    TIMBER,
    WATER,
} from '../support/built-ground';

const CENTER = getCell(15, 15);

function countFunnelCells(plan: GroundPlan): number {
    const { layers } = analyzeGround(plan);
    return [...layers.status.keys()].filter((cell) => isFunnel(layers, cell)).length;
}

function planTimber(isTimber: (x: number, y: number) => boolean): GroundPlan {
    return { getCover: (x, y) => (isTimber(x, y) ? TIMBER : CROPS) };
}

describe('funnels', () => {
    test('a 60 m timber neck is a funnel', () => {
        expect(isFunnel(analyzeGround(planNeck(60)).layers, CENTER)).toBe(true);
    });

    test('measures the width of the neck', () => {
        expect(analyzeGround(planNeck(60)).layers.passageWidthM[CENTER]).toBe(60);
    });

    test.each([120, 200])('a %i m timber neck is no funnel', (widthM) => {
        expect(countFunnelCells(planNeck(widthM))).toBe(0);
    });

    test('strength fades with width', () => {
        const [narrow, medium, wide] = [60, 120, 200].map(
            (widthM) => analyzeGround(planNeck(widthM)).layers.funnelStrength[CENTER]
        );
        expect(narrow).toBeGreaterThan(medium);
        expect(medium).toBeGreaterThan(wide);
    });

    test.each([20, 45, 70])('finds a neck that runs at %i° to the grid', (angleDeg) => {
        const cosine = Math.cos((angleDeg * Math.PI) / 180);
        const sine = Math.sin((angleDeg * Math.PI) / 180);
        const plan = planTimber(
            (x, y) => Math.abs(x * cosine + y * sine) > 180 || Math.abs(y * cosine - x * sine) < 30
        );
        expect(isFunnel(analyzeGround(plan).layers, CENTER)).toBe(true);
    });

    test('a dead-end strip is no funnel', () => {
        expect(
            countFunnelCells(planTimber((x, y) => x < -180 || (x < 240 && Math.abs(y) < 30)))
        ).toBe(0);
    });

    test('an isolated strip is no funnel', () => {
        expect(countFunnelCells(planTimber((x, y) => Math.abs(x) < 240 && Math.abs(y) < 30))).toBe(
            0
        );
    });

    test('a dead-end branch of a through fencerow is no funnel', () => {
        const { layers } = analyzeGround(
            planTimber((x, y) => Math.abs(x) > 300 || y === 15 || (x === 15 && y > 0 && y < 300))
        );
        expect(isFunnel(layers, getCell(135, 15))).toBe(true);
        expect(isFunnel(layers, getCell(15, 195))).toBe(false);
    });

    test('both of two necks between the same woods are funnels', () => {
        const { layers } = analyzeGround(
            planTimber((x, y) => Math.abs(x) > 180 || Math.abs(Math.abs(y) - 210) < 30)
        );
        expect([195, -195].map((y) => isFunnel(layers, getCell(15, y)))).toEqual([true, true]);
    });

    test.each([
        ['timber', TIMBER],
        ['pasture', PASTURE],
    ])('two lakes pinch the %s between them', (_, land) => {
        const isLake = (x: number, y: number) => Math.hypot(x, Math.abs(y) - 270) < 240;
        const { layers } = analyzeGround({ getCover: (x, y) => (isLake(x, y) ? WATER : land) });
        expect(isFunnel(layers, CENTER)).toBe(true);
        expect(layers.passageBarrier[CENTER]).toBe(Barrier.water);
    });

    test('a single lake makes no funnel', () => {
        expect(
            countFunnelCells({ getCover: (x, y) => (Math.hypot(x, y) < 240 ? WATER : TIMBER) })
        ).toBe(0);
    });

    test('cliffs pinch the ledge between them', () => {
        const getCliffM = (distanceM: number) => Math.min(120, Math.max(0, distanceM - 60));
        const { layers } = analyzeGround({
            getElevationM: (x) => 400 + getCliffM(x) - getCliffM(30 - x),
        });
        expect(isFunnel(layers, CENTER)).toBe(true);
        expect(layers.passageBarrier[CENTER]).toBe(Barrier.steepGround);
    });

    test('a break in a forest road is no funnel', () => {
        expect(
            countFunnelCells({ getCover: (x, y) => (x === 15 && Math.abs(y) > 30 ? ROAD : TIMBER) })
        ).toBe(0);
    });
});
