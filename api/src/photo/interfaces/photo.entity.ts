import { Column, Entity } from 'typeorm';
import { VaultRecordEntity } from '../../buck/interfaces/vault-record.entity';

@Entity('photos')
export class PhotoEntity extends VaultRecordEntity {
    @Column('uuid')
    buckYearId!: string;

    /** Chosen by the server, and never sent to a client. */
    @Column('text')
    filePath!: string;
}
