import { ConfirmOutlet } from './ConfirmOutlet';
import { ModalFrame, type ModalFrameProps } from './ModalFrame';

/** A titled card over a scrim. Its content scrolls and stays above the keyboard. */
export function ModalCard({ children, ...props }: ModalFrameProps) {
    return (
        <ModalFrame {...props}>
            {children}
            <ConfirmOutlet />
        </ModalFrame>
    );
}
