import { applyBoxBlur, type GrayImage } from '@leeside/core/antler';

import { clamp } from '../../ground/field';
import type { Random } from '../random';

export type Degradation = 'none' | 'blur' | 'darkness';

export interface Sensor {
    /** Box blur radii, in pixels. They differ under motion blur. */
    blurRadiusX: number;
    blurRadiusY: number;
    /** Negative for a soft lens, positive for in-camera sharpening. */
    sharpening: number;
    gain: number;
    blackLevel: number;
    noiseDeviation: number;
}

export function drawSensor(
    random: Random,
    degradation: Degradation,
    pixelsPerInch: number,
    isInfrared: boolean
): Sensor {
    const blurRadius =
        degradation === 'blur' ? Math.ceil(pixelsPerInch * random.drawLogUniform(0.25, 2.5)) : 0;
    const blurKind = random.drawWeighted({ defocus: 5, horizontal: 4, vertical: 1 });
    const blackLevel = random.drawUniform(0, isInfrared ? 0.22 : 0.08);
    const exposure =
        degradation === 'darkness'
            ? random.drawLogUniform(0.025, 0.35)
            : random.drawUniform(0.85, 1.2);
    return {
        blurRadiusX: blurKind === 'vertical' ? Math.floor(blurRadius / 3) : blurRadius,
        blurRadiusY: blurKind === 'horizontal' ? Math.floor(blurRadius / 3) : blurRadius,
        sharpening: random.drawUniform(-0.8, 0.9),
        gain: exposure * (1 - blackLevel),
        blackLevel,
        noiseDeviation: random.drawLogUniform(0.002, 0.025),
    };
}

export function exposeImage(scene: GrayImage, sensor: Sensor, random: Random): GrayImage {
    const { blurRadiusX, blurRadiusY, sharpening, gain, blackLevel, noiseDeviation } = sensor;
    const focused =
        blurRadiusX + blurRadiusY > 0 ? applyBoxBlur(scene, blurRadiusX, blurRadiusY) : scene;
    const output = applyBoxBlur(focused, 1);
    const noiseLimit = noiseDeviation * Math.sqrt(3);
    for (let index = 0; index < output.data.length; index++) {
        const value = focused.data[index] + sharpening * (focused.data[index] - output.data[index]);
        output.data[index] = clamp(
            blackLevel + gain * Math.max(value, 0) + random.drawUniform(-noiseLimit, noiseLimit),
            0,
            1
        );
    }
    return output;
}
