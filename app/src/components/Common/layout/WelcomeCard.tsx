import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../../theme';
import { Typography } from '../content/Typography';
import { Card } from './Card';
import { createStyles } from './style';

/** The picture's share of the window height. It keeps the first button visible on any phone. */
const PICTURE_FRACTION = 0.25;

interface WelcomeCardProps extends PropsWithChildren {
    picture: ReactNode;
    title: string;
}

/** Replaces a main list until it has its first record. */
export function WelcomeCard({ picture, title, children }: WelcomeCardProps) {
    const styles = useStyles(createStyles);
    const height = Math.round(useWindowDimensions().height * PICTURE_FRACTION);
    return (
        <View style={styles.featureCard}>
            <View style={{ height }}>{picture}</View>
            <Card>
                <Typography variant="modalTitle">{title}</Typography>
                {children}
            </Card>
        </View>
    );
}
