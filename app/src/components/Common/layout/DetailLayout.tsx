import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING, useStyles } from '../../../theme';
import { FloatingHeader } from './FloatingHeader';
import { ScreenFooter } from './ScreenFooter';
import { createStyles } from './style';
import { useContentStyle } from './useContentStyle';

/** The fraction of the window height that stays uncovered above the first card. */
const PICTURE_FRACTION = 0.28;

/** The scroll distance over which the bar behind the header buttons fades in. */
const HEADER_FADE_DISTANCE = 48;

interface DetailLayoutProps extends PropsWithChildren {
    /** Fills the screen and stays fixed. */
    picture: ReactNode;
    /** Square buttons opposite the back button. */
    actions?: ReactNode;
    footer?: ReactNode;
}

/** Cards that scroll over a fixed picture, and then under the header. */
export function DetailLayout({ picture, actions, footer, children }: DetailLayoutProps) {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const pictureHeight = useWindowDimensions().height * PICTURE_FRACTION;
    const contentStyle = useContentStyle({ hasFooter: Boolean(footer) });
    const [scrollY] = useState(() => new Animated.Value(0));

    const headerHeight = insets.top + SIZE.squareButton + 2 * SPACING.md;
    const overlapScrollY = Math.max(HEADER_FADE_DISTANCE, pictureHeight - headerHeight);
    const headerOpacity = scrollY.interpolate({
        inputRange: [overlapScrollY - HEADER_FADE_DISTANCE, overlapScrollY],
        outputRange: [0, 1],
        extrapolate: 'clamp',
    });

    return (
        <View style={styles.page}>
            <View aria-hidden style={StyleSheet.absoluteFill}>
                {picture}
            </View>
            <FloatingHeader actions={actions} />
            <Animated.ScrollView
                contentContainerStyle={[contentStyle, { paddingTop: pictureHeight }]}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={16}
                onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
                    useNativeDriver: Platform.OS !== 'web',
                })}
            >
                {children}
            </Animated.ScrollView>
            <View style={[styles.topCover, styles.statusBarCover, { height: insets.top }]} />
            <Animated.View
                style={[
                    styles.topCover,
                    styles.headerCover,
                    { height: headerHeight, opacity: headerOpacity },
                ]}
            />
            {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        </View>
    );
}
