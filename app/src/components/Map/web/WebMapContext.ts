import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, useContext } from 'react';

export interface WebMap {
    map: MapLibreMap;
    /** The press handlers of pressable layers, by layer id. */
    pressHandlers: Map<string, (properties: Record<string, unknown>) => void>;
    /** React cleans up the map before its children, which must then leave it alone. */
    isRemoved: boolean;
}

export const WebMapContext = createContext<WebMap | null>(null);

export function useWebMap(): WebMap {
    const webMap = useContext(WebMapContext);
    if (!webMap) throw new Error('Map layers and markers must be rendered inside MapCanvas.');
    return webMap;
}
