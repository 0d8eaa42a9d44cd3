import { useWindowDimensions, type ViewStyle } from 'react-native';
import { SPACING } from '../../../theme';
import { MIN_GRID_WIDTH } from './style';

/** On a narrow phone the grid extends into the page gutters, so that its cells keep their size. */
export function useGridOverhang(): ViewStyle {
    const missingWidth = MIN_GRID_WIDTH - (useWindowDimensions().width - 2 * SPACING.xl);
    return { marginHorizontal: -Math.min(SPACING.xl, Math.max(0, missingWidth / 2)) };
}
