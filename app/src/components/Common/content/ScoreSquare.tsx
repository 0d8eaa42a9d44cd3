import { View } from 'react-native';
import { type ColorName, usePalette, useStyles } from '../../../theme';
import { createStyles } from './style';
import { Typography } from './Typography';

interface ScoreSquareProps {
    value: number;
    /** A word or two below the number. */
    caption?: string;
    fill?: ColorName;
    color?: ColorName;
}

export function ScoreSquare({
    value,
    caption,
    fill = 'selectionFill',
    color = 'onControl',
}: ScoreSquareProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    return (
        <View style={[styles.scoreSquare, { backgroundColor: palette[fill] }]}>
            <Typography variant="number" color={color}>
                {value}
            </Typography>
            {caption ? (
                <Typography variant="caption" color={color} maxFontSizeMultiplier={1.2}>
                    {caption}
                </Typography>
            ) : null}
        </View>
    );
}
