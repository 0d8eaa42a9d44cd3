import { PHOTO_SIDE_LENGTHS } from '@leeside/core/vault';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { readCaptureYear, releaseLocalImage } from './local-image';

const JPEG_QUALITY = 0.85;

/** An upright JPEG on this device, resized for upload and without metadata. */
export interface PickedPhoto {
    uri: string;
    width: number;
    height: number;
    /** The year of the photo's date, or the current year if it has none. */
    year: number;
}

export async function requestPhotoPermission(): Promise<boolean> {
    return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
}

/** Opens the system's photo picker. Resolves with no assets if the user cancels. */
export async function selectAssets(maxCount: number): Promise<ImagePicker.ImagePickerAsset[]> {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        exif: true,
    });
    return assets ?? [];
}

/** Measures the decoded image, because the picker's own size can be 0 or not yet rotated. */
async function resizeImage(uri: string): Promise<ImageResult> {
    const maxLength = PHOTO_SIDE_LENGTHS.full;
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > maxLength) {
        context.resize(width >= height ? { width: maxLength } : { height: maxLength });
        const originalImage = image;
        image = await context.renderAsync();
        originalImage.release();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // Waiting for garbage collection would hold a whole selection's bitmaps in memory.
    image.release();
    context.release();
    return result;
}

/** Rejects if `asset` does not decode. */
export async function preparePhoto(
    asset: ImagePicker.ImagePickerAsset,
    currentYear: number
): Promise<PickedPhoto> {
    try {
        const { uri, width, height } = await resizeImage(asset.uri);
        const year = (await readCaptureYear(asset, currentYear)) ?? currentYear;
        return { uri, width, height, year };
    } finally {
        releaseLocalImage(asset.uri);
    }
}
