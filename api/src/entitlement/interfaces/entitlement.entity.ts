import type { Entitlement } from '@leeside/core/model';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('entitlements')
export class EntitlementEntity {
    @PrimaryColumn('text')
    originalTransactionId!: string;

    @Column('uuid')
    userId!: string;

    @Column('text')
    productId!: string;

    @Column('timestamptz')
    expiresAt!: Date;

    /** As the store last reported it. An `active` entitlement still ends at `expiresAt`. */
    @Column('text')
    status!: Entitlement['status'];
}
