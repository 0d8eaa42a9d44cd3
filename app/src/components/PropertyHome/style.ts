import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        banner: { marginHorizontal: SPACING.xl, marginTop: SPACING.sm },
    });
}
