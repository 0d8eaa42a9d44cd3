import { Column, Entity } from 'typeorm';
import { RecordEntity } from '../../record/interfaces/record.entity';

@Entity('claims')
export class ClaimEntity extends RecordEntity {
    @Column('uuid')
    standId!: string;

    /** With `userId` it references a membership, whose deletion cascades to the claim. */
    @Column('uuid')
    propertyId!: string;

    @Column('uuid')
    userId!: string;

    @Column('timestamptz')
    start!: Date;

    @Column('timestamptz')
    end!: Date;
}
