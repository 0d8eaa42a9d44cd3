import { MAX_FONT_SCALE, MaxFontScaleContext } from '../content/CompactText';
import { ConfirmOutlet } from './ConfirmOutlet';
import { ModalFrame, type ModalFrameProps } from './ModalFrame';

/** A titled card over a scrim. Its content scrolls and stays above the keyboard. */
export function ModalCard({ children, ...props }: ModalFrameProps) {
    return (
        // A modal scrolls, so it ignores a CompactText around the control that opens it.
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
            <ModalFrame {...props}>
                {children}
                <ConfirmOutlet />
            </ModalFrame>
        </MaxFontScaleContext>
    );
}
