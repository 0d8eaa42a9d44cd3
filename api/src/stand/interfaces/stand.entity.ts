import type { CompassPoint, StandType } from '@leeside/core/model';
import { Column, Entity } from 'typeorm';
import { RecordEntity } from '../../record/interfaces/record.entity';

@Entity('stands')
export class StandEntity extends RecordEntity {
    @Column('uuid')
    propertyId!: string;

    @Column('text')
    name!: string;

    @Column('double precision')
    lat!: number;

    @Column('double precision')
    lon!: number;

    @Column('text')
    type!: StandType;

    @Column('text', { array: true })
    goodWinds!: CompassPoint[];

    @Column('timestamptz', { nullable: true })
    archivedAt!: Date | null;
}
