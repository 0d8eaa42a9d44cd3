import type { MigrationInterface, QueryRunner } from 'typeorm';
import { createTombstoneTrigger } from './tombstone-trigger';

export class CreateClaims1799600000000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE claims (
                id uuid PRIMARY KEY,
                version integer NOT NULL,
                "createdAt" timestamptz NOT NULL DEFAULT now(),
                "standId" uuid NOT NULL REFERENCES stands ON DELETE CASCADE,
                "propertyId" uuid NOT NULL,
                "userId" uuid NOT NULL,
                start timestamptz NOT NULL,
                "end" timestamptz NOT NULL CHECK ("end" > start),
                FOREIGN KEY ("propertyId", "userId") REFERENCES memberships ON DELETE CASCADE
            );
            CREATE INDEX ON claims ("standId");
            CREATE INDEX ON claims ("propertyId", "userId");
            ${createTombstoneTrigger('claims')}
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE claims');
    }
}
