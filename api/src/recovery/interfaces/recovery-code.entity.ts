import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A user has at most one code: a new one replaces it. */
@Entity('recovery_codes')
export class RecoveryCodeEntity {
    @PrimaryColumn('uuid')
    userId!: string;

    @Column('text')
    codeHash!: string;

    @Column('integer')
    attemptCount!: number;

    @Column('timestamptz')
    expiresAt!: Date;
}
