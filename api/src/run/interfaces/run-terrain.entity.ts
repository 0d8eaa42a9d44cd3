import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('run_terrains')
export class RunTerrainEntity {
    @PrimaryColumn('uuid')
    runId!: string;

    /** The output of `encodeAnalysis`, which is compressed. */
    @Column('bytea')
    bytes!: Buffer;
}
