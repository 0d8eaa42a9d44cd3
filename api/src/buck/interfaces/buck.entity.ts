import type { BuckSource } from '@leeside/core/model';
import { Column, Entity } from 'typeorm';
import { VaultRecordEntity } from './vault-record.entity';

@Entity('bucks')
export class BuckEntity extends VaultRecordEntity {
    @Column('text')
    name!: string;

    @Column('text')
    source!: BuckSource;
}
