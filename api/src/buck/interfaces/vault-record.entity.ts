import { Column } from 'typeorm';
import { RecordEntity } from '../../record/interfaces/record.entity';

export abstract class VaultRecordEntity extends RecordEntity {
    @Column('uuid')
    userId!: string;
}
