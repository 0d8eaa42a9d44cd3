import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One run counted against a user's monthly limit. */
@Entity('run_charges')
export class RunChargeEntity {
    /** Not a foreign key: deleting a property deletes its runs but must not refund them. */
    @PrimaryColumn('uuid')
    runId!: string;

    @Column('uuid')
    userId!: string;

    /** The UTC calendar month, as `YYYY-MM`. */
    @Column('text')
    month!: string;
}
