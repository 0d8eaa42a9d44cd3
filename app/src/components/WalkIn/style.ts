import { StyleSheet } from 'react-native';
import { FONT_FAMILY, type Palette, SIZE, SPACING } from '../../theme';
import { MAP_COLORS } from '../../theme/map-colors';
import { CAMERA_BUTTONS_HEIGHT, CONTROL_MARGIN } from '../MapTab/style';

export const HEADER_HEIGHT = SPACING.md + SIZE.squareButton;
/** Keeps the southern pin, and the name below it, above the camera buttons. */
export const ROUTE_BOTTOM_MARGIN = CAMERA_BUTTONS_HEIGHT + SPACING.lg;
export const BADGE_SIZE = 24;

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        fill: { flex: 1 },
        row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
        bottomControls: {
            position: 'absolute',
            top: '42%',
            left: CONTROL_MARGIN,
            right: CONTROL_MARGIN,
            alignItems: 'center',
            justifyContent: 'flex-end',
            gap: SPACING.sm,
            pointerEvents: 'box-none',
        },
        cameraButtons: { flexDirection: 'row', alignSelf: 'flex-end', gap: SPACING.sm },
        card: { flexShrink: 1, width: '100%', maxWidth: SIZE.maxPanelWidth, padding: 0 },
        cardContent: { padding: SPACING.lg, gap: SPACING.md },
        reasons: {
            gap: SPACING.sm,
            paddingTop: SPACING.md,
            borderTopWidth: 2,
            borderTopColor: palette.divider,
        },
        riskBadge: {
            alignItems: 'center',
            justifyContent: 'center',
            width: BADGE_SIZE,
            height: BADGE_SIZE,
            borderRadius: BADGE_SIZE / 2,
            borderWidth: 1.5,
            borderColor: MAP_COLORS.darkCasing,
            backgroundColor: MAP_COLORS.routeRisk,
        },
        riskNumber: {
            color: MAP_COLORS.darkCasing,
            fontFamily: FONT_FAMILY.bold,
            fontSize: 14,
            lineHeight: 18,
        },
    });
}
