import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, startTransition, useEffect, useMemo, useState } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Long enough for the first tab to finish its transition and load its data. */
export const TAB_PRELOAD_DELAY_MS = 700;

interface TabSceneProps extends PropsWithChildren {
    tabBarEdge: 'top' | 'bottom';
}

/**
 * Turns true at the first focus, or in an interruptible render after `TAB_PRELOAD_DELAY_MS`.
 * `navigation.preload` is not used, because its render would block touches.
 */
function useIsSceneLoaded(): boolean {
    const isFocused = useIsFocused();
    const [isLoaded, setIsLoaded] = useState(isFocused);
    if (isFocused && !isLoaded) setIsLoaded(true);

    useEffect(() => {
        if (isLoaded) return undefined;
        const preloadScene = () => startTransition(() => setIsLoaded(true));
        const timerId = setTimeout(preloadScene, TAB_PRELOAD_DELAY_MS);
        return () => clearTimeout(timerId);
    }, [isLoaded]);

    return isLoaded;
}

/**
 * Sets the safe area inset to zero on the edge that the tab bar already covers. A tab with
 * `lazy: false` is preloaded in the background.
 */
export function TabScene({ tabBarEdge, children }: TabSceneProps) {
    const isLoaded = useIsSceneLoaded();
    const windowInsets = useSafeAreaInsets();
    const insets = useMemo(
        () => ({ ...windowInsets, [tabBarEdge]: 0 }),
        [windowInsets, tabBarEdge]
    );
    return <SafeAreaInsetsContext value={insets}>{isLoaded && children}</SafeAreaInsetsContext>;
}
