import type { Snapshot } from '@leeside/core/model';
import { toTimestamp } from '@leeside/core/time';
import type { EntityManager } from 'typeorm';

const IS_READABLE_PROPERTY = `= ANY(ARRAY(SELECT id FROM readable_properties))`;

/** Any write to a row gives it a new `xmin`, even one that a cascade makes. */
function selectRevisions(tableName: string, condition: string, keyExpression = 'id'): string {
    return `SELECT concat(${keyExpression}, xmin) FROM ${tableName} WHERE ${condition}`;
}

/** For each part of the snapshot, the rows that it is built from. `$1` is the user's id. */
const REVISION_QUERIES: Record<keyof Snapshot, string[]> = {
    user: [
        selectRevisions('users', 'id = $1'),
        selectRevisions('entitlements', '"userId" = $1 AND "expiresAt" > $2', '"expiresAt"'),
    ],
    runUsage: [selectRevisions('run_charges', '"userId" = $1', '"runId"')],
    properties: [selectRevisions('properties', `id ${IS_READABLE_PROPERTY}`)],
    memberships: [
        selectRevisions(
            'memberships',
            `"propertyId" ${IS_READABLE_PROPERTY}`,
            '"propertyId", "userId", (SELECT "displayName" FROM users WHERE id = "userId")'
        ),
    ],
    stands: [selectRevisions('stands', `"propertyId" ${IS_READABLE_PROPERTY}`)],
    hunts: [
        selectRevisions(
            'hunts',
            `"standId" = ANY(ARRAY(SELECT id FROM stands WHERE "propertyId" ${IS_READABLE_PROPERTY}))`
        ),
    ],
    features: [selectRevisions('features', `"propertyId" ${IS_READABLE_PROPERTY}`)],
    claims: [selectRevisions('claims', `"propertyId" ${IS_READABLE_PROPERTY}`)],
    runs: [selectRevisions('runs', `"propertyId" ${IS_READABLE_PROPERTY}`)],
    bucks: [selectRevisions('bucks', '"userId" = $1')],
    buckYears: [selectRevisions('buck_years', '"userId" = $1')],
    photos: [selectRevisions('photos', '"userId" = $1')],
};

/** A sum of 64-bit hashes does not depend on the order of the rows, so nothing is sorted. */
const DIGEST_QUERY = `
    WITH readable_properties AS (SELECT "propertyId" AS id FROM memberships WHERE "userId" = $1)
    SELECT sum(hashtextextended(revision, 0)) AS "hashSum"
    FROM (${Object.values(REVISION_QUERIES).flat().join(' UNION ALL ')}) AS revisions (revision)`;

/**
 * Returns a value that changes whenever the user's snapshot does, in one query that transfers no
 * records. It includes the UTC date, which covers the month of `runUsage` and makes every phone
 * fetch the fields of a new release within a day.
 */
export async function computeSnapshotDigest(
    manager: EntityManager,
    userId: string
): Promise<string> {
    const now = toTimestamp(Date.now());
    const [{ hashSum }] = await manager.query<{ hashSum: string }[]>(DIGEST_QUERY, [userId, now]);
    return `${now.slice(0, 'YYYY-MM-DD'.length)}/${hashSum}`;
}
