import { createContext, type ReactNode, useContext, useEffect, useMemo } from 'react';
import { useAppSelector } from '../hooks/useAppSelector';
import { useProperties } from '../hooks/useProperties';
import { useSession } from '../hooks/useSession';
import { useSessionContext } from '../hooks/useSessionContext';
import { OfflineMaps } from '../services/tiles/offline-maps.service';
import { tilePackStore } from '../storage/tile-pack-store';

/** How often a stopped download is resumed and a replaced pack is deleted. */
const REFRESH_INTERVAL_MS = 30_000;

const OfflineMapsContext = createContext<OfflineMaps | undefined>(undefined);

export function useOfflineMaps(): OfflineMaps {
    const offlineMaps = useContext(OfflineMapsContext);
    if (!offlineMaps) throw new Error('useOfflineMaps requires a session and OfflineMapsProvider.');
    return offlineMaps;
}

/** Downloads the signed-in user's maps while there is a connection, and deletes them at sign-out. */
export function OfflineMapsProvider({ children }: { children: ReactNode }) {
    const { auth, userData } = useSessionContext();
    const { user } = useSession();
    const properties = useProperties();
    const isOnline = useAppSelector((state) => state.sync.connection === 'online');
    const offlineMaps = useMemo(
        () => userData && new OfflineMaps(userData, auth.platform, tilePackStore),
        [auth, userData]
    );

    // A change of `user` or `properties` can change the plan or a boundary, so it refreshes at once.
    useEffect(() => {
        if (!offlineMaps || !isOnline) return undefined;
        void offlineMaps.refreshMaps();
        const timer = setInterval(() => void offlineMaps.refreshMaps(), REFRESH_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [offlineMaps, isOnline, user, properties]);

    useEffect(
        () =>
            auth.subscribe(() => {
                if (auth.getState().userData === userData) return;
                offlineMaps?.deleteMaps().catch((error: unknown) => {
                    console.warn('Could not delete the offline maps.', error);
                });
            }),
        [auth, userData, offlineMaps]
    );

    return <OfflineMapsContext value={offlineMaps}>{children}</OfflineMapsContext>;
}
