/** Runs a server for the file's tests. The returned object is empty until `beforeAll` has run. */
export function setUpServer<Server extends { stop(): Promise<void> }>(
    startServer: () => Promise<Server>
): Server {
    const server = {} as Server;
    beforeAll(async () => {
        Object.assign(server, await startServer());
    });
    afterAll(() => server.stop());
    return server;
}

/** Returns an object that `createFixture` fills anew before each test. */
export function setUpFixture<Fixture extends object>(
    createFixture: () => Promise<Fixture>
): Fixture {
    const fixture = {} as Fixture;
    beforeEach(async () => {
        Object.assign(fixture, await createFixture());
    });
    return fixture;
}
