import { MINUTE_MS } from '@leeside/core/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSessionContext } from './useSessionContext';

/** Returns the time in milliseconds, updated each minute and on return to the foreground. */
export function useNow(): number {
    const { clock } = useSessionContext().auth.platform;
    const [nowMs, setNowMs] = useState(clock.getTimeMs);

    useEffect(() => {
        const updateTime = () => setNowMs(clock.getTimeMs());
        const cancelTimer = clock.setTimer(updateTime, MINUTE_MS - (nowMs % MINUTE_MS));
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') updateTime();
        });
        return () => {
            cancelTimer();
            subscription.remove();
        };
    }, [clock, nowMs]);

    return nowMs;
}
