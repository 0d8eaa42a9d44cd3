import { findCaptureYear } from '@leeside/core/vault';
import type { ImagePickerAsset } from 'expo-image-picker';

/** A JPEG's EXIF segment comes first, and is at most this long. */
const MAX_EXIF_BYTES = 64 * 1024;

export async function readLocalImage(uri: string): Promise<Uint8Array> {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
}

export function releaseLocalImage(uri: string): void {
    URL.revokeObjectURL(uri);
}

/** The web picker reads no EXIF, but its timestamps are plain ASCII in the file. */
export async function readCaptureYear(
    { file }: ImagePickerAsset,
    currentYear: number
): Promise<number | undefined> {
    return file && findCaptureYear(await file.slice(0, MAX_EXIF_BYTES).text(), currentYear);
}
