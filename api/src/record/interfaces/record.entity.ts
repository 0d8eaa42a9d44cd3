import { Column, CreateDateColumn, PrimaryColumn } from 'typeorm';

export abstract class RecordEntity {
    @PrimaryColumn('uuid')
    id!: string;

    @Column('integer')
    version!: number;

    @CreateDateColumn({ type: 'timestamptz' })
    createdAt!: Date;
}

/** A total order, so that an unchanged list keeps its ETag. */
export const CREATION_ORDER = { createdAt: 'ASC', id: 'ASC' } as const;
