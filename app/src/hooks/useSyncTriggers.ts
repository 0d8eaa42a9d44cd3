import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { SyncEngine } from '../services/sync/sync-engine';

// NetInfo's own reachability test polls a third-party URL. A sync is the only test needed.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Syncs on launch, in the foreground and on reconnect, and stops polling in the background. */
export function useSyncTriggers(engine: SyncEngine | undefined): void {
    useEffect(() => {
        if (!engine) return;
        engine.startPolling();
        const appStateSubscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') engine.startPolling();
            else if (appState === 'background') engine.stopPolling();
        });
        // NetInfo also reports changes of signal strength, which are too frequent to sync on.
        let previousNetwork: string | undefined;
        const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
            const network = `${type} ${isConnected}`;
            if (previousNetwork !== undefined && network !== previousNetwork) void engine.syncNow();
            previousNetwork = network;
        });
        return () => {
            unsubscribeFromNetwork();
            appStateSubscription.remove();
            engine.stopPolling();
        };
    }, [engine]);
}
