import type { Claim, Membership, RunUsage, Snapshot, User } from '@leeside/core/model';
import { getSitInterval } from '@leeside/core/sit';
import { intersectIntervals } from '@leeside/core/time';
import {
    COLLECTION_NAMES,
    COLLECTIONS,
    getParentId,
    predictUpdate,
    type AnyRecord,
    type CollectionName,
    type ServerRecord,
} from './collections';
import type { Queue, QueuedWrite } from './queued-write';

export type SyncState = 'pending' | 'refused';

/** `syncState` is absent when the server has the record as shown. */
export type Local<T> = T & { syncState?: SyncState };
export type LocalRecord<Name extends CollectionName> = Local<ServerRecord<Name>>;
export type LocalCollections = { [Name in CollectionName]: LocalRecord<Name>[] };
export type LocalSnapshot = Omit<Snapshot, CollectionName> & LocalCollections;

type RecordTables = Record<CollectionName, Map<string, Local<AnyRecord>>>;

function mapCollections<T>(getValue: (name: CollectionName) => T): Record<CollectionName, T> {
    const entries = COLLECTION_NAMES.map((name) => [name, getValue(name)]);
    return Object.fromEntries(entries) as Record<CollectionName, T>;
}

export function createEmptySnapshot(user: User): Snapshot {
    const runUsage = { month: user.createdAt.slice(0, 7), runCount: 0 };
    return { ...mapCollections(() => []), user, runUsage, memberships: [] };
}

function getWrittenRecord(write: QueuedWrite, existing?: AnyRecord): AnyRecord | undefined {
    if (!existing) return write.operation === 'create' ? write.record : undefined;
    if (write.operation !== 'update') return existing;
    if (write.status === 'accepted') {
        return (existing.version ?? 0) <= (write.record.version ?? 0) ? write.record : existing;
    }
    return predictUpdate(write.collection, existing, write.fields, write.record.version);
}

/** The server archives a stand that has hunt logs instead of deleting it. */
function isArchivedByDelete({ collection, record }: QueuedWrite, tables: RecordTables): boolean {
    return (
        collection === 'stands' &&
        [...tables.hunts.values()].some((hunt) => getParentId('hunts', hunt) === record.id)
    );
}

/** When it accepts a switch, the server releases the hunter's other claims for that time. */
function releaseReplacedClaims(tables: RecordTables, newClaim: Claim): void {
    for (const claim of tables.claims.values() as Iterable<Claim>) {
        const isConcurrent = intersectIntervals(getSitInterval(claim), getSitInterval(newClaim));
        if (isConcurrent && claim.userId === newClaim.userId) tables.claims.delete(claim.id);
    }
}

function applyWrite(tables: RecordTables, write: QueuedWrite): void {
    const table = tables[write.collection];
    const existing = table.get(write.record.id);
    const record = getWrittenRecord(write, existing);
    if (!record) return;
    if (write.fields.isSwitch && !existing && write.status !== 'refused') {
        releaseReplacedClaims(tables, record as Claim);
    }
    const isDeleted = write.operation === 'delete' && write.status !== 'refused';
    if (isDeleted && !isArchivedByDelete(write, tables)) {
        table.delete(record.id);
        return;
    }
    const syncState = existing?.syncState === 'refused' ? 'refused' : write.status;
    table.set(record.id, {
        ...record,
        ...(isDeleted && { archivedAt: write.queuedAt }),
        ...(syncState !== 'accepted' && { syncState }),
    });
}

function deleteOrphans(tables: RecordTables): void {
    for (const name of COLLECTION_NAMES) {
        const { parent } = COLLECTIONS[name];
        if (!parent) continue;
        for (const record of tables[name].values()) {
            const parentId = getParentId(name, record);
            if (!parentId || !tables[parent.collection].has(parentId))
                tables[name].delete(record.id);
        }
    }
}

function listMemberships(snapshot: Snapshot, properties: Snapshot['properties']): Membership[] {
    const { id: userId, displayName } = snapshot.user;
    return properties.flatMap(({ id: propertyId, role, createdAt }) => {
        const memberships = snapshot.memberships.filter((item) => item.propertyId === propertyId);
        return memberships.length > 0
            ? memberships
            : [{ propertyId, userId, displayName, role, joinedAt: createdAt }];
    });
}

function addQueuedRuns(snapshot: Snapshot, queue: Queue): RunUsage {
    return queue
        .filter(({ collection, status }) => collection === 'runs' && status !== 'refused')
        .filter(({ record }) => !snapshot.runs.some((run) => run.id === record.id))
        .reduce((usage, { queuedAt }) => {
            const month = queuedAt.slice(0, 7);
            return month > usage.month
                ? { month, runCount: 1 }
                : { ...usage, runCount: usage.runCount + 1 };
        }, snapshot.runUsage);
}

/** Returns what screens show: `snapshot` with the writes of `queue` applied in order. */
export function applyQueue(snapshot: Snapshot, queue: Queue): LocalSnapshot {
    if (queue.length === 0) return snapshot;
    const tables: RecordTables = mapCollections(
        (name) => new Map(snapshot[name].map((record) => [record.id, record]))
    );
    for (const write of queue) applyWrite(tables, write);
    deleteOrphans(tables);
    const collections = mapCollections((name) => [...tables[name].values()]) as LocalCollections;
    return {
        ...snapshot,
        ...collections,
        memberships: listMemberships(snapshot, collections.properties),
        runUsage: addQueuedRuns(snapshot, queue),
    };
}
