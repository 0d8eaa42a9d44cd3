import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateWriteHistory1799300001000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE idempotency_keys (
                "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                key text NOT NULL,
                "requestDigest" text NOT NULL,
                "recordId" uuid,
                response jsonb,
                "createdAt" timestamptz NOT NULL DEFAULT now(),
                PRIMARY KEY ("userId", key)
            );
            CREATE INDEX ON idempotency_keys ("recordId");
            CREATE INDEX ON idempotency_keys ("createdAt");

            CREATE TABLE tombstones (
                "tableName" text NOT NULL,
                id uuid NOT NULL,
                PRIMARY KEY ("tableName", id)
            );

            -- A trigger function, so that it also sees the rows that a cascade deletes. It erases
            -- their stored responses too, which would otherwise keep a copy of deleted data.
            CREATE FUNCTION write_tombstones() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                INSERT INTO tombstones SELECT TG_TABLE_NAME, id FROM deleted_rows
                    ON CONFLICT DO NOTHING;
                UPDATE idempotency_keys SET response = NULL
                    WHERE "recordId" IN (SELECT id FROM deleted_rows);
                RETURN NULL;
            END $$;
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            DROP FUNCTION write_tombstones;
            DROP TABLE tombstones, idempotency_keys;
        `);
    }
}
