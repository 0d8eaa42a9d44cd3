import type { Polygon } from '@leeside/core/model';
import { Column, Entity, UpdateDateColumn } from 'typeorm';
import { RecordEntity } from '../../record/interfaces/record.entity';

@Entity('properties')
export class PropertyEntity extends RecordEntity {
    @Column('uuid')
    ownerId!: string;

    @Column('text')
    name!: string;

    @Column('text')
    state!: string;

    @Column('jsonb')
    boundary!: Polygon;

    @Column('double precision')
    acres!: number;

    @Column('text')
    timeZone!: string;

    @Column('text', { nullable: true })
    rutRegion!: string | null;

    @Column('text', { nullable: true })
    rutPeakDate!: string | null;

    @Column('integer')
    minutesBeforeSunrise!: number;

    @Column('integer')
    minutesAfterSunset!: number;

    @Column('text')
    inviteCode!: string;

    @UpdateDateColumn({ type: 'timestamptz' })
    updatedAt!: Date;
}
