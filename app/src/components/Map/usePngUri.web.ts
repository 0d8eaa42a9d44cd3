import { strFromU8 } from 'fflate';
import { useMemo } from 'react';

/** Returns a `data:` URI for `png`. Unlike an object URL, it cannot be revoked while loading. */
export function usePngUri(png: Uint8Array | undefined): string | null {
    return useMemo(() => {
        if (!png) return null;
        const latin1Text = strFromU8(png, true);
        return `data:image/png;base64,${btoa(latin1Text)}`;
    }, [png]);
}
