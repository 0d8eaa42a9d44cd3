import type { AntlerMeasurements, RackMeasurements } from '@leeside/core/model';

import { clamp, interpolate } from '../../ground/field';
import type { Random } from '../random';
import { drawRackMeasurements } from './rack-measurements';
import { createRing, createSphere, tracePath, type Ring, type Tube } from './tube';
import {
    addScaled,
    createRotation,
    createVector,
    interpolateVectors,
    Z_AXIS,
    type Rotation,
    type Vector,
} from './vector';

export interface Rack {
    /** Measured on `tubes`, so the gross score is exact. */
    measurements: RackMeasurements;
    tubes: Tube[];
}

interface RackStyle {
    /** The right beam's direction at even steps from burr to tip. */
    beamDirections: Vector[];
    tilt: Rotation;
    firstTineFraction: number;
    tineLean: number;
    tineCurl: number;
    /** How much lighter the polished tips are than the bases. */
    tipGain: number;
}

const BEAM_STEP_COUNT = 20;
const BEAM_DIRECTIONS = [
    createVector(-0.5, 0.8, 0.35),
    createVector(-0.38, 0.62, 0.72),
    createVector(0.2, 0.58, 0.72),
    createVector(0.82, 0.4, 0.22),
    createVector(0.9, 0.18, -0.3),
    createVector(0.65, 0.12, -0.7),
];
const PEDICLE_OFFSET = 1.35;
const TINE_TAPER = [1.25, 0.95, 0.82, 0.68, 0.5, 0.14];
const SPREAD_SEARCH_STEP_COUNT = 7;

function drawStyle(random: Random, beamLength: number): RackStyle {
    const rise = random.drawNormal(-0.06, 0.16);
    const curl = random.drawUniform(0.3, 1.8);
    const tipRise = random.drawNormal(0.08, 0.2);
    // A short beam has not yet turned forward.
    const curvature = clamp((beamLength - 4) / 12 + random.drawNormal(0, 0.1), 0.15, 1);
    const spikeDirection = createVector(-0.3, 0.9, 0.25);
    return {
        beamDirections: BEAM_DIRECTIONS.map(({ x, y, z }) => {
            const isTip = z < 0;
            const direction = createVector(
                random.drawNormal(x, 0.1),
                random.drawNormal(y + rise + (isTip ? tipRise : 0), 0.06),
                isTip ? z * curl : z
            );
            return interpolateVectors(spikeDirection, direction, curvature);
        }),
        tilt: createRotation({ pitch: random.drawNormal(9, 11) }),
        firstTineFraction: random.drawNormal(0.39, 0.03),
        tineLean: random.drawNormal(0.08, 0.13),
        tineCurl: random.drawUniform(0.1, 0.75),
        tipGain: random.drawUniform(0, 0.5),
    };
}

/** The four circumferences fall at 5%, 25%, 45% and 65% of the beam. */
function getBeamRadius({ circumferences }: AntlerMeasurements, fraction: number): number {
    const position = clamp((fraction - 0.05) / 0.2, 0, 3);
    const index = Math.min(Math.floor(position), 2);
    const circumference = interpolate(
        circumferences[index],
        circumferences[index + 1],
        position - index
    );
    const tipFraction = Math.max(fraction - 0.65, 0) / 0.35;
    return (circumference / (2 * Math.PI)) * (1 - 0.82 * tipFraction ** 2);
}

function traceBeam(
    antler: AntlerMeasurements,
    style: RackStyle,
    sideSign: number,
    flare: number
): Ring[] {
    const { beamDirections, tilt } = style;
    const burr = createVector(0, -0.1, sideSign * PEDICLE_OFFSET);
    const points = tracePath(burr, antler.beamLength, BEAM_STEP_COUNT, (fraction) => {
        const position = fraction * (beamDirections.length - 1);
        const index = Math.floor(position);
        const { x, y, z } = interpolateVectors(
            beamDirections[index],
            beamDirections[index + 1],
            position - index
        );
        return tilt(createVector(x, y, z * sideSign * flare));
    });
    return points.map((point, index) =>
        createRing(point, getBeamRadius(antler, index / BEAM_STEP_COUNT))
    );
}

function measureHalfSpread(beam: Ring[]): number {
    return Math.max(...beam.map(({ center, halfWidth }) => Math.abs(center.z) - halfWidth));
}

/** Bisects for the sideways gain that brings the beams close to `rack.insideSpread`. */
function findFlare(rack: RackMeasurements, style: RackStyle): number {
    let [low, high] = [0.2, 2.8];
    for (let step = 0; step < SPREAD_SEARCH_STEP_COUNT; step++) {
        const flare = (low + high) / 2;
        const spread = 2 * measureHalfSpread(traceBeam(rack.right, style, 1, flare));
        [low, high] = spread < rack.insideSpread ? [flare, high] : [low, flare];
    }
    return (low + high) / 2;
}

