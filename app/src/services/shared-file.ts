export interface SharedFile {
    /** Includes the extension, from which iOS infers the type. It may contain the user's text. */
    fileName: string;
    mimeType: string;
    text: string;
}

/** Replaces the characters that a file system or a file URI reserves. */
export function sanitizeFileName(fileName: string): string {
    return fileName.replace(/[\s\\/:*?"<>|#%[\]{}^`]+/g, ' ').replace(/^[. ]+(?=.*\.)/, '');
}
