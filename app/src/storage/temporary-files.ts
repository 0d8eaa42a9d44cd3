import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'temporary';
/** Where Expo's modules copy what the user picks, within the cache directory. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Writes a cache file that lasts at most until `deleteTemporaryFiles`. */
export function writeTemporaryFile(fileName: string, content: string | Uint8Array): File {
    const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return file;
}

/** Deletes map images, shared exports, and the copies of picked photos and documents. */
export function deleteTemporaryFiles(): void {
    for (const directoryName of [TEMPORARY_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
        try {
            const directory = new Directory(Paths.cache, directoryName);
            if (directory.exists) directory.delete();
        } catch (error) {
            console.warn(`Could not delete the cache directory ${directoryName}.`, error);
        }
    }
}
