import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../../theme';
import { CompactText } from '../content/CompactText';
import { createStyles } from './style';

/** Holds a screen's main action within a thumb's reach, above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren) {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
            <View style={[styles.column, styles.footerContent]}>
                <CompactText>{children}</CompactText>
            </View>
        </View>
    );
}
