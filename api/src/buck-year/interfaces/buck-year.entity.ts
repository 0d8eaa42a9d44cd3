import type { RackMeasurements } from '@leeside/core/model';
import { Column, Entity } from 'typeorm';
import { VaultRecordEntity } from '../../buck/interfaces/vault-record.entity';

@Entity('buck_years')
export class BuckYearEntity extends VaultRecordEntity {
    @Column('uuid')
    buckId!: string;

    @Column('integer')
    year!: number;

    @Column('double precision', { nullable: true })
    estScore!: number | null;

    @Column('double precision', { nullable: true })
    estLow!: number | null;

    @Column('double precision', { nullable: true })
    estHigh!: number | null;

    @Column('double precision', { nullable: true })
    confidence!: number | null;

    @Column('jsonb', { nullable: true })
    measurements!: RackMeasurements | null;
}
