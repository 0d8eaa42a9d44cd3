import type { MigrationInterface, QueryRunner } from 'typeorm';
import { createTombstoneTrigger } from './tombstone-trigger';

export class CreateProperties1799300002000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE properties (
                id uuid PRIMARY KEY,
                version integer NOT NULL,
                "createdAt" timestamptz NOT NULL DEFAULT now(),
                "updatedAt" timestamptz NOT NULL DEFAULT now(),
                "ownerId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                name text NOT NULL,
                state text NOT NULL,
                boundary jsonb NOT NULL,
                acres double precision NOT NULL,
                "timeZone" text NOT NULL,
                "rutRegion" text,
                "rutPeakDate" text,
                "minutesBeforeSunrise" integer NOT NULL,
                "minutesAfterSunset" integer NOT NULL,
                "inviteCode" text NOT NULL UNIQUE
            );
            CREATE INDEX ON properties ("ownerId");
            ${createTombstoneTrigger('properties')}

            CREATE TABLE memberships (
                "propertyId" uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
                "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                role text NOT NULL CHECK (role IN ('owner', 'member')),
                "joinedAt" timestamptz NOT NULL DEFAULT now(),
                PRIMARY KEY ("propertyId", "userId")
            );
            CREATE INDEX ON memberships ("userId");

            CREATE TABLE stands (
                id uuid PRIMARY KEY,
                version integer NOT NULL,
                "createdAt" timestamptz NOT NULL DEFAULT now(),
                "propertyId" uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
                name text NOT NULL,
                lat double precision NOT NULL,
                lon double precision NOT NULL,
                type text NOT NULL,
                "goodWinds" text[] NOT NULL,
                "archivedAt" timestamptz
            );
            CREATE INDEX ON stands ("propertyId");
            ${createTombstoneTrigger('stands')}

            CREATE TABLE hunts (
                id uuid PRIMARY KEY,
                version integer NOT NULL,
                "createdAt" timestamptz NOT NULL DEFAULT now(),
                "standId" uuid NOT NULL REFERENCES stands ON DELETE CASCADE,
                "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                start timestamptz NOT NULL,
                "end" timestamptz NOT NULL CHECK ("end" > start),
                "deerSeen" integer NOT NULL,
                notes text,
                forecast jsonb,
                "predictedScore" integer
            );
            CREATE INDEX ON hunts ("standId");
            CREATE INDEX ON hunts ("userId");
            ${createTombstoneTrigger('hunts')}

            CREATE TABLE features (
                id uuid PRIMARY KEY,
                version integer NOT NULL,
                "createdAt" timestamptz NOT NULL DEFAULT now(),
                "propertyId" uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
                "userId" uuid REFERENCES users ON DELETE SET NULL,
                kind text NOT NULL,
                name text NOT NULL,
                geometry jsonb NOT NULL
            );
            CREATE INDEX ON features ("propertyId");
            CREATE INDEX ON features ("userId");
            ${createTombstoneTrigger('features')}
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE features, hunts, stands, memberships, properties');
    }
}
