import { Column, CreateDateColumn, Entity, PrimaryColumn } from 'typeorm';

/** A committed write that carried an `Idempotency-Key` header. */
@Entity('idempotency_keys')
export class IdempotencyKeyEntity {
    @PrimaryColumn('uuid')
    userId!: string;

    @PrimaryColumn('text')
    key!: string;

    @Column('text')
    requestDigest!: string;

    /** Null when the write returned no record. */
    @Column('uuid', { nullable: true })
    recordId!: string | null;

    /** Null when the write returned no record, and once that record is deleted. */
    @Column('jsonb', { nullable: true })
    response!: object | null;

    @CreateDateColumn({ type: 'timestamptz' })
    createdAt!: Date;
}
