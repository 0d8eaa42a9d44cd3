import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette, useStyles } from '../../../theme';
import { BackButton } from '../controls/BackButton';
import { KeyboardAvoider } from './KeyboardAvoider';
import { createStyles } from './style';
import { useContentStyle } from './useContentStyle';

/** The panel rests at the bottom of a phone, and starts no lower than this on a tablet. */
const MAX_HEADER_FRACTION = 0.54;

interface FrostedLayoutProps extends PropsWithChildren {
    /** Fills the screen, and is blurred behind the panel. */
    backdrop: ReactNode;
    /** Displayed on the backdrop, above the panel. */
    header?: ReactNode;
    /** The button scrolls with the panel, so that it never covers a field. */
    showBack?: boolean;
}

/** A form on a frosted panel that scrolls over artwork. */
export function FrostedLayout({ backdrop, header, showBack, children }: FrostedLayoutProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const contentStyle = useContentStyle();
    const maxHeight = useWindowDimensions().height * MAX_HEADER_FRACTION;
    const backdropRef = useRef<View>(null);
    return (
        <View style={styles.page}>
            {/* Android blurs only a BlurTargetView that mounts before the BlurView, outside it. */}
            <BlurTargetView ref={backdropRef} style={StyleSheet.absoluteFill}>
                {backdrop}
            </BlurTargetView>
            <KeyboardAvoider style={{ paddingTop: insets.top }}>
                <ScrollView
                    contentContainerStyle={[contentStyle, styles.frostedColumn]}
                    keyboardShouldPersistTaps="handled"
                >
                    <View style={[styles.frostedHeader, { maxHeight }]}>
                        {showBack && <BackButton />}
                        {header}
                    </View>
                    <BlurView
                        blurTarget={backdropRef}
                        blurMethod="dimezisBlurViewSdk31Plus"
                        intensity={70}
                        tint={palette.scheme}
                        style={styles.frostedPanel}
                    >
                        <View style={styles.frostedContent}>{children}</View>
                    </BlurView>
                </ScrollView>
            </KeyboardAvoider>
        </View>
    );
}
