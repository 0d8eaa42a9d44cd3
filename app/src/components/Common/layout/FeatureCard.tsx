import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../../theme';
import { Typography } from '../content/Typography';
import { Touchable } from '../controls/Touchable';
import { createStyles } from './style';

/** Keeps a whole card visible on any phone. */
const DEFAULT_PICTURE_FRACTION = 0.35;

interface FeatureCardProps extends PropsWithChildren {
    /** Fills the frame above the body. */
    picture: ReactNode;
    /** The picture's share of the window height. */
    pictureFraction?: number;
    /** The line above the title. */
    caption: string;
    title: string;
    /** Displayed beside the caption and the title. */
    trailing?: ReactNode;
    onPress: () => void;
    /** Follows the body, outside its button, so it can hold a control. */
    footer?: ReactNode;
}

/** A large picture over a title. The picture and the body are one button. */
export function FeatureCard({
    picture,
    pictureFraction = DEFAULT_PICTURE_FRACTION,
    caption,
    title,
    trailing,
    onPress,
    footer,
    children,
}: FeatureCardProps) {
    const styles = useStyles(createStyles);
    const pictureHeight = Math.round(useWindowDimensions().height * pictureFraction);
    return (
        <View style={styles.featureCard}>
            <Touchable onPress={() => onPress()}>
                <View aria-hidden style={[styles.featureCardPicture, { height: pictureHeight }]}>
                    {picture}
                </View>
                <View style={styles.featureCardBody}>
                    <View style={styles.featureCardHeading}>
                        <View style={styles.fill}>
                            <Typography variant="chip" color="caption" numberOfLines={2}>
                                {caption}
                            </Typography>
                            <Typography variant="number" numberOfLines={2}>
                                {title}
                            </Typography>
                        </View>
                        {trailing}
                    </View>
                    {children}
                </View>
            </Touchable>
            {footer}
        </View>
    );
}
