import { Button, ErrorNotice, type ButtonProps } from '../Common';

interface SaveFooterProps extends ButtonProps {
    /** Why the last attempt failed. */
    errorMessage: string | undefined;
}

export function SaveFooter({ errorMessage, ...buttonProps }: SaveFooterProps) {
    return (
        <>
            <ErrorNotice message={errorMessage} />
            <Button {...buttonProps} />
        </>
    );
}
