import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorName, useStyles } from '../../theme';
import { Typography } from '../Common';
import { createStyles } from './style';

interface ReasonRowProps {
    /** The mark that stands for this sentence on the map. */
    mark: ReactNode;
    text: string;
    color?: ColorName;
}

export function ReasonRow({ mark, text, color }: ReasonRowProps) {
    const styles = useStyles(createStyles);
    return (
        <View accessible style={styles.row}>
            {mark}
            <Typography variant="chip" color={color} style={styles.fill}>
                {text}
            </Typography>
        </View>
    );
}
