import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { writeTemporaryFile } from '../../storage/temporary-files';

/**
 * Returns a URI for `png`, or null while there is none. The image goes through a cache file,
 * because MapLibre on Android cannot read `data:` URIs, and the file has a new name each time,
 * because an image source reloads only when its URL changes.
 */
export function usePngUri(png: Uint8Array | undefined): string | null {
    const [uri, setUri] = useState<string | null>(null);

    useEffect(() => {
        if (!png) {
            setUri(null);
            return undefined;
        }
        try {
            const file = writeTemporaryFile(`map-image-${randomUUID()}.png`, png);
            setUri(file.uri);
            return () => {
                if (file.exists) file.delete();
            };
        } catch (error) {
            // With a full disk, no image is safer than the previous hour's image.
            console.warn('Could not write a map image.', error);
            setUri(null);
            return undefined;
        }
    }, [png]);

    return uri;
}
