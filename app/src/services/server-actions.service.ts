import type { Property } from '@leeside/core/model';
import { toTimestamp } from '@leeside/core/time';
import { ApiError } from './errors';
import type { HttpRequest } from './http.service';
import type { AnyRecord } from './sync/collections';
import type { ServiceContext } from './sync/context';
import { dropPropertyWrites } from './sync/queue-transitions';
import type { Queue, QueuedWrite } from './sync/queued-write';
import type { SyncEngine } from './sync/sync-engine';
import type { WriteQueue } from './sync/write-queue';
import type { Writes } from './sync/writes';

export type ServerActions = ReturnType<typeof createServerActions>;

/** The calls that cannot be queued. Each rejects with UnreachableError without a connection. */
export function createServerActions(
    { userId, store, callApi, clock, createId }: ServiceContext,
    { writeQueue, writes, engine }: { writeQueue: WriteQueue; writes: Writes; engine: SyncEngine }
) {
    /** A 404 means that an earlier attempt, whose response was lost, already did the work. */
    async function sendDelete(path: string): Promise<void> {
        try {
            await callApi({ method: 'DELETE', path });
        } catch (error) {
            if (!(error instanceof ApiError && error.body.statusCode === 404)) throw error;
        }
    }

    /** Queues a finished change as accepted, so that it shows even if the next sync fails. */
    async function showPropertyChange(
        operation: QueuedWrite['operation'],
        record: AnyRecord,
        filterQueue = (queue: Queue) => queue
    ): Promise<void> {
        const write: QueuedWrite = {
            id: createId(),
            collection: 'properties',
            operation,
            record,
            fields: {},
            queuedAt: toTimestamp(clock.getTimeMs()),
            status: 'accepted',
        };
        try {
            await writeQueue.updateQueue((queue) => [...filterQueue(queue), write]);
            void engine.syncNow();
        } catch {
            // The server has the change, so a full disk is not a failure of the call.
            await engine.syncNow();
        }
    }

    async function requestProperty(operation: 'create' | 'update', request: HttpRequest) {
        const { body: property } = await callApi<Property>(request);
        await showPropertyChange(operation, property);
        return property;
    }

    return {
        joinProperty: (code: string): Promise<Property> =>
            requestProperty('create', { method: 'POST', path: '/properties/join', body: { code } }),

        resetInviteCode: (propertyId: string): Promise<Property> =>
            requestProperty('update', {
                method: 'POST',
                path: `/properties/${propertyId}/invite/reset`,
            }),

        /** Sends the queue first, while the user's hunt logs are still allowed. */
        leaveProperty: async (propertyId: string): Promise<void> => {
            await engine.syncNow();
            await sendDelete(`/properties/${propertyId}/members/${userId}`);
            await showPropertyChange('delete', { id: propertyId });
        },

        removeMember: async (propertyId: string, memberId: string): Promise<void> => {
            await sendDelete(`/properties/${propertyId}/members/${memberId}`);
            await engine.syncNow();
        },

        /** Sends the queue first, so that a queued create cannot arrive after the delete. */
        deleteProperty: async (propertyId: string): Promise<void> => {
            await engine.syncNow();
            const stands = store.getState().records.view?.stands ?? [];
            await sendDelete(`/properties/${propertyId}`);
            await showPropertyChange('delete', { id: propertyId }, (queue) =>
                dropPropertyWrites(queue, propertyId, stands)
            );
        },

        /** Also retries the writes that a free limit refused, and waits for the user's new plan. */
        submitReceipt: async (receipt: string): Promise<void> => {
            await callApi({ method: 'POST', path: '/entitlements', body: { receipt } });
            // On a full disk they stay refused, and the purchase has still succeeded.
            await writes.retryLimitRefusals().catch(() => undefined);
            await engine.syncNow();
        },
    };
}
