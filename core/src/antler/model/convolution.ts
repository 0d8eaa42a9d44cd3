import type { Size } from '../image';

export interface Tensor extends Size {
    channelCount: number;
    /** Ordered by row, column and channel. */
    data: Float32Array;
}

export interface LayerShape {
    kernelSize: number;
    stride: number;
    padding: number;
    /** Adds the input to the output, before the ReLU. */
    isResidual: boolean;
    hasRelu: boolean;
}

export interface Layer extends LayerShape {
    /** Ordered by kernel row, kernel column, input channel and output channel. */
    weights: Float32Array;
    /** One for each output channel. The count is a multiple of `BLOCK_SIZE`. */
    biases: number[];
}

/** The nonzero inputs under the kernel, and the index of each one's first weight. */
interface Patch {
    values: Float32Array;
    weightOffsets: Int32Array;
    count: number;
}

const BLOCK_SIZE = 8;

/** About half of all inputs are zero after a ReLU, so listing the others halves the work. */
function gatherPatch(patch: Patch, layer: Layer, input: Tensor, left: number, top: number): void {
    const { kernelSize } = layer;
    const { width, height, channelCount, data } = input;
    const { values, weightOffsets } = patch;
    const outputCount = layer.biases.length;
    const startX = Math.max(left, 0);
    const endX = Math.min(left + kernelSize, width);
    const endY = Math.min(top + kernelSize, height);
    let count = 0;
    for (let y = Math.max(top, 0); y < endY; y++) {
        const end = (y * width + endX) * channelCount;
        let weightOffset = ((y - top) * kernelSize + startX - left) * channelCount * outputCount;
        for (let index = (y * width + startX) * channelCount; index < end; index++) {
            const value = data[index];
            if (value !== 0) {
                values[count] = value;
                weightOffsets[count++] = weightOffset;
            }
            weightOffset += outputCount;
        }
    }
    patch.count = count;
}

/** The sums of a block stay in local variables, because Hermes interprets every array access. */
function multiplyPatch(patch: Patch, layer: Layer, output: Float32Array, offset: number): void {
    const { values, weightOffsets, count } = patch;
    const { weights, biases } = layer;
    for (let channel = 0; channel < biases.length; channel += BLOCK_SIZE) {
        let sum0 = biases[channel];
        let sum1 = biases[channel + 1];
        let sum2 = biases[channel + 2];
        let sum3 = biases[channel + 3];
        let sum4 = biases[channel + 4];
        let sum5 = biases[channel + 5];
        let sum6 = biases[channel + 6];
        let sum7 = biases[channel + 7];
        for (let index = 0; index < count; index++) {
            const value = values[index];
            const first = weightOffsets[index] + channel;
            sum0 += value * weights[first];
            sum1 += value * weights[first + 1];
            sum2 += value * weights[first + 2];
            sum3 += value * weights[first + 3];
            sum4 += value * weights[first + 4];
            sum5 += value * weights[first + 5];
            sum6 += value * weights[first + 6];
            sum7 += value * weights[first + 7];
        }
        const start = offset + channel;
        output[start] = sum0;
        output[start + 1] = sum1;
        output[start + 2] = sum2;
        output[start + 3] = sum3;
        output[start + 4] = sum4;
        output[start + 5] = sum5;
        output[start + 6] = sum6;
        output[start + 7] = sum7;
    }
}

/** Applies `layer` with zero padding. It yields the completed fraction after each output row. */
export function* applyLayer(layer: Layer, input: Tensor): Generator<number, Tensor> {
    const { kernelSize, stride, padding, isResidual, hasRelu } = layer;
    const channelCount = layer.biases.length;
    const width = Math.floor((input.width + 2 * padding - kernelSize) / stride) + 1;
    const height = Math.floor((input.height + 2 * padding - kernelSize) / stride) + 1;
    const data = new Float32Array(width * height * channelCount);
    const patchLength = kernelSize * kernelSize * input.channelCount;
    const patch = {
        values: new Float32Array(patchLength),
        weightOffsets: new Int32Array(patchLength),
        count: 0,
    };

    function computeRow(y: number): void {
        const start = y * width * channelCount;
        for (let x = 0; x < width; x++) {
            gatherPatch(patch, layer, input, x * stride - padding, y * stride - padding);
            multiplyPatch(patch, layer, data, start + x * channelCount);
        }
        for (let index = start, end = start + width * channelCount; index < end; index++) {
            const value = isResidual ? data[index] + input.data[index] : data[index];
            data[index] = hasRelu && value < 0 ? 0 : value;
        }
    }

    for (let y = 0; y < height; y++) {
        computeRow(y);
        yield (y + 1) / height;
    }
    return { width, height, channelCount, data };
}
