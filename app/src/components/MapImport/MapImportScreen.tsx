import { useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { FileStep } from './file/FileStep';
import type { NamedMapFile } from './file/ReadingProgress';
import { ImportFlow } from './ImportFlow';

export function MapImportScreen({ route }: Pick<RootScreenProps<'MapImport'>, 'route'>) {
    const [mapFile, setMapFile] = useState<NamedMapFile>();
    if (!mapFile) return <FileStep onRead={setMapFile} />;
    return (
        <ImportFlow
            mapFile={mapFile}
            initialPropertyId={route.params?.propertyId}
            onChangeFile={() => setMapFile(undefined)}
        />
    );
}
