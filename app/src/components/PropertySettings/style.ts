import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        identity: { paddingBottom: SPACING.sm },
    });
}
