import type { ErrorBody, Timestamp } from '@leeside/core/model';
import { getParentId, type AnyRecord, type CollectionName, type FieldValues } from './collections';

/** One entry of the write queue. This is a stored format: see docs/offline.md before changing it. */
export interface QueuedWrite {
    /** Also the Idempotency-Key, so a write whose request changes gets a new id. */
    id: string;
    collection: CollectionName;
    operation: 'create' | 'update' | 'delete';
    /**
     * The whole record as it is expected to be after the write, or as it was before a delete. Its
     * `version` is predicted too, so consecutive updates form a chain and never conflict.
     */
    record: AnyRecord;
    /** The fields to send. */
    fields: FieldValues;
    queuedAt: Timestamp;
    /** An accepted write stays queued until a snapshot that includes it is on disk. */
    status: 'pending' | 'accepted' | 'refused';
    /** The server's response, present when `status` is `refused`. */
    refusal?: ErrorBody;
}

export type Queue = readonly QueuedWrite[];

export function isUnsent(write: QueuedWrite): boolean {
    return write.status !== 'accepted';
}

function dependsOn(write: QueuedWrite, earlierWrite: QueuedWrite): boolean {
    if (write.record.id === earlierWrite.record.id) return true;
    // A child needs its parent to exist, and the server checks stands against the boundary.
    const isNeededByChildren =
        earlierWrite.operation === 'create' || 'boundary' in earlierWrite.fields;
    return (
        isNeededByChildren && getParentId(write.collection, write.record) === earlierWrite.record.id
    );
}

/** Lists the later unsent writes that depend on `root`, directly or transitively. */
export function listDependents(queue: Queue, root: QueuedWrite): QueuedWrite[] {
    const chain = [root];
    for (const write of queue.slice(queue.indexOf(root) + 1)) {
        if (isUnsent(write) && chain.some((earlier) => dependsOn(write, earlier)))
            chain.push(write);
    }
    return chain.slice(1);
}

export function listRefusedWrites(queue: Queue): QueuedWrite[] {
    return queue.filter((write) => write.status === 'refused');
}

/** Lists the pending writes that no refused or skipped write blocks, in sending order. */
export function listSendableWrites(queue: Queue, skippedIds: string[] = []): QueuedWrite[] {
    const blockedWrites = new Set(
        queue
            .filter((write) => write.status === 'refused' || skippedIds.includes(write.id))
            .flatMap((write) => [write, ...listDependents(queue, write)])
    );
    return queue.filter((write) => write.status === 'pending' && !blockedWrites.has(write));
}

/** Returns the server's copy of the record if `write` was refused as a version conflict. */
export function getConflictingRecord({ refusal, record }: QueuedWrite): AnyRecord | undefined {
    const current = refusal?.statusCode === 409 ? (refusal.current as AnyRecord | null) : null;
    return current?.id === record.id ? current : undefined;
}
