import type { RackMeasurements } from '@leeside/core/model';

import { clamp } from '../../ground/field';
import type { Random } from '../random';
import { drawDeerAnatomy, drawOtherAnatomy } from './anatomy';
import { buildBody, buildNeck } from './body';
import { buildHead } from './head';
import { buildRack } from './rack';
import { transformTubes, type Tube } from './tube';
import { addScaled, createRotation, createVector, ORIGIN, X_AXIS, Z_AXIS } from './vector';

export type AnimalKind = 'buck' | 'doe' | 'other';
export type View = 'front' | 'quartering' | 'side' | 'away';

export interface Animal {
    tubes: Tube[];
    measurements: RackMeasurements | null;
    /** The angle from the muzzle to the camera, in degrees. */
    viewAngle: number;
}

const VIEW_ANGLES: Record<View, [number, number]> = {
    front: [0, 22],
    quartering: [22, 65],
    side: [65, 115],
    away: [115, 180],
};
const NECK_LENGTH = 17;
const POSTURE_WEIGHTS = { alert: 55, walking: 30, feeding: 15 };
/** Mean pitch of the neck and the head, in degrees. */
const POSTURES = {
    alert: { neckPitch: 55, headPitch: -5 },
    walking: { neckPitch: 12, headPitch: -25 },
    feeding: { neckPitch: -30, headPitch: -50 },
};

/** Builds a posed animal with the top of its skull at the origin, for a camera on +z. */
export function buildAnimal(
    random: Random,
    kind: AnimalKind,
    view: View,
    isInfrared: boolean
): Animal {
    const rack = kind === 'buck' ? buildRack(random) : null;
    const maturity = rack
        ? clamp((rack.measurements.right.beamLength - 8) / 15, 0, 1)
        : random.drawUniform() ** 2;
    const anatomy =
        kind === 'other'
            ? drawOtherAnatomy(random, isInfrared)
            : drawDeerAnatomy(random, maturity, isInfrared);

    const { neckPitch, headPitch } = POSTURES[random.drawWeighted(POSTURE_WEIGHTS)];
    const viewAngle = random.drawUniform(...VIEW_ANGLES[view]);
    const headYaw = 90 + random.drawSign() * viewAngle;
    const bodyTurn = random.drawNormal(0, neckPitch > 30 ? 50 : 22);
    const rotateHead = createRotation({
        yaw: headYaw,
        pitch: random.drawNormal(headPitch, 11),
        roll: random.drawNormal(0, 6),
    });
    const rotateNeck = createRotation({
        yaw: headYaw + bodyTurn * 0.7,
        pitch: random.drawNormal(neckPitch, 12),
    });
    const neckTop = rotateHead(createVector(-0.8, -2.8, 0));
    const neckBase = addScaled(neckTop, rotateNeck(X_AXIS), -NECK_LENGTH * anatomy.neckLength);
    const neckAxis = createRotation({ yaw: headYaw + bodyTurn * 0.2 })(Z_AXIS);
    return {
        tubes: [
            ...transformTubes(rack?.tubes ?? [], rotateHead),
            ...transformTubes(buildHead(random, anatomy), rotateHead, ORIGIN, anatomy.scale),
            buildNeck(anatomy, neckBase, neckTop, neckAxis),
            ...transformTubes(
                buildBody(random, anatomy),
                createRotation({ yaw: headYaw + bodyTurn }),
                neckBase,
                anatomy.scale
            ),
        ],
        measurements: rack?.measurements ?? null,
        viewAngle,
    };
}
