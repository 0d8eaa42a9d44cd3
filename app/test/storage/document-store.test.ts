import { randomUUID } from 'node:crypto';
import { StorageReadError, StorageWriteError } from '../../src/services/errors';
import {
    DocumentStore,
    MAX_INLINE_DOCUMENT_LENGTH,
    MAX_INLINE_TOTAL_LENGTH,
} from '../../src/storage/document-store';
import { MemoryStorage } from '../support/memory-storage';

const LARGE_TEXT = 'é🦌'.repeat(MAX_INLINE_DOCUMENT_LENGTH);

let storage: MemoryStorage;
let documents: DocumentStore;

function getInlineLength(): number {
    return [...storage.entries.values()].join('').length;
}

beforeEach(() => {
    storage = new MemoryStorage();
    documents = new DocumentStore(storage, randomUUID);
});

test('reads an absent key as undefined', async () => {
    expect(await documents.readDocument('absent')).toBeUndefined();
});

test('keeps a large document out of the key-value store and reads it back', async () => {
    await documents.writeDocument('large', LARGE_TEXT);
    expect(getInlineLength()).toBeLessThan(200);
    expect(await new DocumentStore(storage, randomUUID).readDocument('large')).toBe(LARGE_TEXT);
});

test('bounds the total length of many medium documents', async () => {
    const text = 'x'.repeat(100_000);
    for (let index = 0; index < 70; index++) await documents.writeDocument(`key${index}`, text);
    expect(getInlineLength()).toBeLessThan(MAX_INLINE_TOTAL_LENGTH);
    expect(await documents.readDocument('key69')).toBe(text);
});

test('deletes the file of a replaced document', async () => {
    await documents.writeDocument('key', LARGE_TEXT);
    await documents.writeDocument('key', 'small');
    expect(storage.fileContents.size).toBe(0);
});

test('keeps the file of a key that extends the written key', async () => {
    await documents.writeDocument('draft.boundary', LARGE_TEXT);
    await documents.writeDocument('draft', 'small');
    expect(await documents.readDocument('draft.boundary')).toBe(LARGE_TEXT);
});

test('keeps the previous document when the entry cannot be written after its file', async () => {
    await documents.writeDocument('key', LARGE_TEXT);
    jest.spyOn(storage.keyValues, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(documents.writeDocument('key', `${LARGE_TEXT}!`)).rejects.toThrow(
        StorageWriteError
    );
    expect(await documents.readDocument('key')).toBe(LARGE_TEXT);
});

test.each([
    ['an unknown format version', '{"version":2,"data":[]}'],
    ['malformed JSON', '{"version":1,"da'],
    ['a missing file', '{"version":1,"fileName":"key.a.json"}'],
])('rejects a document with %s', async (_description, entry) => {
    storage.entries.set('key', entry);
    await expect(documents.readDocument('key')).rejects.toThrow(StorageReadError);
});
