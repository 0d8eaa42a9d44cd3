import { computeGrossScore } from '@leeside/core/antler';
import type {
    AntlerMeasurements,
    Buck,
    BuckFields,
    BuckYear,
    RackMeasurements,
} from '@leeside/core/model';
import { encodeJpeg } from '../antler/image-file';
import { Random } from '../antler/random';
import { renderPhoto, type PhotoSpec } from '../antler/render/photo';
import { TextureBank } from '../antler/render/textures';
import { drawRackMeasurements } from '../antler/scene/rack-measurements';
import type { ApiClient } from '../api-client';

/** `scores` has the gross score of each year, ending with last year's. */
const SAMPLE_BUCKS: (BuckFields & { scores: number[] })[] = [
    { name: 'Old Crooked', source: 'harvested', scores: [128, 146] },
    { name: 'Splits', source: 'camera', scores: [92, 117, 138] },
];
const SCORE_TOLERANCE = 2;
const SAMPLE_RANGE_FRACTION = 0.09;
const JPEG_QUALITY = 85;

const PHOTO_SPEC: Omit<PhotoSpec, 'isInfrared'> = {
    size: { width: 640, height: 480 },
    frame: { centerX: 320, centerY: 210, side: 300 },
    subject: 'buck',
    view: 'quartering',
    degradation: 'none',
};

/** A render draws its rack first, so the same seed gives the same rack. */
function findRack(score: number): { seed: number; rack: RackMeasurements } {
    for (let seed = 0; ; seed++) {
        const rack = drawRackMeasurements(new Random(seed));
        if (Math.abs(computeGrossScore(rack) - score) <= SCORE_TOLERANCE) return { seed, rack };
    }
}

function buildEstimate(rack: RackMeasurements) {
    const estScore = Math.round(computeGrossScore(rack));
    const margin = Math.round(estScore * SAMPLE_RANGE_FRACTION);
    return { estScore, estLow: estScore - margin, estHigh: estScore + margin, confidence: 0.7 };
}

function buildTapeSheet({ insideSpread, left, right }: RackMeasurements) {
    const roundToEighth = (inches: number) => Math.round(inches * 8) / 8;
    const tapeAntler = (antler: AntlerMeasurements) => ({
        beamLength: roundToEighth(antler.beamLength),
        tineLengths: antler.tineLengths.map(roundToEighth),
        circumferences: antler.circumferences.map(roundToEighth),
    });
    return {
        measurements: {
            insideSpread: roundToEighth(insideSpread),
            left: tapeAntler(left),
            right: tapeAntler(right),
        },
    };
}

/** Creates bucks with a rendered photo a year. A harvested buck's last year is taped. */
export async function createSampleBucks(api: ApiClient): Promise<void> {
    const textures = new TextureBank(1);
    const currentYear = new Date().getFullYear();
    for (const { scores, ...fields } of SAMPLE_BUCKS) {
        const buck = await api.post<Buck>('/bucks', fields);
        for (const [index, score] of scores.entries()) {
            const { seed, rack } = findRack(score);
            const isTaped = fields.source === 'harvested' && index === scores.length - 1;
            const buckYear = await api.post<BuckYear>('/buck-years', {
                buckId: buck.id,
                year: currentYear - scores.length + index,
                ...(isTaped ? buildTapeSheet(rack) : buildEstimate(rack)),
            });
            const spec = { ...PHOTO_SPEC, isInfrared: index % 2 === 0 };
            const { image } = renderPhoto(new Random(seed), textures, spec);
            await api.uploadPhoto(buckYear.id, await encodeJpeg(image, JPEG_QUALITY));
        }
    }
}
