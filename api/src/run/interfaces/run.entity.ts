import type { Forecast, RunStage, RunStatus } from '@leeside/core/model';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('runs')
export class RunEntity {
    /** Also the id of the run's pg-boss job. */
    @PrimaryColumn('uuid')
    id!: string;

    @Column('uuid')
    propertyId!: string;

    @Column('uuid', { nullable: true })
    userId!: string | null;

    @Column('text')
    status!: RunStatus;

    @Column('text', { nullable: true })
    stage!: RunStage | null;

    /** How many times a worker has claimed the run. Only the latest attempt may write to it. */
    @Column('integer')
    attempt!: number;

    @Column('timestamptz')
    startedAt!: Date;

    /** When a queued run entered the queue, or a running run's latest heartbeat. */
    @Column('timestamptz')
    lastActiveAt!: Date;

    @Column('timestamptz', { nullable: true })
    finishedAt!: Date | null;

    @Column('text', { nullable: true })
    failureReason!: string | null;

    @Column('text', { array: true })
    notices!: string[];

    @Column('text', { array: true })
    sources!: string[];

    @Column('text', { nullable: true })
    inputsDigest!: string | null;

    @Column('jsonb', { nullable: true })
    weatherSnapshot!: Forecast | null;
}
