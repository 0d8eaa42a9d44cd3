import { StyleSheet } from 'react-native';
import type { Palette } from '../../theme';
import { PICTURE_COLORS } from '../../theme/map-colors';

export function createStyles(palette: Palette) {
    return StyleSheet.create({
        picture: {
            position: 'absolute',
            inset: 0,
            overflow: 'hidden',
            pointerEvents: 'none',
            backgroundColor: PICTURE_COLORS[palette.scheme].ground,
        },
    });
}
