import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { selectRecords } from '../../store/selectors';
import type { DataPlatform } from '../platform';
import { coalesceCalls } from '../sync/coalesce-calls';
import { isDeepEqual } from '../sync/json';
import type { UserData } from '../user-data.service';
import {
    type BaseMapName,
    findRasterLayer,
    getStyleKey,
    getStylePath,
    listBaseMaps,
    MAP_THEMES,
    type MapTheme,
} from './map-style';
import type { TilePack, TilePackStore, TileRegion } from './tile-pack';
import { planTilePyramid } from './tile-pyramid';

function isSameMap(first: TileRegion, second: TileRegion): boolean {
    return first.propertyId === second.propertyId && first.baseMap === second.baseMap;
}

function findPack(packs: TilePack[], region: TileRegion): TilePack | undefined {
    return packs.find((pack) => isDeepEqual(pack.region, region));
}

/** The pack of an earlier boundary stays in use until its replacement is complete. */
function isPackNeeded(pack: TilePack, packs: TilePack[], regions: TileRegion[]): boolean {
    const region = regions.find((candidate) => isSameMap(candidate, pack.region));
    if (!region) return false;
    const currentPack = findPack(packs, region);
    return pack === currentPack || (pack.state === 'complete' && currentPack?.state !== 'complete');
}

/** Keeps one user's map styles, and the tiles around each of their properties, on the device. */
export class OfflineMaps {
    /** The keys of the styles that were fetched since launch. */
    private readonly fetchedStyleKeys = new Set<string>();
    private hasDeletedAbandonedPacks = false;
    private isSignedOut = false;

    constructor(
        private readonly userData: UserData,
        private readonly platform: Pick<DataPlatform, 'apiUrl' | 'clock'>,
        private readonly packStore: TilePackStore
    ) {}

    /** Call it only after a successful sync. Never rejects: the next call retries what failed. */
    readonly refreshMaps = coalesceCalls(async () => {
        // Both themes, because a map that was opened by day is next needed before dawn.
        await Promise.allSettled(
            this.listBaseMaps().flatMap((baseMap) =>
                MAP_THEMES.map((theme) => this.fetchStyle(baseMap, theme))
            )
        );
        await this.reconcilePacks().catch(() => undefined);
    });

    /** Lists the packs for the current boundaries and plan, complete or not. */
    async listCurrentPacks(): Promise<TilePack[]> {
        const packs = await this.listUserPacks();
        return this.planRegions().flatMap((region) => findPack(packs, region) ?? []);
    }

    /** Leaves no tile that could show the device's next user where this one hunts. */
    async deleteMaps(): Promise<void> {
        this.isSignedOut = true;
        await this.reconcilePacks();
        await this.packStore.clearSessionData();
    }

    private readonly reconcilePacks = coalesceCalls(async () => {
        await this.deleteAbandonedPacks();
        const packs = await this.listUserPacks();
        const regions = this.planRegions();
        for (const pack of packs) {
            if (!isPackNeeded(pack, packs, regions)) await this.packStore.deletePack(pack);
        }
        for (const region of regions) {
            const pack = findPack(packs, region);
            const styleRequest = {
                url: this.platform.apiUrl + getStylePath(region.baseMap, 'light'),
                authorization: this.userData.getAuthorizationHeader(),
            };
            if (!pack) await this.packStore.createPack(region, styleRequest);
            else if (pack.state !== 'complete') await this.packStore.resumePack(pack, styleRequest);
        }
    });

    /** Finishes the cleanup of an earlier user, if the app was closed during their sign-out. */
    private async deleteAbandonedPacks(): Promise<void> {
        if (this.hasDeletedAbandonedPacks) return;
        const userId = this.userData.getUser().id;
        const packs = (await this.packStore.listPacks()).filter(
            (pack) => pack.region.userId !== userId
        );
        for (const pack of packs) await this.packStore.deletePack(pack);
        if (packs.length > 0) await this.packStore.clearSessionData();
        this.hasDeletedAbandonedPacks = true;
    }

    private async fetchStyle(baseMap: BaseMapName, theme: MapTheme): Promise<void> {
        const key = getStyleKey(baseMap, theme);
        if (this.fetchedStyleKeys.has(key)) return;
        const path = getStylePath(baseMap, theme);
        const { body } = await this.userData.callApi<StyleSpecification>({ method: 'GET', path });
        await this.userData.values.setValue(key, body);
        this.fetchedStyleKeys.add(key);
    }

    private listBaseMaps(): BaseMapName[] {
        if (this.isSignedOut) return [];
        return listBaseMaps(this.userData.getUser(), this.platform.clock.getTimeMs());
    }

    private async listUserPacks(): Promise<TilePack[]> {
        const userId = this.userData.getUser().id;
        return (await this.packStore.listPacks()).filter((pack) => pack.region.userId === userId);
    }

    private planRegions(): TileRegion[] {
        const state = this.userData.store.getState();
        return this.listBaseMaps().flatMap((baseMap) => {
            const style = state.values[getStyleKey(baseMap, 'light')];
            const { tiles, maxzoom } =
                findRasterLayer(style as StyleSpecification | undefined)?.source ?? {};
            if (!tiles || maxzoom === undefined) return [];
            return selectRecords(state, 'properties').map((property) => ({
                userId: this.userData.getUser().id,
                propertyId: property.id,
                baseMap,
                urlTemplate: tiles[0],
                pyramid: planTilePyramid(property.boundary, maxzoom),
            }));
        });
    }
}
