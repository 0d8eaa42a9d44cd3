import type { WeatherHour } from '@leeside/core/model';
import { Column, Entity } from 'typeorm';
import { RecordEntity } from '../../record/interfaces/record.entity';

@Entity('hunts')
export class HuntEntity extends RecordEntity {
    @Column('uuid')
    standId!: string;

    @Column('uuid')
    userId!: string;

    @Column('timestamptz')
    start!: Date;

    @Column('timestamptz')
    end!: Date;

    @Column('integer')
    deerSeen!: number;

    @Column('text', { nullable: true })
    notes!: string | null;

    @Column('jsonb', { nullable: true })
    forecast!: WeatherHour | null;

    @Column('integer', { nullable: true })
    predictedScore!: number | null;
}
