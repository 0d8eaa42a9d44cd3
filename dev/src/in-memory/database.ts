import { randomUUID } from 'node:crypto';
import { generateCode } from '@leeside/api/auth/code';
import { getEditPermission, hasPermission, type Permission } from '@leeside/core/access';
import {
    countRemaining,
    isProActive,
    LIMIT_MESSAGES,
    type CountedLimitName,
} from '@leeside/core/limits';
import type { Membership, Property, Role, RunUsage, Snapshot, User } from '@leeside/core/model';
import { toTimestamp } from '@leeside/core/time';
import { normalizeCode, validateCode } from '@leeside/core/validation';
import { COLLECTION_RULES, type Row, type TableName } from './collection-rules';
import { assertValid, getOrRefuse, RefusalError, type RequestBody } from './refusal';

/** The shared database stand-in. It has no worker, so a run stays `queued`. */
export class InMemoryDatabase {
    private readonly tables: { [Name in TableName]: Map<string, Row<Name>> } = {
        properties: new Map(),
        stands: new Map(),
        hunts: new Map(),
        features: new Map(),
        runs: new Map(),
    };
    private readonly usedIds = new Set<string>();
    private memberships: Membership[] = [];

    constructor(private readonly getTimeMs: () => number) {}

    getSnapshot(user: User): Snapshot {
        return {
            user,
            runUsage: this.getRunUsage(user),
            properties: this.listRows(user, 'properties'),
            memberships: this.memberships.filter(({ propertyId }) =>
                this.findRole(user, propertyId)
            ),
            stands: this.listRows(user, 'stands'),
            hunts: this.listRows(user, 'hunts'),
            features: this.listRows(user, 'features'),
            runs: this.listRows(user, 'runs'),
            claims: [],
            bucks: [],
            buckYears: [],
            photos: [],
        };
    }

    listRows<Name extends TableName>(user: User, name: Name): Row<Name>[] {
        return [...this.tables[name].values()]
            .filter((row) => this.findRole(user, this.getPropertyId(row)))
            .map((row) => this.getRow(user, name, row.id));
    }

    getRow<Name extends TableName>(user: User, name: Name, id: string): Row<Name> {
        const row = getOrRefuse(this.tables[name], id);
        const role = this.authorize(user, row, 'read');
        if (name !== 'properties') return row;
        return role === 'owner' ? { ...row, role } : { ...row, role, inviteCode: undefined };
    }

    createRow<Name extends TableName>(user: User, name: Name, body: RequestBody): Row<Name> {
        const id = typeof body.id === 'string' ? body.id : randomUUID();
        if (!this.usedIds.has(id)) {
            const defaults = COLLECTION_RULES[name].getDefaults(user.id, this.getTimeMs());
            const row = this.buildRow(user, name, { ...defaults, id }, body);
            this.assertWithinLimit(user, name, row);
            this.tables[name].set(id, row);
            this.usedIds.add(id);
            if (name === 'properties') this.addMembership(user, id, 'owner');
        }
        return this.getRow(user, name, id);
    }

    updateRow<Name extends Exclude<TableName, 'runs'>>(
        user: User,
        name: Name,
        id: string,
        body: RequestBody
    ): Row<Name> {
        const row = this.getEditableRow(user, name, id);
        if (body.version !== row.version) {
            const current = this.getRow(user, name, id);
            throw new RefusalError(409, 'This has changed since you last saw it.', { current });
        }
        this.tables[name].set(
            id,
            this.buildRow(user, name, { ...row, version: row.version + 1 }, body)
        );
        return this.getRow(user, name, id);
    }

    /** The rows on a deleted property stay in their tables, where nobody can reach them. */
    deleteRow(user: User, name: TableName, id: string): void {
        const row = this.getEditableRow(user, name, id);
        if (
            'archivedAt' in row &&
            [...this.tables.hunts.values()].some(({ standId }) => standId === id)
        ) {
            Object.assign(row, {
                archivedAt: toTimestamp(this.getTimeMs()),
                version: row.version + 1,
            });
            return;
        }
        this.tables[name].delete(id);
        this.memberships = this.memberships.filter(({ propertyId }) => propertyId !== id);
    }

    joinProperty(user: User, { code }: RequestBody): Property {
        assertValid(validateCode(code));
        const property = [...this.tables.properties.values()].find(
            ({ inviteCode }) => inviteCode === normalizeCode(String(code))
        );
        if (!property) throw new RefusalError(404, 'No property has that code.');
        if (!this.findRole(user, property.id)) this.addMembership(user, property.id, 'member');
        return this.getRow(user, 'properties', property.id);
    }

