import { ImageManipulator } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';
import { releaseLocalImage } from '../../src/services/photo/local-image';
import { createPhotoSource } from '../../src/services/photo/photo-source';

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('../../src/services/photo/local-image', () => ({ releaseLocalImage: jest.fn() }));

const PHOTO = { uri: 'file:///cache/buck.jpg', width: 2000, height: 1500, year: 2025 };
const SIZE = { width: 160, height: 80 };
const CROP_URI = 'file:///cache/crop.jpg';

async function readLargeRegion() {
    const jpeg = encode({ ...SIZE, data: Buffer.alloc(SIZE.width * SIZE.height * 4) }).data;
    const image = {
        saveAsync: async () => ({ uri: CROP_URI, base64: jpeg.toString('base64') }),
        release: jest.fn(),
    };
    const context = {
        crop: jest.fn(),
        resize: jest.fn(),
        renderAsync: async () => image,
        release: jest.fn(),
    };
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
    await createPhotoSource(PHOTO).readRegion(
        { left: 10, top: 20, width: 1000, height: 500 },
        SIZE
    );
    return { image, context };
}

test('a region is reduced by at most half in each step', async () => {
    const { context } = await readLargeRegion();
    expect(context.resize.mock.calls.map(([size]) => size.width)).toEqual([500, 250, 160]);
});

test('reading a region releases its bitmaps and its temporary file', async () => {
    const { image, context } = await readLargeRegion();
    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
    expect(releaseLocalImage).toHaveBeenCalledWith(CROP_URI);
});
