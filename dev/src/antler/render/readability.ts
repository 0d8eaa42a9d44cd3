import type { GrayImage, Size } from '@leeside/core/antler';

import { clamp } from '../../ground/field';
import type { Tube } from '../scene/tube';
import { projectPoint, type Camera } from './camera';
import type { Sensor } from './sensor';

interface RackAppearance {
    tubes: Tube[];
    camera: Camera;
    sensor: Sensor;
    scene: GrayImage;
    background: GrayImage;
    rackMask: GrayImage;
}

/** Clutter is the difference between background pixels this far apart. */
const CLUTTER_DISTANCE = 2;

function computeRamp(value: number, start: number, end: number): number {
    return clamp((value - start) / (end - start), 0, 1);
}

function measureFractionInside(tubes: Tube[], camera: Camera, { width, height }: Size): number {
    const points = tubes.flatMap(({ rings }) =>
        rings.map(({ center }) => projectPoint(camera, center))
    );
    return (
        points.filter(({ x, y }) => x >= 0 && y >= 0 && x <= width && y <= height).length /
        points.length
    );
}

/** The rack's contrast with what is behind it, over sensor noise and background clutter. */
function measureContrastToNoise({ scene, background, rackMask, sensor }: RackAppearance): number {
    let [contrastSum, clutterSum, area] = [0, 0, 0];
    for (let index = CLUTTER_DISTANCE; index < rackMask.data.length; index++) {
        const coverage = rackMask.data[index];
        if (coverage > 0) {
            const behind = background.data[index];
            contrastSum += Math.abs(Math.min(scene.data[index], 1) - Math.min(behind, 1));
            clutterSum += coverage * Math.abs(behind - background.data[index - CLUTTER_DISTANCE]);
            area += coverage;
        }
    }
    const noiseSum = area * (0.02 + sensor.noiseDeviation) + 0.4 * clutterSum * sensor.gain;
    return area > 0 ? (contrastSum * sensor.gain) / noiseSum : 0;
}

/**
 * Rates from 0 to 1 how well a rack can be judged. This is the target of the model's confidence.
 * It falls when the rack or head is cut off, too small, blurred, or lost in darkness or brush.
 */
export function rateReadability(appearance: RackAppearance): number {
    const { tubes, camera, sensor, scene } = appearance;
    const [rackFraction, headFraction] = ['rack', 'head'].map((name) =>
        measureFractionInside(
            tubes.filter(({ part }) => part === name),
            camera,
            scene
        )
    );
    const blurWidth = 1 + 0.8 * (sensor.blurRadiusX + sensor.blurRadiusY);
    const detailsPerInch = camera.pixelsPerInch / blurWidth;
    return (
        computeRamp(rackFraction, 0.84, 0.99) *
        computeRamp(headFraction, 0.5, 0.8) *
        computeRamp(camera.pixelsPerInch, 0.9, 2) *
        computeRamp(detailsPerInch, 0.4, 1.2) *
        computeRamp(measureContrastToNoise(appearance), 0.8, 3.2)
    );
}
