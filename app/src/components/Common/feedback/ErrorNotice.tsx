import type { ViewProps } from 'react-native';
import { Notice } from './Notice';

/** The reason why an action failed. Renders nothing without a `message`. */
export function ErrorNotice({ message, style }: { message?: string } & Pick<ViewProps, 'style'>) {
    return message ? <Notice tone="error" message={message} style={style} /> : null;
}
