import { getDocumentAsync } from 'expo-document-picker';
import { readDocumentBytes } from './document-bytes';
import { DisplayableError } from './errors';

export interface PickedDocument {
    fileName: string;
    /** Undefined when the file's provider does not report it. */
    byteCount?: number;
    readBytes: () => Promise<Uint8Array>;
}

function throwOpenError(cause: unknown): never {
    throw new DisplayableError(
        'Couldn’t open that file. If it is in the cloud, download it first, then try again.',
        { cause }
    );
}

/** Opens the system's file picker. Resolves to undefined if the user cancels. */
export async function pickDocument(): Promise<PickedDocument | undefined> {
    // There is no type filter, because phones give GPX and GeoJSON files no reliable MIME type.
    const { assets } = await getDocumentAsync({ base64: false }).catch(throwOpenError);
    const asset = assets?.at(0);
    if (!asset) return undefined;
    return {
        fileName: asset.name,
        byteCount: asset.size,
        readBytes: () => readDocumentBytes(asset).catch(throwOpenError),
    };
}
