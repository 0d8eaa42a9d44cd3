/** Returns the SQL that keeps a tombstone for every row deleted from `tableName`. */
export function createTombstoneTrigger(tableName: string): string {
    return `
        CREATE TRIGGER write_tombstones AFTER DELETE ON ${tableName}
            REFERENCING OLD TABLE AS deleted_rows
            FOR EACH STATEMENT EXECUTE FUNCTION write_tombstones();
    `;
}
