import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { UpstreamFailure } from '../../upstream/upstream-error';

@Entity('weather_cache')
export class WeatherCacheEntity {
    @PrimaryColumn('text')
    key!: string;

    /** Null, like `fetchedAt`, until a fetch has succeeded. */
    @Column('jsonb', { nullable: true })
    value!: object | null;

    @Column('timestamptz', { nullable: true })
    fetchedAt!: Date | null;

    /** When the latest fetch began. */
    @Column('timestamptz')
    attemptedAt!: Date;

    /** Set while a process is fetching. Another takes over once it has passed. */
    @Column('timestamptz', { nullable: true })
    leaseExpiresAt!: Date | null;

    /** Set if the latest fetch failed. */
    @Column('text', { nullable: true })
    failure!: UpstreamFailure | null;
}
