import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Typography } from '../Common';
import { createStyles } from './style';
import type { ShapeEditor } from './useShapeEditor';

interface DrawingSummaryProps {
    editor: ShapeEditor;
    /** The length or area of the shape. Undefined until the shape is valid. */
    size: string | undefined;
    startTitle: string;
    startHint: string;
    /** The reason that the shape is invalid. */
    error: string | undefined;
}

function getHint({ editor, size, startHint }: DrawingSummaryProps): string {
    const noun = editor.isClosed ? 'corner' : 'point';
    if (editor.selectedIndex !== null) {
        return `Tap the trash can to remove this ${noun}, or hold and drag it.`;
    }
    return size
        ? `Tap the map to add a ${noun}. Hold one to drag it, or tap it to remove it.`
        : startHint;
}

/** The live size of the shape, above either the next step or the error. */
export function DrawingSummary(props: DrawingSummaryProps) {
    const { size, startTitle, error } = props;
    const styles = useStyles(createStyles);
    return (
        <View aria-live="polite">
            <Typography variant="modalTitle">{size ?? startTitle}</Typography>
            <Typography variant="chip" color={error ? 'danger' : 'caption'} style={styles.hint}>
                {error ?? getHint(props)}
            </Typography>
        </View>
    );
}
