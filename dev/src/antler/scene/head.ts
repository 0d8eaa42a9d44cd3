import { clamp, interpolate } from '../../ground/field';
import type { Random } from '../random';
import type { Anatomy } from './anatomy';
import { createRing, createSphere, type Tube } from './tube';
import { addScaled, createRotation, createVector, X_AXIS, Z_AXIS } from './vector';

/** From the back of the skull to the nose, in inches: x, y, half height and half width. */
const SKULL_SECTIONS = [
    [-3, -2.6, 0.3, 0.3],
    [-2.4, -2.6, 1.9, 1.8],
    [-1, -2.8, 2.8, 2.45],
    [0.5, -3, 3.1, 2.7],
    [2, -3.2, 2.9, 2.6],
    [3.5, -3.6, 2.4, 2],
    [5, -4, 1.9, 1.5],
    [6.6, -4.3, 1.6, 1.27],
    [7.6, -4.45, 1.45, 1.22],
    [8.3, -4.5, 1.3, 1.15],
    [8.9, -4.55, 1.05, 0.95],
    [9.3, -4.5, 0.2, 0.2],
];
const MUZZLE_BAND_INDEX = 8;
const EYE_X = 1.9;
const EAR_LENGTH = 7.2;
const EAR_HALF_WIDTHS = [0.95, 1.15, 1.5, 1.72, 1.68, 1.42, 0.95, 0.15];

function stretchMuzzle(x: number, anatomy: Anatomy): number {
    return x > EYE_X ? EYE_X + (x - EYE_X) * anatomy.muzzleLength : x;
}

function buildSkull(random: Random, anatomy: Anatomy): Tube {
    const foreheadAlbedo = random.drawUniform(0.45, 1.1);
    const bridgeAlbedo = random.drawUniform(0.35, 1.05);
    const cheekAlbedo = random.drawUniform(0.9, 1.25);
    const bandAlbedo = interpolate(1, anatomy.whiteAlbedo, random.drawUniform(0.2, 1));
    const rings = SKULL_SECTIONS.map(([x, y, halfHeight, halfWidth]) => {
        const girth = interpolate(1, anatomy.muzzleGirth, clamp((x - EYE_X) / 4, 0, 1));
        return createRing(
            createVector(stretchMuzzle(x, anatomy), y, 0),
            halfHeight * girth * random.drawNormal(1, 0.025),
            halfWidth * girth
        );
    });
    function getAlbedo(index: number, elevation: number): number {
        if (index === MUZZLE_BAND_INDEX + 1 && elevation < -0.2 && elevation > -0.6) {
            return anatomy.noseAlbedo;
        }
        if (elevation < -0.75) {
            return anatomy.whiteAlbedo;
        }
        if (index >= MUZZLE_BAND_INDEX) {
            return bandAlbedo;
        }
        if (elevation > 0.6) {
            return index <= 4 ? foreheadAlbedo : bridgeAlbedo;
        }
        return cheekAlbedo;
    }
    return { part: 'head', rings, widthAxis: Z_AXIS, segmentCount: 16, getAlbedo };
}

function buildEars(random: Random, anatomy: Anatomy): Tube[] {
    const sweep = random.drawBoolean(0.65) ? random.drawNormal(10, 14) : random.drawUniform(20, 75);
    const lift = random.drawNormal(anatomy.earLift, 13);
    const hollowAlbedo = random.drawUniform(0.2, 1.3);
    const fringeAlbedo = interpolate(0.8, anatomy.whiteAlbedo, random.drawUniform());
    const rimAlbedo = random.drawLogUniform(0.3, anatomy.whiteAlbedo);
    const backAlbedo = random.drawUniform(0.65, 1.1);
    return [-1, 1].map((sideSign) => {
        const rotate = createRotation({
            yaw: sideSign * (90 + random.drawNormal(sweep, 11)),
            pitch: random.drawNormal(lift, 6),
            roll: -sideSign * random.drawNormal(85, 22),
        });
        const base = createVector(-1.4, -1.7, sideSign * 1.8);
        const step = (EAR_LENGTH * anatomy.earLength) / (EAR_HALF_WIDTHS.length - 1);
        const rings = EAR_HALF_WIDTHS.map((halfWidth, index) =>
            createRing(
                addScaled(base, rotate(X_AXIS), index * step),
                Math.min(halfWidth * 0.8, 0.9),
                halfWidth * anatomy.earWidth
            )
        );
        function getAlbedo(index: number, elevation: number): number {
            if (index < 2 || elevation < -0.1) {
                return index < 2 ? 1 : backAlbedo;
            }
            if (elevation < 0.1 || index === EAR_HALF_WIDTHS.length - 1) {
                return rimAlbedo;
            }
            return elevation > 0.75 ? hollowAlbedo : fringeAlbedo;
        }
        return {
            part: 'head',
            rings,
            widthAxis: rotate(Z_AXIS),
            segmentCount: 2 * random.drawInteger(5, 8),
            getAlbedo,
        };
    });
}

/** Builds a head whose origin lies on top of the skull, between the burrs. */
export function buildHead(random: Random, anatomy: Anatomy): Tube[] {
    const eyeRingAlbedo = random.drawUniform(
        anatomy.eyeAlbedo > 1 ? 0.5 : 0.9,
        anatomy.whiteAlbedo
    );
    const eyeRadius = random.drawUniform(0.55, 0.78);
    const eyes = [-1, 1].flatMap((sideSign) => [
        createSphere('head', createVector(EYE_X, -1.95, sideSign * 1.6), 1.05, eyeRingAlbedo),
        createSphere(
            'head',
            createVector(EYE_X + 0.15, -1.85, sideSign * 2.2),
            eyeRadius,
            anatomy.eyeAlbedo
        ),
    ]);
    const noseCenter = createVector(stretchMuzzle(8.9, anatomy), -4.1, 0);
    const nose = createSphere(
        'head',
        noseCenter,
        random.drawUniform(0.78, 1.05) * anatomy.muzzleGirth,
        anatomy.noseAlbedo
    );
    return [buildSkull(random, anatomy), ...buildEars(random, anatomy), ...eyes, nose];
}
