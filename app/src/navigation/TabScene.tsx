import { useMemo, type PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface TabSceneProps extends PropsWithChildren {
    tabBarEdge: 'top' | 'bottom';
}

/** Sets the safe area inset to zero on the edge that the tab bar already covers. */
export function TabScene({ tabBarEdge, children }: TabSceneProps) {
    const windowInsets = useSafeAreaInsets();
    const insets = useMemo(
        () => ({ ...windowInsets, [tabBarEdge]: 0 }),
        [windowInsets, tabBarEdge]
    );
    return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
