import { createContext, useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { useSyncTriggers } from '../hooks/useSyncTriggers';
import type { AuthService, SessionState } from '../services/auth.service';
import { createAppStore } from '../store/store';

export const SessionContext = createContext<(SessionState & { auth: AuthService }) | null>(null);

const signedOutStore = createAppStore();

interface SessionProviderProps {
    auth: AuthService;
    children: ReactNode;
}

/** Provides the session and the signed-in user's store, and keeps that store in sync. */
export function SessionProvider({ auth, children }: SessionProviderProps) {
    const state = useSyncExternalStore(auth.subscribe, auth.getState);
    const session = useMemo(() => ({ ...state, auth }), [state, auth]);

    useEffect(() => {
        if (auth.getState().status === 'loading') void auth.restoreSession();
    }, [auth]);
    useSyncTriggers(state.userData?.engine);

    return (
        <SessionContext value={session}>
            <StoreProvider store={state.userData?.store ?? signedOutStore}>
                {children}
            </StoreProvider>
        </SessionContext>
    );
}
