import { normalizeContrast, type GrayImage } from '../image';
import { decodeBase64 } from './base64';
import { applyLayer, type Layer, type LayerShape, type Tensor } from './convolution';
import type { ProgressListener } from './progress';

/** A layer as dev/training/export.py writes it. */
export interface StoredLayer extends LayerShape {
    /** Base64 of signed bytes, each to be multiplied by the scale of its output channel. */
    weights: string;
    scales: number[];
    biases: number[];
}

const SLICE_DURATION_MS = 50;

function decodeLayer({ scales, ...layer }: StoredLayer): Layer {
    const weights = new Float32Array(new Int8Array(decodeBase64(layer.weights).buffer));
    for (let index = 0; index < weights.length; index++) {
        weights[index] *= scales[index % scales.length];
    }
    return { ...layer, weights };
}

/** A stack of convolutions. Each layer's weights are decoded when it first runs. */
export class Network {
    private readonly layers: Layer[] = [];

    constructor(private readonly storedLayers: StoredLayer[]) {}

    async predict(image: GrayImage, onProgress?: ProgressListener): Promise<Tensor> {
        await onProgress?.(0);
        let sliceStartMs = Date.now();
        let tensor: Tensor = { ...normalizeContrast(image), channelCount: 1 };
        for (const [index, storedLayer] of this.storedLayers.entries()) {
            this.layers[index] ??= decodeLayer(storedLayer);
            const rows = applyLayer(this.layers[index], tensor);
            let step = rows.next();
            for (; !step.done; step = rows.next()) {
                if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
                    await onProgress?.((index + step.value) / this.storedLayers.length);
                    sliceStartMs = Date.now();
                }
            }
            tensor = step.value;
        }
        return tensor;
    }
}
