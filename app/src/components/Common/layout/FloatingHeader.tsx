import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../../theme';
import { CompactText } from '../content/CompactText';
import { BackButton } from '../controls/BackButton';
import { createStyles } from './style';

/** The back button and a row of square buttons, floating over a full-screen picture or map. */
export function FloatingHeader({ actions }: { actions?: ReactNode }) {
    const styles = useStyles(createStyles);
    const { top, left, right } = useSafeAreaInsets();
    return (
        <>
            <View style={[styles.floatingControls, { top, left }]}>
                <BackButton />
            </View>
            {actions ? (
                <View style={[styles.floatingControls, { top, right }]}>
                    <CompactText>{actions}</CompactText>
                </View>
            ) : null}
        </>
    );
}
