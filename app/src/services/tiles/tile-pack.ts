import type { BaseMapName } from './map-style';
import type { TilePyramid } from './tile-pyramid';

/** One base map around one property. A pack is replaced when any of these fields changes. */
export interface TileRegion {
    userId: string;
    propertyId: string;
    baseMap: BaseMapName;
    urlTemplate: string;
    pyramid: TilePyramid;
}

export interface TilePack {
    id: string;
    region: TileRegion;
    /** An `inactive` pack is incomplete, and stays so until it is resumed. */
    state: 'inactive' | 'active' | 'complete';
    progressPct: number;
    byteCount: number;
}

/** The request for the API's style that names a region's tiles. */
export interface StyleRequest {
    url: string;
    authorization: string;
}

/** Stores tiles where the map finds them. Packs share the tiles that they have in common. */
export interface TilePackStore {
    /** Lists the packs of every user. */
    listPacks(): Promise<TilePack[]>;
    /** Resolves once the download has started. */
    createPack(region: TileRegion, styleRequest: StyleRequest): Promise<void>;
    /** Continues an incomplete pack from the tiles that it has. */
    resumePack(pack: TilePack, styleRequest: StyleRequest): Promise<void>;
    deletePack(pack: TilePack): Promise<void>;
    /** Deletes the tiles that are in no pack, and any credentials that downloads held. */
    clearSessionData(): Promise<void>;
}
