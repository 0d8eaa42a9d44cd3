import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateWeatherCache1799400001000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE weather_cache (
                "key" text PRIMARY KEY,
                "value" jsonb,
                "fetchedAt" timestamptz,
                "attemptedAt" timestamptz NOT NULL,
                "leaseExpiresAt" timestamptz,
                "failure" text
            );
            CREATE INDEX ON weather_cache ("attemptedAt");
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE weather_cache');
    }
}
