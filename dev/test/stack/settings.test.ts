import { readDevSettings } from '../../src/stack/settings';

test('defaults to loopback, with the API on 3000 and the app on 8081', () => {
    expect(readDevSettings('sample', {})).toMatchObject({
        host: '127.0.0.1',
        ports: { PORT: 3000, APP_PORT: 8081 },
    });
});

test('connects to a local database as PGUSER by default', () => {
    const { databaseUrl } = readDevSettings('sample', { PGUSER: 'sam' });
    expect(databaseUrl).toBe('postgres://sam@127.0.0.1:5432/leeside');
});

test('gives live mode its own database on the configured server', () => {
    const environment = { DATABASE_URL: 'postgres://sam@127.0.0.1:6000/farm?sslmode=disable' };
    expect(readDevSettings('live', environment).databaseUrl).toBe(
        'postgres://sam@127.0.0.1:6000/farm_live?sslmode=disable'
    );
});

test('gives live mode its own API and app addresses', () => {
    expect(readDevSettings('live', {}).ports).toMatchObject({ PORT: 3002, APP_PORT: 8082 });
});
