import { type MapFile, MapFileError, readMapFile } from '@leeside/core/map-import';
import { useCallback, useEffect, useState } from 'react';
import { useIncrementalResult } from '../../../hooks/useIncrementalResult';
import { Card, Meter, Typography } from '../../Common';

export interface LoadedFile {
    fileName: string;
    bytes: Uint8Array;
}

export interface NamedMapFile extends MapFile {
    fileName: string;
}

function* readWithProgress(
    { fileName, bytes }: LoadedFile,
    onProgress: (percent: number) => void
): Generator<void, NamedMapFile | MapFileError> {
    const task = readMapFile(bytes);
    try {
        let step = task.next();
        while (!step.done) {
            if (step.value !== undefined) onProgress(Math.floor(100 * step.value));
            yield;
            step = task.next();
        }
        return { ...step.value, fileName };
    } catch (error) {
        if (error instanceof MapFileError) return error;
        throw error;
    }
}

interface ReadingProgressProps {
    file: LoadedFile;
    onRead: (mapFile: NamedMapFile) => void;
    onRefuse: (message: string) => void;
}

/** Reads `file` between frames for as long as it is mounted. */
export function ReadingProgress({ file, onRead, onRefuse }: ReadingProgressProps) {
    const [percent, setPercent] = useState(0);
    const outcome = useIncrementalResult(
        useCallback(() => readWithProgress(file, setPercent), [file])
    );

    useEffect(() => {
        if (outcome instanceof MapFileError) onRefuse(outcome.message);
        else if (outcome) onRead(outcome);
    }, [outcome, onRead, onRefuse]);

    return (
        <Card>
            <Typography variant="label" numberOfLines={2}>
                {file.fileName}
            </Typography>
            <Meter label="Reading the file" value={percent} />
            <Typography variant="caption">Reading the file: {percent}%</Typography>
        </Card>
    );
}
