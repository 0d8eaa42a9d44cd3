import { PayloadTooLargeException } from '@nestjs/common';
import type { EntityManager, ObjectLiteral } from 'typeorm';

interface Quota {
    /** Records that share this column's value are counted together. */
    holderColumn: 'userId' | 'propertyId';
    maxCount: number;
    pluralNoun: string;
}

/** Far beyond real use on any plan. They bound the snapshot that a faulty client can inflate. */
const QUOTAS_BY_TABLE: Record<string, Quota | undefined> = {
    hunts: { holderColumn: 'userId', maxCount: 20_000, pluralNoun: 'sits' },
    claims: { holderColumn: 'userId', maxCount: 500, pluralNoun: 'claims' },
    features: { holderColumn: 'propertyId', maxCount: 2000, pluralNoun: 'trails and zones' },
    bucks: { holderColumn: 'userId', maxCount: 5000, pluralNoun: 'bucks' },
    buck_years: { holderColumn: 'userId', maxCount: 20_000, pluralNoun: 'buck years' },
    photos: { holderColumn: 'userId', maxCount: 20_000, pluralNoun: 'photos' },
};

/**
 * Throws if writing `columns`, over `previous` in an update, adds a record to a full quota. The
 * caller holds the lock of the user and of the property.
 */
export async function assertWithinQuota(
    manager: EntityManager,
    tableName: string,
    columns: ObjectLiteral,
    previous: ObjectLiteral = {}
): Promise<void> {
    const quota = QUOTAS_BY_TABLE[tableName];
    if (!quota) return;
    const { holderColumn, maxCount, pluralNoun } = quota;
    const holderId = columns[holderColumn] as string | undefined;
    if (holderId === undefined || holderId === previous[holderColumn]) return;
    if ((await manager.countBy(tableName, { [holderColumn]: holderId })) < maxCount) return;

    const holder = holderColumn === 'userId' ? 'An account' : 'A property';
    throw new PayloadTooLargeException(
        `${holder} can hold ${maxCount.toLocaleString('en-US')} ${pluralNoun}. Delete some first.`
    );
}
