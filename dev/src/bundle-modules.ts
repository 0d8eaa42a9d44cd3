/** Source maps list each module by its path from the repository root. */
const ROOT_COMPONENT_PATH = '/app/App.tsx';
const PRODUCT_PATH = /^\/(app|core|node_modules)\/(?!test\/)/;
const DEVELOPMENT_PACKAGE_PATH = /\/node_modules\/(expo-dev-|@leeside\/(dev|api)\/)/;

function isReleaseModule(path: string): boolean {
    const isGeneratedByMetro = path === '__prelude__' || path.startsWith('\0');
    return isGeneratedByMetro || (PRODUCT_PATH.test(path) && !DEVELOPMENT_PACKAGE_PATH.test(path));
}

/** Throws unless `modulePaths`, the `sources` of a source map, are the app and its libraries. */
export function assertReleaseModules(modulePaths: string[]): void {
    if (!modulePaths.includes(ROOT_COMPONENT_PATH)) {
        throw new Error(`The source map does not list ${ROOT_COMPONENT_PATH}`);
    }
    const forbiddenPaths = modulePaths.filter((path) => !isReleaseModule(path));
    if (forbiddenPaths.length > 0) {
        throw new Error(`The bundle contains ${forbiddenPaths.join(', ')}`);
    }
}
