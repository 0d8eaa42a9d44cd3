export function deleteTemporaryFiles(): void {
    // A browser holds temporary content in memory, so there is nothing on disk to delete.
}
