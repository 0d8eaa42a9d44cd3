import { CachedImages } from '../../src/services/photo/cached-images';
import { MemoryStorage } from '../support/memory-storage';

const IMAGE = new Uint8Array(10);

let storage: MemoryStorage;
let images: CachedImages;

const createThreeImageCache = () => new CachedImages(storage.files, 3 * IMAGE.length);
const listFileNames = () => [...storage.fileContents.keys()].sort();

beforeEach(async () => {
    storage = new MemoryStorage();
    images = createThreeImageCache();
    await images.storeImage('a', 'thumbnail', IMAGE);
    await images.storeImage('b', 'full', IMAGE);
    await images.storeImage('c', 'full', IMAGE);
});

test('evicts the least recently used full size, and keeps an older thumbnail', async () => {
    await images.openImage('b', 'full');
    await images.storeImage('d', 'full', IMAGE);

    expect(listFileNames()).toEqual(['a.thumbnail.jpg', 'b.full.jpg', 'd.full.jpg']);
});

test('counts the files of an earlier launch against the limit', async () => {
    await createThreeImageCache().storeImage('d', 'full', IMAGE);

    expect(listFileNames()).toHaveLength(3);
});

test('ignores an image that arrives after it is cleared', async () => {
    await images.clearImages();
    await images.storeImage('d', 'full', IMAGE);

    expect(listFileNames()).toEqual([]);
});
