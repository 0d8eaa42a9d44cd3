import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../../theme';
import { FloatingHeader } from './FloatingHeader';
import { ScreenFooter } from './ScreenFooter';
import { createStyles } from './style';
import { useContentStyle } from './useContentStyle';

/** The fraction of the window height that stays uncovered above the first card. */
const PICTURE_FRACTION = 0.28;

interface DetailLayoutProps extends PropsWithChildren {
    /** Fills the screen and stays fixed. */
    picture: ReactNode;
    /** Square buttons opposite the back button. */
    actions?: ReactNode;
    footer?: ReactNode;
}

/** Cards that scroll over a fixed picture. */
export function DetailLayout({ picture, actions, footer, children }: DetailLayoutProps) {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const contentStyle = useContentStyle({ hasFooter: Boolean(footer) });
    return (
        <View style={styles.page}>
            <View aria-hidden style={StyleSheet.absoluteFill}>
                {picture}
            </View>
            <FloatingHeader actions={actions} />
            <ScrollView
                contentContainerStyle={[contentStyle, { paddingTop: height * PICTURE_FRACTION }]}
                keyboardShouldPersistTaps="handled"
            >
                {children}
            </ScrollView>
            <View style={[styles.statusBarCover, { height: insets.top }]} />
            {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        </View>
    );
}
