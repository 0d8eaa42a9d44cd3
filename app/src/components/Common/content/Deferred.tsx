import { type PropsWithChildren, startTransition, useEffect, useState } from 'react';

/**
 * Mounts its children in an interruptible render, after the content around it has appeared. A
 * nested one follows in a later render, which `useDeferredValue` would merge with this one.
 */
export function Deferred({ children }: PropsWithChildren) {
    const [isMounted, setIsMounted] = useState(false);
    useEffect(() => startTransition(() => setIsMounted(true)), []);
    return isMounted ? children : null;
}
