import type { UnitSystem } from '@leeside/core/model';
import {
    COLLECTIONS,
    getParentId,
    predictUpdate,
    type AnyRecord,
    type CollectionName,
    type ServerRecord,
} from '../../services/sync/collections';
import type { LocalSnapshot } from '../../services/sync/overlay';
import { getConflictingRecord, type QueuedWrite } from '../../services/sync/queued-write';
import type { ChangeHeadingProps } from './ChangeHeading';
import { describeRecord, type RecordDetail } from './describe-record';

const OPERATION_LABELS = { create: 'New', update: 'Edited', delete: 'Removed' } as const;

export interface WriteDescription {
    heading: ChangeHeadingProps;
    /** The record as the user wants it. */
    details: RecordDetail[];
    /** The server's copy, after a conflict. */
    serverDetails?: RecordDetail[];
    /** True if the record that contains it, such as a sit's stand, is gone. */
    isOrphan: boolean;
}

function findParent(view: LocalSnapshot, collection: CollectionName, child: AnyRecord) {
    const { parent } = COLLECTIONS[collection];
    const parentId = getParentId(collection, child);
    const record = parent && view[parent.collection].find(({ id }) => id === parentId);
    return record && { collection: parent.collection, record };
}

/** A record whose parent is gone takes the zone of the first property, or of the device. */
function findTimeZone(
    view: LocalSnapshot,
    collection: CollectionName,
    record: ServerRecord
): string {
    if ('timeZone' in record) return record.timeZone;
    const parent = findParent(view, collection, record);
    return parent
        ? findTimeZone(view, parent.collection, parent.record)
        : (view.properties.at(0)?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone);
}

export function describeWrite(
    write: QueuedWrite,
    view: LocalSnapshot,
    units: UnitSystem
): WriteDescription {
    const { collection, operation, fields } = write;
    const context = {
        units,
        timeZone: findTimeZone(view, collection, write.record as ServerRecord),
    };
    const describeCopy = (record: AnyRecord) =>
        describeRecord(collection, record as ServerRecord, context);

    const serverRecord = getConflictingRecord(write);
    // Keeping the user's copy sends only the changed fields, so the others keep the server's values.
    const { icon, noun, name, details } = describeCopy(
        serverRecord
            ? predictUpdate(collection, serverRecord, fields, serverRecord.version)
            : write.record
    );
    const parent = findParent(view, collection, write.record);
    const parentName = parent && describeRecord(parent.collection, parent.record, context).name;
    const summary = `${OPERATION_LABELS[operation]} ${noun}`;
    return {
        heading: {
            icon,
            title: name,
            caption: parentName ? `${summary} · ${parentName}` : summary,
        },
        details,
        serverDetails: serverRecord && describeCopy(serverRecord).details,
        isOrphan: COLLECTIONS[collection].parent !== undefined && !parent,
    };
}
