import type { GrayImage } from '../../src/antler';
import { FINDER_NETWORK } from '../../src/antler/model/finder';
import { READER_NETWORK } from '../../src/antler/model/reader';
import pytorchOutputs from './pytorch-outputs.json';

/** Matches create_test_pattern in dev/training/export.py. */
function createTestPattern(side: number): GrayImage {
    const data = new Float32Array(side * side).map((_, index) => {
        const [x, y] = [index % side, Math.floor(index / side)];
        return (Math.floor((x * x + 3 * y * y + x * y) / 16) % 256) / 255;
    });
    return { width: side, height: side, data };
}

test.each([
    ['finder', FINDER_NETWORK],
    ['reader', READER_NETWORK],
] as const)('the %s gives the outputs of PyTorch', async (name, network) => {
    const { data, channelCount } = await network.predict(createTestPattern(96));
    const errors = pytorchOutputs[name].flatMap((expectedValues, cell) =>
        expectedValues.map((expected, channel) =>
            Math.abs(data[cell * channelCount + channel] - expected)
        )
    );
    expect(data).toHaveLength(pytorchOutputs[name].length * channelCount);
    expect(Math.max(...errors)).toBeLessThan(0.001);
});
