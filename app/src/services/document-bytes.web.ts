import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readDocumentBytes({ file }: DocumentPickerAsset): Promise<Uint8Array> {
    if (!file) throw new Error('The document picker returned an asset without `file`.');
    return new Uint8Array(await file.arrayBuffer());
}
