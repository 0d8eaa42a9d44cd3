import { View, type ViewProps } from 'react-native';
import { useStyles } from '../../../theme';
import { Typography } from '../content/Typography';
import { createStyles } from './style';

interface CardProps extends ViewProps {
    title?: string;
}

/** A flat card that spaces its children vertically. */
export function Card({ title, style, children, ...props }: CardProps) {
    const styles = useStyles(createStyles);
    return (
        <View style={[styles.card, style]} {...props}>
            {title ? (
                <Typography role="heading" variant="cardTitle">
                    {title}
                </Typography>
            ) : null}
            {children}
        </View>
    );
}
