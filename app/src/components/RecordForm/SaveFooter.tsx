import { Button, type ButtonProps, Notice } from '../Common';

interface SaveFooterProps extends ButtonProps {
    /** Why the last attempt failed. */
    errorMessage: string | undefined;
}

export function SaveFooter({ errorMessage, ...buttonProps }: SaveFooterProps) {
    return (
        <>
            {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
            <Button {...buttonProps} />
        </>
    );
}
