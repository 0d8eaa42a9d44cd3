import finderLayers from '../data/finder.json';
import { clampFrame, computeFrameOverlap, type Frame } from '../frame';
import { resizeImage, scaleSize, type Size } from '../image';
import { computeSigmoid } from '../sigmoid';
import type { Tensor } from './convolution';
import { Network } from './network';
import type { PhotoSource } from './photo-source';
import { scaleProgress, type ProgressListener } from './progress';

export interface Candidate {
    frame: Frame;
    /** The log odds that the frame holds a buck's head. */
    logit: number;
}

export const FINDER_NETWORK = new Network(finderLayers);

const CELL_SIDE = 16;
const BASE_FRAME_SIDE = 36;
/**
 * The square root of each pyramid level's pixel count. The network knows frames of 19 to 62
 * pixels, so together the levels cover 7% to 100% of the width of a 4:3 photo.
 */
const LEVEL_SIDES = [240, 140, 82, 50];
const MERGE_OVERLAP = 0.35;
const MAX_CANDIDATE_COUNT = 3;

function listCandidates(output: Tensor, level: Size, photo: Size): Candidate[] {
    const { width, height, channelCount, data } = output;
    const scaleX = photo.width / level.width;
    const scaleY = photo.height / level.height;
    return Array.from({ length: width * height }, (_, cell) => {
        const [logit, offsetX, offsetY, logSide] = data.subarray(cell * channelCount);
        const frame = {
            centerX: ((cell % width) + offsetX) * CELL_SIDE * scaleX,
            centerY: (Math.floor(cell / width) + offsetY) * CELL_SIDE * scaleY,
            side: BASE_FRAME_SIDE * Math.exp(logSide) * scaleX,
        };
        return { frame: clampFrame(frame, photo), logit };
    });
}

function averageFrames(candidates: Candidate[]): Frame {
    const weights = candidates.map(({ logit }) => computeSigmoid(logit) ** 2);
    const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
    const averageField = (field: keyof Frame) =>
        candidates.reduce((sum, { frame }, index) => sum + frame[field] * weights[index], 0) /
        totalWeight;
    return {
        centerX: averageField('centerX'),
        centerY: averageField('centerY'),
        side: averageField('side'),
    };
}

/** Non-maximum suppression that averages the frames it suppresses. */
function mergeCandidates(candidates: Candidate[]): Candidate[] {
    const merged: Candidate[] = [];
    let remaining = [...candidates].sort((first, second) => second.logit - first.logit);
    while (remaining.length > 0 && merged.length < MAX_CANDIDATE_COUNT) {
        const [best] = remaining;
        const isDuplicate = ({ frame }: Candidate) =>
            computeFrameOverlap(frame, best.frame) > MERGE_OVERLAP;
        merged.push({
            frame: averageFrames(remaining.filter(isDuplicate)),
            logit: best.logit,
        });
        remaining = remaining.filter((candidate) => !isDuplicate(candidate));
    }
    return merged;
}

/** Returns the frames most likely to hold a buck's head, best first. There is always one. */
export async function findHeads(
    photo: PhotoSource,
    onProgress: ProgressListener
): Promise<Candidate[]> {
    const { width, height } = photo;
    const photoSide = Math.sqrt(width * height);
    const overviewSize = scaleSize(photo, Math.min(LEVEL_SIDES[0] / photoSide, 1));
    const overview = await photo.readRegion({ left: 0, top: 0, width, height }, overviewSize);
    const totalArea = LEVEL_SIDES.reduce((sum, side) => sum + side ** 2, 0);
    const candidates: Candidate[] = [];
    let progress = 0;
    for (const side of LEVEL_SIDES) {
        const level = resizeImage(overview, scaleSize(photo, side / photoSide));
        const nextProgress = progress + side ** 2 / totalArea;
        const output = await FINDER_NETWORK.predict(
            level,
            scaleProgress(onProgress, progress, nextProgress)
        );
        candidates.push(...listCandidates(output, level, photo));
        progress = nextProgress;
    }
    return mergeCandidates(candidates);
}
