import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../theme';
import { createStyles } from './style';

/** Fits a clock time or a two-word label at the default text size. */
const MIN_FIELD_WIDTH = 125;

/** Two fields side by side, or one above the other when large text needs the width. */
export function FieldPair({ children }: { children: ReactNode[] }) {
    const styles = useStyles(createStyles);
    const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
    return (
        <View style={styles.fieldPair}>
            {children.map((field, index) => (
                <View key={index} style={[styles.pairedField, { flexBasis }]}>
                    {field}
                </View>
            ))}
        </View>
    );
}
