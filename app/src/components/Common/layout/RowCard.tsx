import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette, useStyles, type ColorName } from '../../../theme';
import { CompactText } from '../content/CompactText';
import { Icon } from '../content/Icon';
import { Typography } from '../content/Typography';
import { Touchable } from '../controls/Touchable';
import { createStyles } from './style';

interface RowCardProps extends PropsWithChildren {
    /** Centered in the square at the leading edge: a score, an icon or a picture. */
    square: ReactNode;
    squareColor?: ColorName;
    title: string;
    subtitle?: string;
    onPress: () => void;
    accessibilityLabel?: string;
}

export function RowCard({
    square,
    squareColor = 'control',
    title,
    subtitle,
    onPress,
    accessibilityLabel,
    children,
}: RowCardProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    return (
        <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.rowCard}>
            <View style={[styles.rowCardSquare, { backgroundColor: palette[squareColor] }]}>
                <CompactText>{square}</CompactText>
            </View>
            <View style={styles.rowCardBody}>
                <Typography variant="cardTitle" numberOfLines={2}>
                    {title}
                </Typography>
                {subtitle ? <Typography color="caption">{subtitle}</Typography> : null}
                {children}
            </View>
            <Icon name="chevron-right" color="caption" />
        </Touchable>
    );
}
