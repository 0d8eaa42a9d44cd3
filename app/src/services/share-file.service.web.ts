import { sanitizeFileName, type SharedFile } from './shared-file';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Downloads the file. Browsers share only a few file types, and many share none. */
export function shareFile({ fileName, mimeType, text }: SharedFile): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = sanitizeFileName(fileName);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
    return Promise.resolve();
}
