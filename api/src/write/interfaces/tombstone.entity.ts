import { Entity, PrimaryColumn } from 'typeorm';

/** The id of a deleted record, written by a database trigger. */
@Entity('tombstones')
export class TombstoneEntity {
    @PrimaryColumn('text')
    tableName!: string;

    @PrimaryColumn('uuid')
    id!: string;
}
