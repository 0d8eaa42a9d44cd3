import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useStyles } from '../../../theme';
import { createStyles } from './style';

/**
 * Returns the `contentContainerStyle` of a screen's ScrollView or FlatList: gutters, card gap,
 * maximum width and, unless a footer covers it, the bottom inset.
 */
export function useContentStyle({ hasFooter = false } = {}): StyleProp<ViewStyle> {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();
    const paddingBottom = SPACING.xl + (hasFooter ? 0 : insets.bottom);
    return [styles.column, styles.content, { paddingBottom }];
}
