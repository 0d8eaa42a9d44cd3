import { File } from 'expo-file-system';
import { preparePhoto, selectAssets } from '../../src/services/photo/photo-picker.service';
import { setNextSelection } from '../support/photo-library';

jest.mock('expo-image-picker', () => require('../support/photo-library'));
jest.mock('expo-image-manipulator', () => require('../support/photo-library'));

const CURRENT_YEAR = 2026;

async function pickPhoto() {
    const [asset] = await selectAssets(1);
    return preparePhoto(asset, CURRENT_YEAR);
}

test.each([
    [
        { width: 4096, height: 3072 },
        { width: 2048, height: 1536 },
    ],
    [
        { width: 3072, height: 4096 },
        { width: 1536, height: 2048 },
    ],
    [
        { width: 640, height: 480 },
        { width: 640, height: 480 },
    ],
])('a photo of %j is saved at %j', async (size, expectedSize) => {
    setNextSelection({ size });
    expect(await pickPhoto()).toMatchObject(expectedSize);
});

test('a photo with no date gets the current year', async () => {
    setNextSelection({});
    expect((await pickPhoto()).year).toBe(CURRENT_YEAR);
});

test("the picker's copy, which has GPS tags, is deleted", async () => {
    const [uri] = setNextSelection({});
    await pickPhoto();
    expect(new File(uri).exists).toBe(false);
});

test('a canceled picker selects nothing', async () => {
    expect(await selectAssets(1)).toEqual([]);
});
