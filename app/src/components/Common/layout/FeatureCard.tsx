import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import { Typography } from '../content/Typography';
import { Touchable } from '../controls/Touchable';
import { createStyles } from './style';

interface FeatureCardProps extends PropsWithChildren {
    /** Fills the frame above the body. */
    picture: ReactNode;
    /** The line above the title. */
    caption: string;
    title: string;
    onPress: () => void;
    accessibilityLabel?: string;
}

/** A large picture over a title. The whole card is one button, so `children` holds no control. */
export function FeatureCard({
    picture,
    caption,
    title,
    onPress,
    accessibilityLabel,
    children,
}: FeatureCardProps) {
    const styles = useStyles(createStyles);
    return (
        <Touchable
            aria-label={accessibilityLabel}
            onPress={() => onPress()}
            style={styles.featureCard}
        >
            <View aria-hidden style={styles.featureCardPicture}>
                {picture}
            </View>
            <View style={styles.featureCardBody}>
                <View>
                    <Typography variant="chip" color="caption">
                        {caption}
                    </Typography>
                    <Typography variant="number" numberOfLines={2}>
                        {title}
                    </Typography>
                </View>
                {children}
            </View>
        </Touchable>
    );
}
