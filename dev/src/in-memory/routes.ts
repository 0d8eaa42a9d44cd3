import type { User } from '@leeside/core/model';
import type { InMemoryAccounts } from './accounts';
import type { InMemoryDatabase } from './database';
import type { RequestBody } from './refusal';

export interface RouteRequest {
    /** Reading it throws a 401 unless `token` is valid. */
    readonly user: User;
    token: string;
    /** The values of the path's `*` segments. */
    ids: string[];
    query: URLSearchParams;
    body: RequestBody;
}

export type Route = [
    pattern: string,
    successStatus: number,
    handler: (request: RouteRequest) => unknown,
];

function matchesQuery(row: object, query: URLSearchParams): boolean {
    return [...query].every(([field, value]) => (row as RequestBody)[field] === value);
}

function createCollectionRoutes(database: InMemoryDatabase): Route[] {
    return (['properties', 'stands', 'hunts', 'features'] as const).flatMap((name): Route[] => [
        [
            `GET /${name}`,
            200,
            ({ user, query }) =>
                database
                    .listRows(user, name)
                    .filter(
                        (row) =>
                            matchesQuery(row, query) && !('archivedAt' in row && row.archivedAt)
                    ),
        ],
        [`GET /${name}/*`, 200, ({ user, ids }) => database.getRow(user, name, ids[0])],
        [`POST /${name}`, 201, ({ user, body }) => database.createRow(user, name, body)],
        [
            `PUT /${name}/*`,
            200,
            ({ user, ids, body }) => database.updateRow(user, name, ids[0], body),
        ],
        [`DELETE /${name}/*`, 204, ({ user, ids }) => database.deleteRow(user, name, ids[0])],
    ]);
}

export function createRoutes(accounts: InMemoryAccounts, database: InMemoryDatabase): Route[] {
    function deleteAccount({ user }: RouteRequest): void {
        database.deleteUserRows(user);
        accounts.deleteAccount(user.id);
    }

    return [
        ['POST /auth/register', 201, ({ body }) => accounts.register(body)],
        ['POST /auth/login', 200, ({ body }) => accounts.logIn(body)],
        ['POST /auth/logout', 204, ({ token }) => accounts.endSession(token)],
        ['POST /auth/recovery', 204, ({ body }) => accounts.requestRecovery(body)],
        ['POST /auth/recovery/confirm', 200, ({ body }) => accounts.confirmRecovery(body)],
        ['GET /account', 200, ({ user }) => user],
        ['DELETE /account', 204, deleteAccount],
        ['POST /entitlements', 200, ({ user, body }) => accounts.submitReceipt(user.id, body)],
        ['GET /sync', 200, ({ user }) => database.getSnapshot(user)],
        ['POST /properties/join', 200, ({ user, body }) => database.joinProperty(user, body)],
        [
            'POST /properties/*/invite/reset',
            200,
            ({ user, ids }) => database.resetInviteCode(user, ids[0]),
        ],
        [
            'DELETE /properties/*/members/*',
            204,
            ({ user, ids }) => database.removeMember(user, ids[0], ids[1]),
        ],
        [
            'POST /properties/*/runs',
            201,
            ({ user, ids, body }) =>
                database.createRow(user, 'runs', { ...body, propertyId: ids[0] }),
        ],
        ...createCollectionRoutes(database),
    ];
}
