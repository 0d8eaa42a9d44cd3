import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm, type ConfirmOptions } from './useConfirm';

export const DISCARD_CONFIRMATION: ConfirmOptions = {
    title: 'Discard changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
};

/**
 * Asks before the screen is left, by button, gesture or Android back, while `isDirty` is true.
 * Call `allowLeaving` after a save, before navigating.
 */
export function useDiscardGuard(
    isDirty: boolean,
    onDiscard?: () => void
): { allowLeaving: () => void } {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const isLeavingAllowed = useRef(false);

    usePreventRemove(isDirty, ({ data: { action } }) => {
        if (isLeavingAllowed.current) {
            navigation.dispatch(action);
            return;
        }
        void confirm(DISCARD_CONFIRMATION).then((isConfirmed) => {
            if (!isConfirmed) return;
            onDiscard?.();
            navigation.dispatch(action);
        });
    });

    const allowLeaving = useCallback(() => {
        isLeavingAllowed.current = true;
    }, []);
    return { allowLeaving };
}
