import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACING, type Palette } from '../../theme';

const MOSAIC_GAP = 2;
const TILE_INSET = 3;

export function createStyles(palette: Palette) {
    const card = {
        borderRadius: RADIUS.card,
        backgroundColor: palette.card,
        overflow: 'hidden',
    } as const;
    return StyleSheet.create({
        fill: { flex: 1 },

        actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
        listHeader: { gap: SPACING.sm, marginTop: -SPACING.md, marginBottom: -SPACING.xs },
        gridRow: { marginHorizontal: -SPACING.sm },
        gridCell: { paddingHorizontal: SPACING.sm },
        buckCard: { ...card, flexGrow: 1 },
        buckCardBody: { gap: 2, padding: SPACING.md, paddingRight: SPACING.xs },
        scoreLine: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'baseline',
            columnGap: 6,
        },
        mosaic: { aspectRatio: 1, gap: MOSAIC_GAP },
        emptyMosaic: {
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: palette.infoFill,
        },
        mosaicCover: { flex: 2 },
        mosaicRow: { flex: 1, flexDirection: 'row', gap: MOSAIC_GAP },
        photoFrame: {
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: palette.divider,
            overflow: 'hidden',
        },

        groupHeader: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: 6,
            minHeight: SIZE.touchTarget,
        },
        tileGrid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_INSET },
        tileCell: { width: '33.33%', padding: TILE_INSET },
        tile: { aspectRatio: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
        tileCorner: {
            position: 'absolute',
            top: 0,
            right: 0,
            width: SIZE.touchTarget,
            height: SIZE.touchTarget,
            alignItems: 'center',
            justifyContent: 'center',
        },
        tileBadge: {
            padding: SPACING.xs,
            borderRadius: RADIUS.chip,
            backgroundColor: palette.control,
        },
    });
}
