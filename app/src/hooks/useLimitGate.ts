import { countRemaining, type LimitName } from '@leeside/core/limits';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootNavigation } from '../navigation/routes';
import { selectIsPro, selectUsedCount } from '../store/limit-selectors';
import { useSessionContext } from './useSessionContext';
import { useUserData } from './useUserData';

interface LimitRequest {
    /** For `stands`, the property that gets them. Omit it for a property not yet created. */
    propertyId?: string;
    /** How many items the action adds. The default is 1. */
    count?: number;
}

/**
 * Returns a function that resolves to whether the plan allows an action. If it does not, the
 * function opens the Paywall and answers once that closes. Close any ModalCard before calling it.
 */
export function useLimitGate(): (limit: LimitName, request?: LimitRequest) => Promise<boolean> {
    const navigation = useNavigation<RootNavigation>();
    const { store } = useUserData();
    const { clock } = useSessionContext().auth.platform;

    return useCallback(
        async (limit, { propertyId, count = 1 } = {}) => {
            function isAllowed(): boolean {
                const nowMs = clock.getTimeMs();
                const isPro = selectIsPro(store.getState(), nowMs);
                if (limit === 'satellite') return isPro;
                const usedCount = selectUsedCount(store.getState(), limit, nowMs, propertyId);
                return countRemaining(limit, usedCount, isPro) >= count;
            }

            if (isAllowed()) return true;
            // A second tap, while the Paywall slides in, must not repeat the action afterward.
            if (!navigation.isFocused()) return false;
            await new Promise<void>((resolve) => {
                const unsubscribe = navigation.addListener('focus', () => {
                    unsubscribe();
                    resolve();
                });
                navigation.navigate('Paywall', { limit });
            });
            return isAllowed();
        },
        [clock, navigation, store]
    );
}
