import { findCaptureYear } from '@leeside/core/vault';
import { File, Paths } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

export function readLocalImage(uri: string): Promise<Uint8Array> {
    return new File(uri).bytes();
}

/** Deletes a copy that the picker or the manipulator made. Other files are left alone. */
export function releaseLocalImage(uri: string): void {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
}

export function readCaptureYear(
    { exif }: ImagePickerAsset,
    currentYear: number
): Promise<number | undefined> {
    const timestamps: unknown[] = [exif?.DateTimeOriginal, exif?.DateTime];
    return Promise.resolve(findCaptureYear(timestamps.join(), currentYear));
}
