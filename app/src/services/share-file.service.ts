import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { StorageWriteError } from './errors';
import { sanitizeFileName, type SharedFile } from './shared-file';

/** Opens the system's share sheet. Resolves whether the user shares the file or cancels. */
export async function shareFile({ fileName, mimeType, text }: SharedFile): Promise<void> {
    // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, sanitizeFileName(fileName));
    try {
        file.create({ overwrite: true });
        file.write(text);
    } catch (cause) {
        throw new StorageWriteError({ cause });
    }
    await Sharing.shareAsync(file.uri, { mimeType });
}
