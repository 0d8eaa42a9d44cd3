import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Palette } from '../../theme';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        codeFrame: {
            paddingVertical: SPACING.lg,
            borderRadius: RADIUS.card,
            backgroundColor: palette.infoFill,
        },
        code: { letterSpacing: 3 },
        buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
        button: { flexGrow: 1, minWidth: '45%' },
        linkButton: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
        rowNotice: { marginBottom: SPACING.md },
    });
}
