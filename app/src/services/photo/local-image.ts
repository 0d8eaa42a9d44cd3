import { findCaptureYear } from '@leeside/core/vault';
import { File, Paths } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

export function readLocalImage(uri: string): Promise<Uint8Array> {
    return new File(uri).bytes();
}

/** Deletes a copy that the picker or the manipulator made. Other files are left alone. */
export function releaseLocalImage(uri: string): void {
    if (!uri.startsWith(Paths.cache.uri)) return;
    try {
        new File(uri).delete();
    } catch {
        // The system purges the cache directory, and may already have.
    }
}

export function readCaptureYear(
    { exif }: ImagePickerAsset,
    currentYear: number
): Promise<number | undefined> {
    const timestamps: unknown[] = [exif?.DateTimeOriginal, exif?.DateTime];
    return Promise.resolve(findCaptureYear(timestamps.join(), currentYear));
}
