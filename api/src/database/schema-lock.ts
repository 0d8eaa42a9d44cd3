import type { DataSource, EntityManager } from 'typeorm';

/** Runs `operation` in one process at a time, so that processes can start together. */
export async function runWithSchemaLock(
    dataSource: DataSource,
    operation: (manager: EntityManager) => Promise<unknown>
): Promise<void> {
    await dataSource.transaction(async (manager) => {
        await manager.query(`SELECT pg_advisory_xact_lock(hashtext('leeside schema'))`);
        await operation(manager);
    });
}
