import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACING, type Palette } from '../../theme';

const MOSAIC_GAP = 2;

export function createStyles(palette: Palette) {
    const card = {
        borderRadius: RADIUS.card,
        backgroundColor: palette.card,
        overflow: 'hidden',
    } as const;
    return StyleSheet.create({
        fill: { flex: 1 },
        field: { gap: 6 },
        stepper: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
        stepperButton: { width: SIZE.field, height: SIZE.field, borderRadius: RADIUS.field },

        actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
        listHeader: { gap: SPACING.sm },
        gridRow: { gap: SPACING.md },
        buckCard: { ...card, flex: 1 },
        buckCardBody: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.md },
        scoreLine: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'baseline',
            columnGap: 6,
        },
        mosaic: { aspectRatio: 1, gap: MOSAIC_GAP },
        mosaicCover: { flex: 2 },
        mosaicRow: { flex: 1, flexDirection: 'row', gap: MOSAIC_GAP },
        photoFrame: {
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: palette.divider,
            overflow: 'hidden',
        },

        welcomeCard: card,
        welcomePicture: { height: 190 },
        welcomeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        welcomeButton: { marginTop: SPACING.sm },
    });
}
