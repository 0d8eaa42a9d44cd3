import * as Sharing from 'expo-sharing';
import { writeTemporaryFile } from '../storage/temporary-files';
import { StorageWriteError } from './errors';
import { sanitizeFileName, type SharedFile } from './shared-file';

/** Opens the system's share sheet. Resolves whether the user shares the file or cancels. */
export async function shareFile({ fileName, mimeType, text }: SharedFile): Promise<void> {
    let fileUri: string;
    try {
        // The file is kept: on Android the receiving app reads it after the sheet closes.
        fileUri = writeTemporaryFile(sanitizeFileName(fileName), text).uri;
    } catch (cause) {
        throw new StorageWriteError({ cause });
    }
    await Sharing.shareAsync(fileUri, { mimeType });
}
