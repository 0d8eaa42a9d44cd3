import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Reads the copy that the picker made in the cache directory. */
export async function readDocumentBytes({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
    return new File(uri).bytes();
}
