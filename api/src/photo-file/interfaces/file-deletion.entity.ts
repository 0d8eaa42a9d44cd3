import { Column, Entity, PrimaryColumn } from 'typeorm';

/** Files that no photo refers to: those of a deleted photo, or of an upload still in progress. */
@Entity('photo_file_deletions')
export class FileDeletionEntity {
    @PrimaryColumn('text')
    filePath!: string;

    @Column('timestamptz')
    dueAt!: Date;
}
