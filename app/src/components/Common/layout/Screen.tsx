import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../../theme';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { createStyles } from './style';
import { useContentStyle } from './useContentStyle';

interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
    /** Stays below the content and above the keyboard. */
    footer?: ReactNode;
    /** Pass false for a map or a FlatList, which then fills the screen with no gutters. */
    scrollable?: boolean;
}

/** A page that keeps clear of the system bars and the keyboard. */
export function Screen({ title, footer, scrollable = true, children, ...header }: ScreenProps) {
    const styles = useStyles(createStyles);
    const { top, left, right } = useSafeAreaInsets();
    const hasFooter = Boolean(footer);
    const contentStyle = useContentStyle({ hasFooter });
    return (
        <KeyboardAvoider
            hasBottomInset={hasFooter}
            style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
        >
            {title ? <ScreenHeader title={title} {...header} /> : null}
            {scrollable ? (
                <ScrollView
                    // Lets a keyboard scroll content that has no control in it.
                    tabIndex={0}
                    contentContainerStyle={contentStyle}
                    keyboardShouldPersistTaps="handled"
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={styles.fill}>{children}</View>
            )}
            {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        </KeyboardAvoider>
    );
}
