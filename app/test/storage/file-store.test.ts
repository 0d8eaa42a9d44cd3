import { File } from 'expo-file-system';
import { fileStore } from '../../src/storage/file-store';

const bytes = Uint8Array.of(1, 2, 3);

beforeEach(() => fileStore.writeFile('run.bin', bytes));
afterEach(() => jest.restoreAllMocks());

test('reads back a written file', async () => {
    expect(await fileStore.readFile('run.bin')).toEqual(bytes);
});

test('lists a replaced file once, with its new size', async () => {
    await fileStore.writeFile('run.bin', Uint8Array.of(4));
    expect(await fileStore.listFiles()).toEqual([{ fileName: 'run.bin', byteCount: 1 }]);
});

test('keeps the previous contents when a write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
        throw new Error('ENOSPC');
    });
    await expect(fileStore.writeFile('run.bin', Uint8Array.of(4))).rejects.toThrow('ENOSPC');
    expect(await fileStore.readFile('run.bin')).toEqual(bytes);
});

test('reads a deleted file as undefined', async () => {
    await fileStore.deleteFile('run.bin');
    expect(await fileStore.readFile('run.bin')).toBeUndefined();
});
