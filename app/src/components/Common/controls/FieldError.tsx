import { Typography } from '../content/Typography';
import { useAnnouncement } from '../feedback/useAnnouncement';

/** The reason why a field is invalid. Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }) {
    useAnnouncement(message);
    if (!message) return null;
    return (
        <Typography role="alert" variant="chip" color="danger">
            {message}
        </Typography>
    );
}