/** A tine is taped from the surface of `base`, so its path is longer by that radius. */
function traceTine(base: Ring, length: number, direction: Vector, bend: Vector): Ring[] {
    const radius = base.halfWidth * clamp(0.55 + length * 0.035, 0.55, 0.9);
    return tracePath(base.center, length + base.halfWidth, TINE_TAPER.length - 1, (fraction) =>
        addScaled(direction, bend, fraction)
    ).map((point, index) => createRing(point, radius * TINE_TAPER[index]));
}

function traceTypicalTines(
    random: Random,
    lengths: number[],
    beam: Ring[],
    style: RackStyle
): Ring[][] {
    const sideSign = Math.sign(beam[0].center.z);
    const firstFraction = style.firstTineFraction + (lengths.length === 2 ? 0.15 : 0);
    const spacing = (0.97 - firstFraction) / Math.max(lengths.length - 0.8, 1);
    return lengths.flatMap((length, index) => {
        if (length === 0) {
            return [];
        }
        const isBrowTine = index === 0;
        const fraction = isBrowTine ? 0.13 : firstFraction + spacing * (index - 1);
        const base = beam[Math.round(random.drawNormal(fraction, 0.015) * BEAM_STEP_COUNT)];
        const direction = createVector(
            random.drawNormal(
                isBrowTine ? 0.1 : fraction * 0.6 - (lengths.length === 2 ? 0.75 : 0.42),
                0.08
            ),
            1,
            sideSign * random.drawNormal(isBrowTine ? -0.15 : style.tineLean, 0.08)
        );
        const bend = createVector(
            random.drawNormal(0.22, 0.15),
            0,
            -sideSign * style.tineCurl * (isBrowTine ? 0.3 : 1)
        );
        return [traceTine(base, length, style.tilt(direction), bend)];
    });
}

function buildAntler(random: Random, antler: AntlerMeasurements, beam: Ring[], style: RackStyle) {
    const tines = traceTypicalTines(random, antler.tineLengths, beam, style);
    const tineLengths = antler.tineLengths.filter((length) => length > 0);
    // Kickers, split tines and drop tines count toward the gross score.
    while (antler.beamLength > 19 && random.drawBoolean(0.12)) {
        const length = random.drawLogUniform(1, 4.5);
        const isDropTine = random.drawBoolean(0.15);
        const base = isDropTine
            ? beam[random.drawInteger(9, 14)]
            : tines[random.drawInteger(0, Math.min(1, tines.length - 1))][2];
        const direction = createVector(
            random.drawNormal(-0.3, 0.6),
            isDropTine ? -2 : 0.5,
            random.drawNormal(0, 0.6)
        );
        tines.push(traceTine(base, length, direction, createVector(0, 0.3, 0)));
        tineLengths.push(length);
    }
    const tubes = [beam, ...tines].map((rings): Tube => {
        const baseAlbedo = 1 - style.tipGain * (rings === beam ? 1 : 0.5);
        const albedos = rings.map(
            (_, index) =>
                interpolate(baseAlbedo, 1.1, index / rings.length) * random.drawNormal(1, 0.06)
        );
        return {
            part: 'rack',
            rings,
            widthAxis: Z_AXIS,
            segmentCount: 6,
            getAlbedo: (index) => albedos[index],
        };
    });
    const burr = createSphere('head', beam[0].center, beam[0].halfWidth * 1.3, 1 - style.tipGain);
    return { measurements: { ...antler, tineLengths }, tubes: [...tubes, burr] };
}

/** Builds a rack whose origin lies between the burrs. */
export function buildRack(random: Random): Rack {
    const target = drawRackMeasurements(random);
    const style = drawStyle(random, target.right.beamLength);
    const flare = findFlare(target, style);
    const leftStyle = {
        ...style,
        beamDirections: style.beamDirections.map(({ x, y, z }) =>
            createVector(random.drawNormal(x, 0.06), random.drawNormal(y, 0.06), z)
        ),
    };
    const leftBeam = traceBeam(target.left, leftStyle, -1, flare);
    const rightBeam = traceBeam(target.right, style, 1, flare);
    const left = buildAntler(random, target.left, leftBeam, style);
    const right = buildAntler(random, target.right, rightBeam, style);
    return {
        measurements: {
            insideSpread: measureHalfSpread(leftBeam) + measureHalfSpread(rightBeam),
            left: left.measurements,
            right: right.measurements,
        },
        tubes: [...left.tubes, ...right.tubes],
    };
}
