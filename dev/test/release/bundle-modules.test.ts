import { assertReleaseModules } from '../../src/bundle-modules';

const RELEASE_PATHS = [
    '__prelude__',
    '\0polyfill:environment-variables',
    '/app/App.tsx',
    '/core/src/geo/index.ts',
    '/node_modules/axios/dist/esm/axios.js',
];

test('accepts the app and its libraries', () => {
    expect(() => assertReleaseModules(RELEASE_PATHS)).not.toThrow();
});

test.each([
    '/dev/app/stand-in-billing.ts',
    '../dev/app/stand-in-billing.ts',
    '/node_modules/@leeside/dev/app/stand-in-billing.ts',
    '/node_modules/expo-dev-client/build/DevClient.js',
    '/api/src/main.ts',
    '/app/test/support/billing.ts',
])('rejects a bundle with %s', (path) => {
    expect(() => assertReleaseModules([...RELEASE_PATHS, path])).toThrow(path);
});

test('rejects a source map that does not list the app', () => {
    expect(() => assertReleaseModules([])).toThrow('/app/App.tsx');
});
