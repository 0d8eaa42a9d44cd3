import type { Random } from '../random';

/** Proportions relative to a mature whitetail, and the albedo of each marking (coat = 1). */
export interface Anatomy {
    scale: number;
    muzzleLength: number;
    muzzleGirth: number;
    earLength: number;
    earWidth: number;
    /** In degrees above level. */
    earLift: number;
    neckLength: number;
    neckGirth: number;
    bodyGirth: number;
    legLength: number;
    legGirth: number;
    whiteAlbedo: number;
    noseAlbedo: number;
    eyeAlbedo: number;
}

function drawMarkings(random: Random, isInfrared: boolean) {
    const hasEyeShine = isInfrared && random.drawBoolean(0.75);
    return {
        whiteAlbedo: isInfrared ? random.drawUniform(1, 1.35) : random.drawUniform(1.15, 2.1),
        noseAlbedo: random.drawUniform(0.08, isInfrared ? 0.7 : 0.35),
        eyeAlbedo: hasEyeShine ? random.drawLogUniform(1.2, 6) : random.drawUniform(0.05, 0.4),
    };
}

/** `maturity` is 0 for a doe or a yearling and 1 for an old buck. */
export function drawDeerAnatomy(random: Random, maturity: number, isInfrared: boolean): Anatomy {
    return {
        scale: random.drawNormal(0.94 + 0.07 * maturity, 0.022),
        muzzleLength: random.drawNormal(0.98, 0.055),
        muzzleGirth: random.drawNormal(1.04, 0.06),
        earLength: random.drawNormal(1.1 - 0.1 * maturity, 0.09 - 0.05 * maturity),
        earWidth: random.drawNormal(1, 0.11),
        earLift: 50 - 15 * maturity,
        neckLength: random.drawNormal(1, 0.1),
        neckGirth: random.drawNormal(0.92 + 0.35 * maturity, 0.12),
        bodyGirth: random.drawNormal(0.92 + 0.15 * maturity, 0.06),
        legLength: random.drawNormal(1, 0.04),
        legGirth: random.drawNormal(1, 0.08),
        ...drawMarkings(random, isInfrared),
    };
}

/** A quadruped anywhere between a hog, a dog, a cat and a cow. */
export function drawOtherAnatomy(random: Random, isInfrared: boolean): Anatomy {
    return {
        scale: 1,
        muzzleLength: random.drawUniform(0.25, 1.2),
        muzzleGirth: random.drawUniform(1, 1.7),
        earLength: random.drawUniform(0.3, 1.4),
        earWidth: random.drawUniform(0.6, 1.5),
        earLift: random.drawUniform(0, 70),
        neckLength: random.drawUniform(0.35, 0.9),
        neckGirth: random.drawUniform(1, 1.7),
        bodyGirth: random.drawUniform(0.6, 1.3),
        legLength: random.drawUniform(0.4, 0.95),
        legGirth: random.drawUniform(1, 2),
        ...drawMarkings(random, isInfrared),
        whiteAlbedo: random.drawUniform(0.4, 1.5),
    };
}
