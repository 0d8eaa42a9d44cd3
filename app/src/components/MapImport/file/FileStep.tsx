import { MAX_FILE_BYTES, REFUSALS } from '@leeside/core/map-import';
import { useCallback, useState } from 'react';
import { pickDocument } from '../../../services/document.service';
import { DisplayableError, getErrorMessage } from '../../../services/errors';
import { useStyles } from '../../../theme';
import { Backdrop } from '../../Artwork';
import { Button, Card, ErrorNotice, FrostedLayout, MenuRow, Typography } from '../../Common';
import { createStyles } from '../style';
import { type LoadedFile, type NamedMapFile, ReadingProgress } from './ReadingProgress';

async function loadPickedFile(): Promise<LoadedFile | undefined> {
    const document = await pickDocument();
    if (!document) return undefined;
    if ((document.byteCount ?? 0) > MAX_FILE_BYTES) throw new DisplayableError(REFUSALS.tooLarge);
    return { fileName: document.fileName, bytes: await document.readBytes() };
}

export function FileStep({ onRead }: { onRead: (mapFile: NamedMapFile) => void }) {
    const styles = useStyles(createStyles);
    const [file, setFile] = useState<LoadedFile>();
    const [isPicking, setIsPicking] = useState(false);
    const [errorMessage, setErrorMessage] = useState<string>();

    const refuseFile = useCallback((message: string) => {
        setFile(undefined);
        setErrorMessage(message);
    }, []);

    function chooseFile() {
        setErrorMessage(undefined);
        setIsPicking(true);
        loadPickedFile()
            .then(setFile)
            .catch((error: unknown) => refuseFile(getErrorMessage(error)))
            .finally(() => setIsPicking(false));
    }

    return (
        <FrostedLayout backdrop={<Backdrop />} showBack>
            <Typography variant="modalTitle">Import a map</Typography>
            {file ? (
                <>
                    <ReadingProgress file={file} onRead={onRead} onRefuse={refuseFile} />
                    <Button variant="secondary" title="Cancel" onPress={() => setFile(undefined)} />
                </>
            ) : (
                <>
                    <Typography>
                        Bring your boundary, stands and trails from onX, Gaia GPS, Garmin, CalTopo
                        or Google Earth. Importing is free.
                    </Typography>
                    <Card style={styles.menu}>
                        <MenuRow
                            icon="numeric-1-circle"
                            title="Export from that app"
                            subtitle="As GPX, KML, KMZ or GeoJSON"
                        />
                        <MenuRow
                            icon="numeric-2-circle"
                            title="Choose the file here"
                            subtitle="Up to 20 MB. No signal needed."
                        />
                        <MenuRow
                            icon="numeric-3-circle"
                            title="Check it on the map"
                            subtitle="You choose what is saved"
                        />
                    </Card>
                    <ErrorNotice message={errorMessage} />
                    <Button
                        title="Choose a file"
                        icon="file-import-outline"
                        loading={isPicking}
                        onPress={chooseFile}
                    />
                </>
            )}
        </FrostedLayout>
    );
}
