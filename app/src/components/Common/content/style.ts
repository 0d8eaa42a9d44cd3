import { StyleSheet } from 'react-native';
import { FONT_FAMILY, RADIUS, SPACING, type Palette } from '../../../theme';

const METER_HEIGHT = 10;
const SCORE_SQUARE_SIZE = 66;

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        avatarRing: {
            padding: 3,
            borderWidth: 2,
            borderRadius: '50%',
            borderColor: palette.selection,
        },
        avatar: {
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: palette.control,
        },
        meterTrack: {
            height: METER_HEIGHT,
            borderRadius: METER_HEIGHT / 2,
            backgroundColor: palette.divider,
            overflow: 'hidden',
        },
        meterFill: { height: METER_HEIGHT, borderRadius: METER_HEIGHT / 2 },
        tag: {
            alignSelf: 'flex-start',
            maxWidth: '100%',
            flexDirection: 'row',
            alignItems: 'center',
            gap: SPACING.xs,
            paddingHorizontal: SPACING.md,
            paddingVertical: SPACING.xs,
            borderRadius: RADIUS.chip,
        },
        tagLabel: { flexShrink: 1, fontFamily: FONT_FAMILY.semiBold },
        figureRow: { flexDirection: 'row', gap: SPACING.sm },
        figure: { flex: 1, alignItems: 'center' },
        scoreSquare: {
            minWidth: SCORE_SQUARE_SIZE,
            minHeight: SCORE_SQUARE_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            padding: SPACING.xs,
            borderRadius: RADIUS.card,
        },
        sectionTitle: { marginTop: SPACING.xs, marginBottom: -SPACING.sm },
        legend: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            justifyContent: 'center',
            columnGap: SPACING.md,
        },
        legendEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    });
}
