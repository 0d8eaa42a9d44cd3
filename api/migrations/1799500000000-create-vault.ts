import type { MigrationInterface, QueryRunner } from 'typeorm';
import { createTombstoneTrigger } from './tombstone-trigger';

export class CreateVault1799500000000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE bucks (
                id uuid PRIMARY KEY,
                version integer NOT NULL,
                "createdAt" timestamptz NOT NULL DEFAULT now(),
                "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                name text NOT NULL,
                source text NOT NULL
            );
            CREATE INDEX ON bucks ("userId");
            ${createTombstoneTrigger('bucks')}

            -- A year is not unique within a buck: two phones with no signal can each add it.
            CREATE TABLE buck_years (
                id uuid PRIMARY KEY,
                version integer NOT NULL,
                "createdAt" timestamptz NOT NULL DEFAULT now(),
                "userId" uuid NOT NULL,
                "buckId" uuid NOT NULL REFERENCES bucks ON DELETE CASCADE,
                year integer NOT NULL,
                "estScore" double precision,
                "estLow" double precision,
                "estHigh" double precision,
                confidence double precision,
                measurements jsonb
            );
            CREATE INDEX ON buck_years ("userId");
            CREATE INDEX ON buck_years ("buckId");
            ${createTombstoneTrigger('buck_years')}

            CREATE TABLE photos (
                id uuid PRIMARY KEY,
                version integer NOT NULL,
                "createdAt" timestamptz NOT NULL DEFAULT now(),
                "userId" uuid NOT NULL,
                "buckYearId" uuid NOT NULL REFERENCES buck_years ON DELETE CASCADE,
                "filePath" text NOT NULL
            );
            CREATE INDEX ON photos ("userId");
            CREATE INDEX ON photos ("buckYearId");
            ${createTombstoneTrigger('photos')}

            CREATE TABLE photo_file_deletions (
                "filePath" text PRIMARY KEY,
                "dueAt" timestamptz NOT NULL
            );

            -- A trigger function, so that it also sees the photos that a cascade deletes.
            CREATE FUNCTION schedule_file_deletions() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                INSERT INTO photo_file_deletions SELECT "filePath", now() FROM deleted_rows;
                RETURN NULL;
            END $$;
            CREATE TRIGGER schedule_file_deletions AFTER DELETE ON photos
                REFERENCING OLD TABLE AS deleted_rows
                FOR EACH STATEMENT EXECUTE FUNCTION schedule_file_deletions();
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            DROP TABLE photo_file_deletions, photos, buck_years, bucks;
            DROP FUNCTION schedule_file_deletions;
        `);
    }
}
