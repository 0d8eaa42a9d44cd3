import { Column, CreateDateColumn, Entity, PrimaryColumn } from 'typeorm';

@Entity('users')
export class UserEntity {
    @PrimaryColumn('uuid')
    id!: string;

    @Column('text')
    email!: string;

    @Column('text')
    displayName!: string;

    @Column('text')
    passwordHash!: string;

    @CreateDateColumn({ type: 'timestamptz' })
    createdAt!: Date;
}
