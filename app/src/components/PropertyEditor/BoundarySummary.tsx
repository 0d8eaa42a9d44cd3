import { createPolygon, getAcres } from '@leeside/core/geo';
import type { Position } from '@leeside/core/model';
import { formatArea, formatCount } from '@leeside/core/units';
import { View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useStyles } from '../../theme';
import { Typography } from '../Common';
import { createStyles } from './style';

interface BoundarySummaryProps {
    vertices: Position[];
    error: string | undefined;
}

/** The live area, above either the next step or the reason that the shape is invalid. */
export function BoundarySummary({ vertices, error }: BoundarySummaryProps) {
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    const hasArea = vertices.length >= 3;
    const hint = hasArea
        ? `${formatCount(vertices.length, 'corner')}. Tap the map to add one. Hold and drag to move it, or tap to remove it.`
        : 'Tap each corner of your land in order, all the way around.';
    return (
        <View aria-live="polite">
            <Typography variant="modalTitle">
                {hasArea
                    ? formatArea(getAcres(createPolygon(vertices)), units)
                    : 'Draw the boundary'}
            </Typography>
            <Typography
                variant="chip"
                color={error ? 'danger' : 'caption'}
                style={styles.boundaryHint}
            >
                {error ?? hint}
            </Typography>
        </View>
    );
}
