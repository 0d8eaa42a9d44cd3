import { useCallback, useMemo, useState, type PropsWithChildren } from 'react';
import { ConfirmOutlet, ConfirmOutletContext, type ConfirmRequest } from './ConfirmOutlet';
import { ConfirmContext, type Confirm } from './useConfirm';

/** Serves `useConfirm`. Requests are displayed one at a time, oldest first. */
export function ConfirmProvider({ children }: PropsWithChildren) {
    const [requests, setRequests] = useState<ConfirmRequest[]>([]);
    const [outletIds, setOutletIds] = useState<string[]>([]);

    const confirm = useCallback<Confirm>(
        (options) =>
            new Promise((resolve) => {
                const request: ConfirmRequest = {
                    ...options,
                    onAnswer: (isConfirmed) => {
                        setRequests((current) => current.filter((other) => other !== request));
                        resolve(isConfirmed);
                    },
                };
                setRequests((current) => [...current, request]);
            }),
        []
    );

    const registerOutlet = useCallback((outletId: string) => {
        setOutletIds((current) => [...current, outletId]);
        return () => setOutletIds((current) => current.filter((id) => id !== outletId));
    }, []);

    const outletState = useMemo(
        () => ({ request: requests.at(0), activeOutletId: outletIds.at(-1), registerOutlet }),
        [requests, outletIds, registerOutlet]
    );

    return (
        <ConfirmContext value={confirm}>
            <ConfirmOutletContext value={outletState}>
                <ConfirmOutlet />
                {children}
            </ConfirmOutletContext>
        </ConfirmContext>
    );
}
