import { toTimestamp } from '@leeside/core/time';
import { selectRecord } from '../../store/selectors';
import { DisplayableError } from '../errors';
import {
    COLLECTIONS,
    predictUpdate,
    type AnyRecord,
    type CollectionName,
    type CreateFields,
    type FieldValues,
    type ServerRecord,
} from './collections';
import type { ServiceContext } from './context';
import type { Local } from './overlay';
import { appendWrite, dropRefusedWrite, recreateRecord, requeueWrite } from './queue-transitions';
import { listRefusedWrites, type Queue, type QueuedWrite } from './queued-write';
import { cloneJson } from './json';
import { planUpdate } from './plan-update';
import type { Upload, WriteQueue } from './write-queue';

export type NewRecord<Names extends CollectionName = CollectionName> = {
    [Name in Names]: {
        collection: Name;
        fields: CreateFields[Name];
        /** A UUID from `createId`, for a record that a later one in the batch refers to. */
        id?: string;
        /** The contents of the file, for a collection that has an `uploadType`. */
        file?: Uint8Array;
    };
}[Names];

export type Writes = ReturnType<typeof createWrites>;

/** The one write path. Each function resolves once the change is on disk, and rejects otherwise. */
export function createWrites(
    context: ServiceContext,
    writeQueue: WriteQueue,
    onQueued: () => void
) {
    const { userId, store, clock, createId } = context;
    /** The field values that this device has queued since launch, by record id. */
    const ownChanges = new Map<string, FieldValues>();

    async function changeQueue(
        transition: (queue: Queue) => Queue,
        uploads?: Upload[]
    ): Promise<void> {
        await writeQueue.updateQueue(transition, uploads);
        onQueued();
    }

    function buildWrite(
        collection: CollectionName,
        operation: QueuedWrite['operation'],
        { syncState, ...record }: Local<AnyRecord>,
        fields: FieldValues
    ): QueuedWrite {
        const queuedAt = toTimestamp(clock.getTimeMs());
        const id = createId();
        return cloneJson({
            id,
            collection,
            operation,
            record,
            fields,
            queuedAt,
            status: 'pending',
        });
    }

    function buildCreate<Name extends CollectionName>(newRecord: NewRecord<Name>): QueuedWrite {
        const { collection, id = createId() } = newRecord;
        const fields = cloneJson(newRecord.fields);
        const createdAt = toTimestamp(clock.getTimeMs());
        const record = COLLECTIONS[collection].predictRecord(fields, { id, userId, createdAt });
        return buildWrite(collection, 'create', record, { ...fields });
    }

    /** Queues all of `newRecords` in order, or none of them. Returns their ids. */
    async function createRecords<Name extends CollectionName = CollectionName>(
        newRecords: NewRecord<Name>[]
    ): Promise<string[]> {
        const writes = newRecords.map(buildCreate);
        const uploads = newRecords.flatMap(({ file }, index) =>
            file ? [{ recordId: writes[index].record.id, bytes: file }] : []
        );
        await changeQueue((queue) => [...queue, ...writes], uploads);
        return writes.map((write) => write.record.id);
    }

    async function createRecord<Name extends CollectionName>(
        collection: Name,
        fields: CreateFields[Name]
    ): Promise<string> {
        const [id] = await createRecords<Name>([{ collection, fields }]);
        return id;
    }

    /**
     * Queues the fields of `changes` that differ from `baseRecord`, the record that the form opened
     * with. If someone else has changed one of them since, the update is sent as a conflict.
     */
    async function updateRecord<Name extends CollectionName>(
        collection: Name,
        id: string,
        changes: Partial<CreateFields[Name]>,
        baseRecord?: ServerRecord<Name>
    ): Promise<void> {
        let fields: FieldValues = {};
        await changeQueue((queue) => {
            const current = selectRecord(store.getState(), collection, id) ?? baseRecord;
            if (!current) throw new DisplayableError('This was deleted, so it can’t be changed.');
            const base = baseRecord ?? current;
            const update = planUpdate(cloneJson(changes), base, current, ownChanges.get(id));
            fields = update.fields;
            if (Object.keys(fields).length === 0) return queue;
            const record = predictUpdate(collection, current, fields, update.baseVersion + 1);
            return appendWrite(queue, buildWrite(collection, 'update', record, fields));
        });
        ownChanges.set(id, { ...ownChanges.get(id), ...fields });
    }

    /** Deleting a property needs the server: see `deleteProperty`. */
    function deleteRecord(
        collection: Exclude<CollectionName, 'properties' | 'runs'>,
        id: string
    ): Promise<void> {
        return changeQueue((queue) => {
            const record = selectRecord(store.getState(), collection, id);
            return record
                ? appendWrite(queue, buildWrite(collection, 'delete', record, {}))
                : queue;
        });
    }

    /** Sends a refused write again. After a conflict, this keeps the user's copy. */
    function retryWrite(writeId: string): Promise<void> {
        return changeQueue((queue) => requeueWrite(queue, writeId, createId()));
    }

    /** Drops a refused write. After a conflict, this keeps the server's copy. */
    function discardWrite(writeId: string): Promise<void> {
        return changeQueue((queue) => dropRefusedWrite(queue, writeId));
    }

    /**
     * Adds the record of a refused write again, after it or its parent was deleted on the server.
     * `changes` can name another parent. Returns the record's new id.
     */
    async function restoreRecord(writeId: string, changes: FieldValues = {}): Promise<string> {
        const newId = createId();
        const write = store.getState().records.queue.find(({ id }) => id === writeId);
        const bytes = write && (await writeQueue.readUpload(write.record.id));
        const uploads = bytes ? [{ recordId: newId, bytes }] : [];
        await changeQueue((queue) => recreateRecord(queue, writeId, newId, changes), uploads);
        return newId;
    }

    /** Sends every write that a free limit refused again. */
    function retryLimitRefusals(): Promise<void> {
        return changeQueue((queue) =>
            listRefusedWrites(queue)
                .filter((write) => write.refusal?.statusCode === 402)
                .reduce((next, write) => requeueWrite(next, write.id, createId()), queue)
        );
    }

    return {
        createId,
        createRecord,
        createRecords,
        updateRecord,
        deleteRecord,
        retryWrite,
        discardWrite,
        restoreRecord,
        retryLimitRefusals,
    };
}
