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
import type { ApiClient } from '../api-client';

/** `seeds` has one render seed a year, ending last year. They are chosen so that the rack grows. */
const SAMPLE_BUCKS: (BuckFields & { seeds: number[] })[] = [
    { name: 'Old Crooked', source: 'harvested', seeds: [24, 14] },
    { name: 'Splits', source: 'camera', seeds: [6, 26, 34] },
];
const SAMPLE_RANGE_FRACTION = 0.09;
const JPEG_QUALITY = 85;

const PHOTO_SPEC: PhotoSpec = {
    size: { width: 640, height: 480 },
    frame: { centerX: 320, centerY: 225, side: 300 },
    subject: 'buck',
    view: 'quartering',
    isInfrared: true,
    degradation: 'none',
};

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
    for (const { seeds, ...fields } of SAMPLE_BUCKS) {
        const buck = await api.post<Buck>('/bucks', fields);
        for (const [index, seed] of seeds.entries()) {
            const { image, measurements } = renderPhoto(new Random(seed), textures, PHOTO_SPEC);
            const isTaped = fields.source === 'harvested' && index === seeds.length - 1;
            const buildScore = isTaped ? buildTapeSheet : buildEstimate;
            const buckYear = await api.post<BuckYear>('/buck-years', {
                buckId: buck.id,
                year: currentYear - seeds.length + index,
                ...(measurements && buildScore(measurements)),
            });
            await api.uploadPhoto(buckYear.id, await encodeJpeg(image, JPEG_QUALITY));
        }
    }
}
