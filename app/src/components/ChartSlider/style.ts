import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';

export function createStyles() {
    return StyleSheet.create({
        chart: { pointerEvents: 'box-only' },
        stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
        stepButton: { width: 64 },
        summary: { flex: 1 },
    });
}
