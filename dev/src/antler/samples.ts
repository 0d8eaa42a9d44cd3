import {
    computeGrossScore,
    computeGrossScoreParts,
    cropSquare,
    getFrameRegion,
    measureRackTraits,
    resizeImage,
    type Frame,
    type GrayImage,
} from '@leeside/core/antler';
import type { RackMeasurements } from '@leeside/core/model';

import type { Random } from './random';
import { renderPhoto, type PhotoSpec, type Subject } from './render/photo';
import type { TextureBank } from './render/textures';

/** One training record. dev/training/dataset.py declares the same layout. */
export interface Sample {
    labels: number[];
    /** The input, then the rack mask, then the head mask. */
    images: GrayImage[];
}

const FINDER_SIDE = 96;
const FINDER_MASK_SIZE = { width: 12, height: 12 };
/** A reader sample is larger than its frame, which leaves room to shift and rotate it. */
const READER_SIDE = 136;
const READER_FRAME_SIDE = 96;
const READER_MASK_SIDE = 34;
const RACK_LABEL_COUNT = 7;

export function drawConditions(random: Random): Pick<PhotoSpec, 'view' | 'isInfrared'> {
    return {
        view: random.drawWeighted({ front: 27, quartering: 33, side: 32, away: 8 }),
        isInfrared: random.drawBoolean(0.4),
    };
}

function listRackLabels(rack: RackMeasurements | null): number[] {
    if (!rack) {
        return Array<number>(RACK_LABEL_COUNT).fill(0);
    }
    const { pointsPerSide, insideSpread, longestTine } = measureRackTraits(rack);
    const { beams, tines, mass } = computeGrossScoreParts(rack);
    return [computeGrossScore(rack), pointsPerSide, insideSpread, longestTine, beams, tines, mass];
}

function listSubjectLabels(subject: Subject): number[] {
    return [Number(subject === 'buck'), Number(subject === 'doe')];
}

export function renderFinderSample(random: Random, textures: TextureBank): Sample {
    const subject = random.drawWeighted({ buck: 62, doe: 11, other: 6, branches: 7, empty: 14 });
    // An oversized animal shows the finder the legs, ears and tines that it meets on fine levels.
    const isOversized = random.drawBoolean(0.12);
    const margin = isOversized ? -40 : 6;
    const frame = {
        centerX: random.drawUniform(margin, FINDER_SIDE - margin),
        centerY: random.drawUniform(margin, FINDER_SIDE - 16),
        side: isOversized ? random.drawLogUniform(70, 220) : random.drawLogUniform(19, 62),
    };
    const { image, rackMask, headMask } = renderPhoto(random, textures, {
        ...drawConditions(random),
        size: { width: FINDER_SIDE, height: FINDER_SIDE },
        frame,
        subject,
        degradation: random.drawWeighted({ none: 94, blur: 3, darkness: 3 }),
    });
    return {
        labels: [...listSubjectLabels(subject), frame.centerX, frame.centerY, frame.side],
        images: [image, ...[rackMask, headMask].map((mask) => resizeImage(mask, FINDER_MASK_SIZE))],
    };
}

/** Lays out a photo around a frame. Some edges come close to the frame or cut through it. */
function drawReaderLayout(random: Random): Pick<PhotoSpec, 'size' | 'frame'> {
    const side = random.drawBoolean(0.22)
        ? random.drawUniform(22, 90)
        : random.drawUniform(90, 104);
    const [left, top, right, bottom] = [0.07, 0.13, 0.07, 0.05].map(
        (probability) =>
            side * (random.drawBoolean(probability) ? random.drawUniform(0.18, 0.7) : 0.72)
    );
    return {
        size: { width: Math.ceil(left + right), height: Math.ceil(top + bottom) },
        frame: { centerX: left, centerY: top, side },
    };
}

/** Moves the head out of `frame`, which then holds a flank, a rump or legs. */
function displaceFrame(random: Random, frame: Frame): Frame {
    const side = frame.side * random.drawLogUniform(0.5, 1.6);
    return {
        centerX: frame.centerX + side * random.drawNormal(0, 0.7),
        centerY: frame.centerY - frame.side * 0.5 - side * random.drawUniform(0.3, 1),
        side,
    };
}

/** Leaves room for a rack above an antlerless head, so that a small head is no sign of a buck. */
function shrinkFrame(random: Random, frame: Frame): Frame {
    const side = frame.side * random.drawUniform(0.45, 0.9);
    const slack = (frame.side - side) / 2;
    return {
        centerX: frame.centerX + slack * random.drawUniform(-0.7, 0.7),
        centerY: frame.centerY + slack * random.drawUniform(0, 1.4),
        side,
    };
}

export function renderReaderSample(random: Random, textures: TextureBank): Sample {
    const subject = random.drawWeighted({ buck: 63, doe: 16, other: 4, branches: 7, empty: 10 });
    const isHeadOutside = random.drawBoolean(0.04);
    const isLoose = subject !== 'buck' && random.drawBoolean();
    const { size, frame } = drawReaderLayout(random);
    const headFrame = isLoose ? shrinkFrame(random, frame) : frame;
    const photo = renderPhoto(random, textures, {
        ...drawConditions(random),
        size,
        frame: isHeadOutside ? displaceFrame(random, frame) : headFrame,
        subject,
        degradation: random.drawWeighted({ none: 88, blur: 7, darkness: 5 }),
    });
    const region = getFrameRegion({
        ...frame,
        side: (frame.side * READER_SIDE) / READER_FRAME_SIDE,
    });
    return {
        labels: [
            ...listSubjectLabels(isHeadOutside || isLoose ? 'empty' : subject),
            isHeadOutside ? 0 : photo.readability,
            ...listRackLabels(photo.measurements),
            frame.side / photo.pixelsPerInch,
            photo.viewAngle,
        ],
        images: [
            cropSquare(photo.image, region, READER_SIDE),
            ...[photo.rackMask, photo.headMask].map((mask) =>
                cropSquare(mask, region, READER_MASK_SIDE)
            ),
        ],
    };
}
