import type { FeatureKind, LineString, Polygon } from '@leeside/core/model';
import { Column, Entity } from 'typeorm';
import { RecordEntity } from '../../record/interfaces/record.entity';

@Entity('features')
export class FeatureEntity extends RecordEntity {
    @Column('uuid')
    propertyId!: string;

    @Column('uuid', { nullable: true })
    userId!: string | null;

    @Column('text')
    kind!: FeatureKind;

    @Column('text')
    name!: string;

    @Column('jsonb')
    geometry!: LineString | Polygon;
}
