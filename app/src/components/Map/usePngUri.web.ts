import { useMemo } from 'react';

/** Returns a `data:` URI for `png`. Unlike an object URL, it cannot be revoked while loading. */
export function usePngUri(png: Uint8Array): string | null {
    return useMemo(() => {
        const binaryText = Array.from(png, (byte) => String.fromCharCode(byte)).join('');
        return `data:image/png;base64,${btoa(binaryText)}`;
    }, [png]);
}
