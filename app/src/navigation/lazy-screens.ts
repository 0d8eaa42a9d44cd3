// These screens bring in the XML and CSV libraries, which would otherwise be evaluated at launch.
/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` is synchronous. */
import type * as MapExport from '../components/MapExport/MapExportScreen';
import type * as MapImport from '../components/MapImport/MapImportScreen';

export function loadMapImportScreen() {
    return (require('../components/MapImport/MapImportScreen') as typeof MapImport).MapImportScreen;
}

export function loadMapExportScreen() {
    return (require('../components/MapExport/MapExportScreen') as typeof MapExport).MapExportScreen;
}
