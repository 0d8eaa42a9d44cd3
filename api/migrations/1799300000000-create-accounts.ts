import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccounts1799300000000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE users (
                id uuid PRIMARY KEY,
                email text NOT NULL UNIQUE,
                "displayName" text NOT NULL,
                "passwordHash" text NOT NULL,
                "createdAt" timestamptz NOT NULL DEFAULT now()
            );

            CREATE TABLE sessions (
                id uuid PRIMARY KEY,
                "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                "expiresAt" timestamptz NOT NULL
            );
            CREATE INDEX ON sessions ("userId");

            CREATE TABLE recovery_codes (
                "userId" uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
                "codeHash" text NOT NULL,
                "attemptCount" integer NOT NULL,
                "expiresAt" timestamptz NOT NULL
            );

            CREATE TABLE entitlements (
                "originalTransactionId" text PRIMARY KEY,
                "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                "productId" text NOT NULL,
                "expiresAt" timestamptz NOT NULL,
                status text NOT NULL CHECK (status IN ('active', 'expired', 'revoked'))
            );
            CREATE INDEX ON entitlements ("userId");

            -- The columns and their order are those that rate-limiter-flexible expects.
            CREATE TABLE throttles (
                key varchar(255) PRIMARY KEY,
                points integer NOT NULL DEFAULT 0,
                expire bigint
            );
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            'DROP TABLE throttles, entitlements, recovery_codes, sessions, users'
        );
    }
}
