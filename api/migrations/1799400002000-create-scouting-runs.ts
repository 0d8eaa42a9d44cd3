import type { MigrationInterface, QueryRunner } from 'typeorm';
import { createTombstoneTrigger } from './tombstone-trigger';

export class CreateScoutingRuns1799400002000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE runs (
                "id" uuid PRIMARY KEY,
                "propertyId" uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
                "userId" uuid REFERENCES users ON DELETE SET NULL,
                "status" text NOT NULL DEFAULT 'queued'
                    CHECK ("status" IN ('queued', 'running', 'done', 'failed')),
                "stage" text,
                "attempt" integer NOT NULL DEFAULT 0,
                "startedAt" timestamptz NOT NULL DEFAULT clock_timestamp(),
                "lastActiveAt" timestamptz NOT NULL DEFAULT now(),
                "finishedAt" timestamptz,
                "failureReason" text,
                "notices" text[] NOT NULL DEFAULT '{}',
                "sources" text[] NOT NULL DEFAULT '{}',
                "inputsDigest" text,
                "weatherSnapshot" jsonb
            );
            CREATE INDEX ON runs ("propertyId", "startedAt" DESC);
            CREATE INDEX ON runs ("userId");
            CREATE INDEX ON runs ("status") WHERE "status" IN ('queued', 'running');
            ${createTombstoneTrigger('runs')}

            CREATE TABLE run_terrains (
                "runId" uuid PRIMARY KEY REFERENCES runs ON DELETE CASCADE,
                "bytes" bytea NOT NULL
            );
            -- The bytes are already compressed.
            ALTER TABLE run_terrains ALTER "bytes" SET STORAGE EXTERNAL;

            CREATE TABLE run_charges (
                "runId" uuid PRIMARY KEY,
                "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                "month" text NOT NULL
            );
            CREATE INDEX ON run_charges ("userId", "month");
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE run_charges, run_terrains, runs');
    }
}
