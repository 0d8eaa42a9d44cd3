import { type PropsWithChildren, useDeferredValue } from 'react';

/** Mounts its children in an interruptible render, after the rest of the screen has appeared. */
export function Deferred({ children }: PropsWithChildren) {
    const isMounted = useDeferredValue(true, false);
    return isMounted ? children : null;
}
