import { useCallback, useState } from 'react';
import { getErrorMessage } from '../services/errors';

/** Tracks an action that a button starts. `runAction` reports a failure in `errorMessage`. */
export function useAsyncAction() {
    const [isRunning, setIsRunning] = useState(false);
    const [errorMessage, setErrorMessage] = useState<string>();

    const runAction = useCallback((action: () => Promise<unknown>) => {
        setIsRunning(true);
        setErrorMessage(undefined);
        action()
            .catch((error: unknown) => setErrorMessage(getErrorMessage(error)))
            .finally(() => setIsRunning(false));
    }, []);

    return { runAction, isRunning, errorMessage };
}
