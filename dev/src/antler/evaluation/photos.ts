import type { Frame } from '@leeside/core/antler';
import type { RackMeasurements } from '@leeside/core/model';

import { encodeJpeg } from '../image-file';
import { Random } from '../random';
import { renderPhoto, type PhotoSpec } from '../render/photo';
import type { TextureBank } from '../render/textures';
import { drawConditions } from '../samples';

export interface EvaluationPhoto {
    spec: PhotoSpec;
    jpeg: Buffer;
    measurements: RackMeasurements | null;
}

const SIZE = { width: 512, height: 384 };

/** How each kind of photo differs from a plain one of a buck. */
const VARIATIONS = {
    plain: () => ({}),
    blurred: () => ({ degradation: 'blur' }),
    dark: () => ({ degradation: 'darkness' }),
    small: (frame) => ({ frame: { ...frame, side: 32 } }),
    'cut off': (frame) => ({ frame: { ...frame, centerY: frame.side * 0.15 } }),
    doe: () => ({ subject: 'doe' }),
    'other animal': () => ({ subject: 'other' }),
    branches: () => ({ subject: 'branches' }),
    empty: () => ({ subject: 'empty' }),
} satisfies Record<string, (frame: Frame) => Partial<PhotoSpec>>;

export type PhotoKind = keyof typeof VARIATIONS;
export const PHOTO_KINDS = Object.keys(VARIATIONS) as PhotoKind[];

/** Renders a whole photo. In a plain one, the head and rack span 15% to 60% of its width. */
export async function renderEvaluationPhoto(
    kind: PhotoKind,
    seed: number,
    textures: TextureBank
): Promise<EvaluationPhoto> {
    const random = new Random(seed);
    const side = SIZE.width * random.drawLogUniform(0.15, 0.6);
    const frame = {
        centerX: random.drawUniform(side / 2, SIZE.width - side / 2),
        centerY: random.drawUniform(side / 2, SIZE.height * 0.87 - side / 2),
        side,
    };
    const spec: PhotoSpec = {
        ...drawConditions(random),
        size: SIZE,
        frame,
        subject: 'buck',
        degradation: 'none',
        ...VARIATIONS[kind](frame),
    };
    const { image, measurements } = renderPhoto(random, textures, spec);
    return { spec, measurements, jpeg: await encodeJpeg(image, random.drawInteger(65, 95)) };
}
