import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { useEffect, useState } from 'react';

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
        const file = new File(Paths.cache, `map-image-${randomUUID()}.png`);
        try {
            file.write(png);
            setUri(file.uri);
        } catch (error) {
            // With a full disk, no image is safer than the previous hour's image.
            console.warn(`Could not write ${file.uri}.`, error);
            setUri(null);
        }
        return () => {
            if (file.exists) file.delete();
        };
    }, [png]);

    return uri;
}
