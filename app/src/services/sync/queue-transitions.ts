import type { ErrorBody, Stand } from '@leeside/core/model';
import { COLLECTIONS, getParentId, type AnyRecord, type FieldValues } from './collections';
import {
    getConflictingRecord,
    listDependents,
    listRefusedWrites,
    type Queue,
    type QueuedWrite,
} from './queued-write';

function removeWrites(queue: Queue, writes: Queue): Queue {
    return queue.filter((write) => !writes.includes(write));
}

/** Drops each refused write whose record the user has since deleted. */
function dropObsoleteRefusals(queue: Queue): Queue {
    return listRefusedWrites(queue).reduce((remaining, refusedWrite) => {
        const dependents = listDependents(queue, refusedWrite);
        const isObsolete =
            dependents.at(-1)?.operation === 'delete' &&
            dependents.every((write) => write.record.id === refusedWrite.record.id);
        if (!isObsolete) return remaining;
        const isOnServer = refusedWrite.operation !== 'create';
        const obsoleteDependents = isOnServer ? dependents.slice(0, -1) : dependents;
        return removeWrites(remaining, [refusedWrite, ...obsoleteDependents]);
    }, queue);
}

/** An update to a refused record is a correction, so it retries the refusal, except a conflict. */
export function appendWrite(queue: Queue, write: QueuedWrite): Queue {
    const refusedWrite = listRefusedWrites(queue).find(
        ({ record }) => record.id === write.record.id
    );
    if (!refusedWrite) return [...queue, write];
    if (refusedWrite.operation === 'delete') return [...removeWrites(queue, [refusedWrite]), write];
    return write.operation === 'update' && !getConflictingRecord(refusedWrite)
        ? requeueWrite([...queue, write], refusedWrite.id, `${write.id}-retry`)
        : dropObsoleteRefusals([...queue, write]);
}

/** `serverRecord` is the response body, which a delete does not have. */
export function markAccepted(queue: Queue, writeId: string, serverRecord?: AnyRecord): Queue {
    return queue.map((write) =>
        write.id === writeId
            ? { ...write, status: 'accepted', record: serverRecord ?? write.record }
            : write
    );
}

export function markRefused(queue: Queue, writeId: string, refusal: ErrorBody): Queue {
    return dropObsoleteRefusals(
        queue.map((write) =>
            write.id === writeId ? { ...write, status: 'refused', refusal } : write
        )
    );
}

export interface MergedRefusal {
    /** The refused write, combined with the later updates of its record. */
    mergedWrite: QueuedWrite;
    /** The queue entries that `mergedWrite` combines. */
    sourceWrites: Queue;
    otherDependents: Queue;
}

export function mergeRefusal(queue: Queue, refusedWrite: QueuedWrite): MergedRefusal {
    const dependents = listDependents(queue, refusedWrite);
    const updates = dependents.filter(
        (write) => write.operation === 'update' && write.record.id === refusedWrite.record.id
    );
    const mergedWrite = updates.reduce(
        (merged, update) => ({
            ...merged,
            fields: { ...merged.fields, ...update.fields },
            record: { ...update.record, version: merged.record.version },
        }),
        refusedWrite
    );
    return {
        mergedWrite,
        sourceWrites: [refusedWrite, ...updates],
        otherDependents: removeWrites(dependents, updates),
    };
}

/**
 * Makes a refused write pending under `newWriteId`, and moves it and its dependents to the end,
 * behind whatever was queued to resolve the refusal. A conflict is rebased on the server's version.
 */
export function requeueWrite(queue: Queue, writeId: string, newWriteId: string): Queue {
    const refusedWrite = listRefusedWrites(queue).find((write) => write.id === writeId);
    if (!refusedWrite) return queue;
    const { mergedWrite, sourceWrites, otherDependents } = mergeRefusal(queue, refusedWrite);
    const { refusal, record, ...request } = mergedWrite;
    const serverVersion = getConflictingRecord(refusedWrite)?.version;
    const retry: QueuedWrite = {
        ...request,
        id: newWriteId,
        status: 'pending',
        record: serverVersion === undefined ? record : { ...record, version: serverVersion + 1 },
    };
    const otherWrites = removeWrites(queue, [...sourceWrites, ...otherDependents]);
    // A 403 can answer the replay of a create that did reach the server. Repeating that create
    // changes nothing, so its updates are also sent separately.
    const mayBeOnServer = request.operation === 'create' && refusal?.statusCode === 403;
    const updates = mayBeOnServer ? sourceWrites.slice(1) : [];
    return [...otherWrites, retry, ...updates, ...otherDependents];
}

function replaceRecordId(write: QueuedWrite, oldId: string, newId: string): QueuedWrite {
    const { collection, record, fields } = write;
    if (record.id === oldId) return { ...write, record: { ...record, id: newId } };
    const { parent } = COLLECTIONS[collection];
    if (!parent || getParentId(collection, record) !== oldId) return write;
    const reference = { [parent.field]: newId };
    return { ...write, record: { ...record, ...reference }, fields: { ...fields, ...reference } };
}

/**
 * Turns a refused write whose record was deleted on the server into a create of the whole record.
 * A deleted id stays deleted, so the record, and the write, take `newId`.
 */
export function recreateRecord(
    queue: Queue,
    writeId: string,
    newId: string,
    changes: FieldValues
): Queue {
    const nextQueue = requeueWrite(queue, writeId, newId);
    const retryIndex = nextQueue.findIndex((write) => write.id === newId);
    if (retryIndex === -1) return queue;
    const [retry, ...dependents] = nextQueue.slice(retryIndex);
    const { id: oldId, version, ...fields } = { ...retry.record, ...changes };
    return [
        ...nextQueue.slice(0, retryIndex),
        { ...retry, operation: 'create', fields, record: { ...fields, id: newId, version: 1 } },
        ...dependents.map((write) => replaceRecordId(write, oldId, newId)),
    ];
}

/** Drops a refused write. Its children go too only if their parent never reached the server. */
export function dropRefusedWrite(queue: Queue, writeId: string): Queue {
    const refusedWrite = listRefusedWrites(queue).find((write) => write.id === writeId);
    if (!refusedWrite) return queue;
    const { sourceWrites, otherDependents } = mergeRefusal(queue, refusedWrite);
    const orphans = refusedWrite.operation === 'create' ? otherDependents : [];
    return removeWrites(queue, [...sourceWrites, ...orphans]);
}

/** Drops every write to a deleted property, or to a record on it. */
export function dropPropertyWrites(queue: Queue, propertyId: string, stands: Stand[]): Queue {
    const propertyStands = stands.filter((stand) => stand.propertyId === propertyId);
    const deletedIds = new Set([propertyId, ...propertyStands.map((stand) => stand.id)]);
    // A feature can move between properties, so each record's last write says where it belongs.
    const parentIds = new Map(
        queue.map(({ collection, record }) => [record.id, getParentId(collection, record)])
    );
    return queue.filter(({ record }) => !deletedIds.has(parentIds.get(record.id) ?? record.id));
}
