import type { Role } from '@leeside/core/model';
import { Column, CreateDateColumn, Entity, PrimaryColumn } from 'typeorm';

@Entity('memberships')
export class MembershipEntity {
    @PrimaryColumn('uuid')
    propertyId!: string;

    @PrimaryColumn('uuid')
    userId!: string;

    @Column('text')
    role!: Role;

    @CreateDateColumn({ type: 'timestamptz' })
    joinedAt!: Date;
}
