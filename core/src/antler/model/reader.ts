import readerLayers from '../data/reader.json';
import type { RackReading } from '../estimate';
import { clampFrame, getFrameRegion, intersectRegions, type Frame } from '../frame';
import { cropSquare, mirrorImage, scaleSize, type GrayImage } from '../image';
import { computeSigmoid } from '../sigmoid';
import { Network } from './network';
import type { PhotoSource } from './photo-source';
import type { ProgressListener } from './progress';

export interface ReaderPass {
    /** In the order and scaling of dev/training/reader.py. */
    outputs: Float32Array;
    /** Where the reader would have put the frame. */
    correctedFrame: Frame;
}

export const READER_NETWORK = new Network(readerLayers);

const INPUT_SIDE = 96;
/** The last reduction is done here, so that it matches training on every platform. */
const MAX_READ_SIDE = 160;
const BASE_SCORE = 100;
const OUTPUT_INDEXES = {
    readability: 0,
    buck: 1,
    lowScore: 2,
    medianScore: 3,
    highScore: 4,
    offsetX: 5,
    offsetY: 6,
    logScale: 7,
    pointsPerSide: 8,
    insideSpread: 9,
    longestTine: 10,
};
const MIN_LOG_MARGIN = 0.03;
/** Most training crops hold a buck, but the finder offers any photo's most antler-like spot. */
const BUCK_PRIOR_LOGIT = -3.5;

async function readCrop(photo: PhotoSource, frame: Frame): Promise<GrayImage> {
    const { left, top } = getFrameRegion(frame);
    const outerSide = Math.ceil(frame.side) + 1;
    const visible = intersectRegions(
        { left: Math.floor(left), top: Math.floor(top), width: outerSide, height: outerSide },
        { left: 0, top: 0, width: photo.width, height: photo.height }
    );
    const image = await photo.readRegion(
        visible,
        scaleSize(visible, Math.min(MAX_READ_SIDE / frame.side, 1))
    );
    const scaleX = image.width / visible.width;
    const scaleY = image.height / visible.height;
    const region = {
        left: (left - visible.left) * scaleX,
        top: (top - visible.top) * scaleY,
        width: frame.side * scaleX,
        height: frame.side * scaleY,
    };
    return cropSquare(image, region, INPUT_SIDE);
}

export async function runReader(
    photo: PhotoSource,
    frame: Frame,
    isMirrored: boolean,
    onProgress: ProgressListener
): Promise<ReaderPass> {
    const crop = await readCrop(photo, frame);
    const { data } = await READER_NETWORK.predict(
        isMirrored ? mirrorImage(crop) : crop,
        onProgress
    );
    const correctedFrame = {
        centerX: frame.centerX + frame.side * data[OUTPUT_INDEXES.offsetX] * (isMirrored ? -1 : 1),
        centerY: frame.centerY + frame.side * data[OUTPUT_INDEXES.offsetY],
        side: frame.side * Math.exp(data[OUTPUT_INDEXES.logScale]),
    };
    return { outputs: data, correctedFrame: clampFrame(correctedFrame, photo) };
}

/** `headLogit` is the finder's evidence for a buck, which adds to the reader's own. */
export function averagePasses(passes: ReaderPass[], headLogit: number): RackReading {
    const averageOutput = (name: keyof typeof OUTPUT_INDEXES) =>
        passes.reduce((sum, { outputs }) => sum + outputs[OUTPUT_INDEXES[name]], 0) / passes.length;
    const median = averageOutput('medianScore');
    const buckProbability = computeSigmoid(BUCK_PRIOR_LOGIT + headLogit + averageOutput('buck'));
    return {
        confidence: buckProbability * computeSigmoid(averageOutput('readability')),
        logScore: Math.log(BASE_SCORE) + median,
        lowMargin: Math.max(median - averageOutput('lowScore'), MIN_LOG_MARGIN),
        highMargin: Math.max(averageOutput('highScore') - median, MIN_LOG_MARGIN),
        traits: {
            pointsPerSide: 4 + 1.5 * averageOutput('pointsPerSide'),
            insideSpread: 15 + 5 * averageOutput('insideSpread'),
            longestTine: 8 + 4 * averageOutput('longestTine'),
        },
    };
}
