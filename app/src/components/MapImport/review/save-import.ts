import type { ImportPlan, WindSuggester } from '@leeside/core/map-import';
import type { NewRecord, Writes } from '../../../services/sync/writes';
import type { ImportTarget } from '../destination/useDestinationForm';

function yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve));
}

/** Queues the whole import as one batch, and returns the id of its property. */
export async function saveImport(
    { createId, createRecords }: Writes,
    { id: existingId, isOwner, ...propertyFields }: ImportTarget,
    plan: ImportPlan,
    suggestWinds: WindSuggester
): Promise<string> {
    const propertyId = existingId ?? createId();
    const records: NewRecord[] = [];
    if (existingId === undefined) {
        records.push({ collection: 'properties', id: propertyId, fields: propertyFields });
    }
    for (const { id, ...stand } of plan.stands) {
        if (stand.goodWinds.length === 0) {
            // A suggestion can trace 16 scent plumes, so hundreds in a row would freeze the screen.
            await yieldToEventLoop();
            stand.goodWinds = suggestWinds(stand).winds;
        }
        records.push({ collection: 'stands', fields: { ...stand, propertyId } });
    }
    for (const { id, ...feature } of plan.features) {
        records.push({ collection: 'features', fields: { ...feature, propertyId } });
    }
    await createRecords(records);
    return propertyId;
}
