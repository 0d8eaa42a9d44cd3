import type { Property } from '@leeside/core/model';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNow } from '../../hooks/useNow';
import { useProperties } from '../../hooks/useProperties';
import { useRecords } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useOfflineMaps } from '../../providers/OfflineMapsProvider';
import { listBaseMaps } from '../../services/tiles/map-style';
import type { TilePack } from '../../services/tiles/tile-pack';
import type { IconName } from '../Common';
import { BASE_MAP_OPTIONS } from '../Map';
import {
    getMapReadiness,
    getScoutingReadiness,
    getWeatherReadiness,
    type Readiness,
} from './readiness';

const POLL_INTERVAL_MS = 1000;

export interface Download extends Readiness {
    title: string;
    icon: IconName;
}

export interface PropertyDownloads {
    property: Property;
    downloads: Download[];
}

/** Polls, because the phone's progress events are throttled and can omit the last one. */
function useTilePacks(): TilePack[] | undefined {
    const offlineMaps = useOfflineMaps();
    const [packs, setPacks] = useState<TilePack[]>();
    useEffect(() => {
        const readPacks = () =>
            void offlineMaps
                .listCurrentPacks()
                .then(setPacks, () => setPacks((last) => last ?? []));
        readPacks();
        const timer = setInterval(readPacks, POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [offlineMaps]);
    return packs;
}

/** Lists what each property has on the device, or returns undefined until that has been read. */
export function useDownloads(): PropertyDownloads[] | undefined {
    const { user } = useSession();
    const properties = useProperties();
    const runs = useRecords('runs');
    const { forecasts, terrainFiles } = useAppSelector((state) => state.downloads);
    const packs = useTilePacks();
    const isOnline = useSyncStatus().connection === 'online';
    const nowMs = useNow();
    if (!packs || !user) return undefined;

    return properties.map((property) => {
        const { id, timeZone } = property;
        const maps = listBaseMaps(user, nowMs).map((baseMap) => {
            const { label, icon } = BASE_MAP_OPTIONS[baseMap];
            const pack = packs.find(
                ({ region }) => region.propertyId === id && region.baseMap === baseMap
            );
            return { title: `${label} map`, icon, ...getMapReadiness(pack, isOnline) };
        });
        const hasDoneRun = runs.some((run) => run.propertyId === id && run.status === 'done');
        const scouting = getScoutingReadiness(terrainFiles[id], hasDoneRun, isOnline);
        const weather = getWeatherReadiness(forecasts[id], timeZone, nowMs);
        return {
            property,
            downloads: [
                ...maps,
                { title: 'Scouting', icon: 'radar', ...scouting },
                { title: 'Weather', icon: 'weather-partly-cloudy', ...weather },
            ],
        };
    });
}
