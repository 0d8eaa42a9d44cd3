import { createGrayImage, type Frame, type GrayImage, type Size } from '@leeside/core/antler';
import type { RackMeasurements } from '@leeside/core/model';

import { clamp } from '../../ground/field';
import type { Random } from '../random';
import { buildAnimal, type AnimalKind, type View } from '../scene/animal';
import { buildBareBranch, buildCylinder, buildHunter, scrambleTubes } from '../scene/props';
import { transformTubes, type Tube } from '../scene/tube';
import { createRotation, createVector, ORIGIN, type Vector } from '../scene/vector';
import { fitCamera, type Camera } from './camera';
import { drawLighting } from './lighting';
import { rasterizeTubes, type Layer } from './rasterizer';
import { rateReadability } from './readability';
import {
    drawObjectCount,
    paintBackground,
    paintBrush,
    paintInfoBar,
    type SceneContext,
} from './scenery';
import { drawSensor, exposeImage, type Degradation } from './sensor';
import type { TextureBank } from './textures';

export type Subject = AnimalKind | 'branches' | 'empty';

export interface PhotoSpec {
    size: Size;
    /** Where the head and rack go. With no animal it sets only the scale of the scenery. */
    frame: Frame;
    subject: Subject;
    view: View;
    isInfrared: boolean;
    degradation: Degradation;
}

export interface RenderedPhoto {
    image: GrayImage;
    rackMask: GrayImage;
    headMask: GrayImage;
    measurements: RackMeasurements | null;
    readability: number;
    pixelsPerInch: number;
    viewAngle: number;
}

/** The chance of a spotted or striped coat. */
const PATTERN_PROBABILITIES = { buck: 0, doe: 0.05, other: 0.5, branches: 0.2, empty: 0.2 };

function buildProps(context: SceneContext, camera: Camera, subject: Subject): Tube[] {
    const { random, size, pixelsPerInch, isInfrared } = context;
    const drawPosition = (): Vector =>
        createVector(
            (random.drawUniform(0, size.width) - camera.originX) / pixelsPerInch,
            (camera.originY - random.drawUniform(0.1, 1.1) * size.height) / pixelsPerInch,
            -random.drawUniform(18, 36)
        );
    const hasBranches =
        subject === 'branches' || random.drawBoolean(subject === 'buck' ? 0.12 : 0.25);
    const branchCount = hasBranches
        ? 1 + drawObjectCount(context, subject === 'branches' ? 2 : 0.7)
        : 0;
    const cylinderCount = random.drawBoolean(0.22) ? 1 + drawObjectCount(context, 1.5) : 0;
    return [
        ...Array.from({ length: branchCount }, () =>
            buildBareBranch(random, drawPosition())
        ).flat(),
        ...Array.from({ length: cylinderCount }, () => buildCylinder(random, drawPosition())),
        ...(!isInfrared && random.drawBoolean(0.1) ? buildHunter(random) : []),
    ];
}

/** Blends the layer over the background, with fur, mottling and patches of shade. */
function compositeLayer(
    context: SceneContext,
    layer: Layer,
    background: GrayImage,
    hasPattern: boolean
): GrayImage {
    const { random, textures, size, pixelsPerInch, isInfrared } = context;
    const furKind = random.drawWeighted({ noise: 2, leaves: 1, grass: 1 });
    const fur = textures.drawPatch(
        random,
        furKind,
        size,
        pixelsPerInch * random.drawLogUniform(0.08, hasPattern ? 0.6 : 0.3)
    );
    const mottling = textures.drawPatch(
        random,
        'noise',
        size,
        pixelsPerInch * random.drawLogUniform(0.3, 1.6)
    );
    const furGain = hasPattern
        ? random.drawUniform(0.15, 0.6)
        : random.drawUniform(0.01, isInfrared ? 0.07 : 0.14);
    const shadeGain = random.drawUniform(0.03, isInfrared ? 0.16 : 0.42);
    const shadeHardness = random.drawLogUniform(0.5, 2.5);
    const scene = createGrayImage(size);
    for (let index = 0; index < scene.data.length; index++) {
        const coverage = layer.coverage.data[index];
        scene.data[index] = background.data[index] * (1 - coverage);
        if (coverage > 0) {
            const shade = shadeGain * clamp(mottling[index] * shadeHardness, -1, 1);
            scene.data[index] += layer.luminance.data[index] * (1 + furGain * fur[index] + shade);
        }
    }
    return scene;
}

export function renderPhoto(random: Random, textures: TextureBank, spec: PhotoSpec): RenderedPhoto {
    const { size, frame, subject, view, isInfrared, degradation } = spec;
    const hasAnimal = subject !== 'branches' && subject !== 'empty';
    // A scene with no animal is framed on an undrawn buck, so that its scale is no clue.
    const animal = buildAnimal(random, hasAnimal ? subject : 'buck', view, isInfrared);
    const cameraTilt = createRotation({
        roll: random.drawNormal(5, 9),
        pitch: random.drawNormal(0, 4),
    });
    const tubes = transformTubes(animal.tubes, cameraTilt);
    const aspect = random.drawBoolean(0.1) ? random.drawUniform(0.68, 1.1) : 1;
    const camera = fitCamera(tubes, frame, random.drawLogUniform(75, 700), aspect);
    const { pixelsPerInch } = camera;
    const context = { random, textures, size, pixelsPerInch, isInfrared };

    const isScrambled = subject === 'branches' && random.drawBoolean();
    const decoys = isScrambled ? scrambleTubes(random, tubes, ORIGIN) : [];
    const visibleTubes = [...(hasAnimal ? tubes : decoys), ...buildProps(context, camera, subject)];
    const layer = rasterizeTubes(visibleTubes, camera, drawLighting(random, isInfrared), size);
    const background = paintBackground(context, subject === 'empty' && random.drawBoolean(0.8));
    const scene = compositeLayer(
        context,
        layer,
        background,
        random.drawBoolean(PATTERN_PROBABILITIES[subject])
    );
    if (random.drawBoolean(0.25)) {
        paintBrush(scene, context, 1);
    }
    const sensor = drawSensor(random, degradation, pixelsPerInch, isInfrared);
    const image = exposeImage(scene, sensor, random);
    if (random.drawBoolean(hasAnimal ? 0.07 : 0.16)) {
        paintInfoBar(image, random, Math.max(2, size.height / (hasAnimal ? 8 : 3)));
    }

    const { rackMask, headMask } = layer;
    const isBuck = subject === 'buck';
    return {
        image,
        rackMask,
        headMask,
        measurements: isBuck ? animal.measurements : null,
        readability: isBuck
            ? rateReadability({ tubes, camera, sensor, scene, background, rackMask })
            : 0,
        pixelsPerInch,
        viewAngle: animal.viewAngle,
    };
}
