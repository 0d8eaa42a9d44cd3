import { InMemoryAccounts } from './accounts';
import { InMemoryDatabase } from './database';
import { RefusalError, type RequestBody } from './refusal';
import { createRoutes, type Route } from './routes';

interface ApiRequest {
    method: string;
    path: string;
    body?: unknown;
    headers?: Partial<Record<string, string>>;
}

interface ApiResponse {
    status: number;
    body: unknown;
}

/** Copies `value` as the wire would, so that client and server never share an object. */
function cloneJson<T>(value: T): T {
    return JSON.parse(JSON.stringify(value)) as T;
}

/** Serves the API's account and record routes from memory. `handleRequest` is an app transport. */
export class InMemoryApi {
    readonly accounts: InMemoryAccounts;
    readonly database: InMemoryDatabase;
    private readonly routes: Route[];
    private readonly responsesByKey = new Map<string, ApiResponse>();

    constructor(getTimeMs: () => number = Date.now) {
        this.accounts = new InMemoryAccounts(getTimeMs);
        this.database = new InMemoryDatabase(getTimeMs);
        this.routes = createRoutes(this.accounts, this.database);
    }

    readonly handleRequest = (request: ApiRequest): Promise<ApiResponse> =>
        Promise.resolve()
            .then(() => this.respondOnce(request))
            .catch((error: unknown) => {
                if (!(error instanceof RefusalError)) throw error;
                return { status: error.body.statusCode, body: error.body };
            })
            .then(cloneJson);

    /** Replays the first response to a repeated Idempotency-Key. */
    private respondOnce(request: ApiRequest): ApiResponse {
        const token = request.headers?.Authorization?.replace('Bearer ', '') ?? '';
        const idempotencyKey = request.headers?.['Idempotency-Key'];
        if (!idempotencyKey) return this.routeRequest(request, token);
        const key = `${this.accounts.authenticate(token).id} ${idempotencyKey}`;
        const response = this.responsesByKey.get(key) ?? this.routeRequest(request, token);
        this.responsesByKey.set(key, cloneJson(response));
        return response;
    }

    private routeRequest({ method, path, body = {} }: ApiRequest, token: string): ApiResponse {
        const { accounts } = this;
        const [pathname, search] = path.split('?');
        for (const [pattern, status, handler] of this.routes) {
            const expression = new RegExp(`^${pattern.replaceAll('*', '([^/]+)')}$`);
            const match = expression.exec(`${method} ${pathname}`);
            if (!match) continue;
            const responseBody = handler({
                get user() {
                    return accounts.authenticate(token);
                },
                token,
                ids: match.slice(1),
                query: new URLSearchParams(search),
                body: cloneJson(body) as RequestBody,
            });
            return { status, body: responseBody ?? '' };
        }
        throw new RefusalError(404, `The in-memory API does not serve ${method} ${pathname}.`);
    }
}
