import { createContext, useContext, useEffect, useId } from 'react';
import { Typography } from '../content/Typography';
import { Button } from '../controls/Button';
import { ModalFrame } from './ModalFrame';
import type { ConfirmOptions } from './useConfirm';

export interface ConfirmRequest extends ConfirmOptions {
    onAnswer: (isConfirmed: boolean) => void;
}

interface ConfirmOutletState {
    request?: ConfirmRequest;
    activeOutletId?: string;
    /** Returns the function that unregisters the outlet. */
    registerOutlet?: (outletId: string) => () => void;
}

export const ConfirmOutletContext = createContext<ConfirmOutletState>({});

/**
 * Renders the pending confirmation if this is the most recently mounted outlet. iOS presents a
 * second modal only from inside the first, so the root and each ModalCard have an outlet.
 */
export function ConfirmOutlet() {
    const { request, activeOutletId, registerOutlet } = useContext(ConfirmOutletContext);
    const outletId = useId();
    useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);
    if (!request || outletId !== activeOutletId) return null;

    const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, onAnswer } = request;
    return (
        <ModalFrame
            title={title}
            onClose={() => onAnswer(false)}
            footer={
                <>
                    <Button
                        title={confirmLabel}
                        variant={destructive ? 'danger' : 'primary'}
                        onPress={() => onAnswer(true)}
                    />
                    <Button
                        title={cancelLabel}
                        variant="secondary"
                        onPress={() => onAnswer(false)}
                    />
                </>
            }
        >
            <Typography>{message}</Typography>
        </ModalFrame>
    );
}