    resetInviteCode(user: User, propertyId: string): Property {
        this.getEditableRow(user, 'properties', propertyId).inviteCode = generateCode();
        return this.getRow(user, 'properties', propertyId);
    }

    removeMember(user: User, propertyId: string, memberId: string): void {
        const property = getOrRefuse(this.tables.properties, propertyId);
        this.authorize(user, property, getEditPermission(user.id, memberId));
        if (memberId === property.ownerId) throw new RefusalError(403, 'The owner can’t leave.');
        this.memberships = this.memberships.filter(
            (membership) => membership.propertyId !== propertyId || membership.userId !== memberId
        );
        if (memberId !== user.id) property.inviteCode = generateCode();
    }

    deleteUserRows(user: User): void {
        for (const { id, role } of this.listRows(user, 'properties')) {
            if (role === 'owner') this.deleteRow(user, 'properties', id);
            else this.removeMember(user, id, user.id);
        }
        const { hunts, features, runs } = this.tables;
        for (const { id, userId } of hunts.values()) if (userId === user.id) hunts.delete(id);
        for (const row of [...features.values(), ...runs.values()]) {
            if (row.userId === user.id) row.userId = null;
        }
    }

    /** Applies the editable fields of `body` to `base`, then checks access and core's rules. */
    private buildRow<Name extends TableName>(
        user: User,
        name: Name,
        base: object,
        body: RequestBody
    ): Row<Name> {
        const { editableFields, validateRow, deriveFields } = COLLECTION_RULES[name];
        const changes = Object.entries(body).filter(([field]) =>
            editableFields.includes(field as keyof Row<Name>)
        );
        const row = { ...base, ...Object.fromEntries(changes) } as unknown as Row<Name>;
        let property = row as Property;
        if (name !== 'properties') {
            this.authorize(user, row, name === 'stands' ? 'manage' : 'contribute');
            property = getOrRefuse(this.tables.properties, this.getPropertyId(row));
        }
        assertValid(...(validateRow?.(row, property, this.getTimeMs()) ?? []));
        return { ...row, ...deriveFields?.(row) };
    }

    private getEditableRow<Name extends TableName>(user: User, name: Name, id: string): Row<Name> {
        const row = getOrRefuse(this.tables[name], id);
        const { userId: authorId = null, archivedAt } = row as Partial<
            Row<'features'> & Row<'stands'>
        >;
        this.authorize(user, row, getEditPermission(user.id, authorId));
        if (archivedAt) throw new RefusalError(404, 'That no longer exists.');
        return row;
    }

    private assertWithinLimit(user: User, name: TableName, row: Row): void {
        if (name === 'hunts' || name === 'features') return;
        const usedCounts: Record<CountedLimitName, number> = {
            properties: this.listRows(user, 'properties').filter(({ role }) => role === 'owner')
                .length,
            stands: this.listRows(user, 'stands').filter(
                (stand) => stand.propertyId === this.getPropertyId(row) && !stand.archivedAt
            ).length,
            runs: this.getRunUsage(user).runCount,
        };
        if (countRemaining(name, usedCounts[name], isProActive(user, this.getTimeMs())) === 0) {
            throw new RefusalError(402, LIMIT_MESSAGES[name], { limit: name });
        }
    }

    private getRunUsage(user: User): RunUsage {
        const month = toTimestamp(this.getTimeMs()).slice(0, 7);
        const runs = [...this.tables.runs.values()].filter(
            ({ userId, startedAt }) => userId === user.id && startedAt.startsWith(month)
        );
        return { month, runCount: runs.length };
    }

    private authorize(user: User, row: Row, permission: Permission): Role {
        const property = getOrRefuse(this.tables.properties, this.getPropertyId(row));
        const role = this.findRole(user, property.id);
        if (!role || !hasPermission(role, permission))
            throw new RefusalError(403, 'That is not allowed.');
        return role;
    }

    private getPropertyId(row: Row): string {
        if ('standId' in row) return getOrRefuse(this.tables.stands, row.standId).propertyId;
        return 'propertyId' in row ? row.propertyId : row.id;
    }

    private findRole(user: User, propertyId: string): Role | undefined {
        return this.memberships.find(
            (membership) => membership.userId === user.id && membership.propertyId === propertyId
        )?.role;
    }

    private addMembership({ id: userId, displayName }: User, propertyId: string, role: Role): void {
        const joinedAt = toTimestamp(this.getTimeMs());
        this.memberships.push({ propertyId, userId, displayName, role, joinedAt });
    }
}
