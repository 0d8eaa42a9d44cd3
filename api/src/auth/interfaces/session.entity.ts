import { Column, Entity, PrimaryColumn } from 'typeorm';

/** One sign-in on one device. A token is valid only while the session that it names exists. */
@Entity('sessions')
export class SessionEntity {
    @PrimaryColumn('uuid')
    id!: string;

    @Column('uuid')
    userId!: string;

    @Column('timestamptz')
    expiresAt!: Date;
}
