import { getBounds, getVertices } from '@leeside/core/geo';
import type { ImportPlan } from '@leeside/core/map-import';
import { useMemo } from 'react';
import { useStyles } from '../../../theme';
import { FeatureLayer } from '../../Features';
import { StandDots } from '../../Map';
import type { ImportTarget } from '../destination/useDestinationForm';
import { ItemLayer } from '../ItemLayer';
import { PreviewMap } from '../PreviewMap';
import { createStyles } from '../style';

interface ReviewMapProps {
    target: ImportTarget;
    plan: ImportPlan;
    onOpen: (itemId: string) => void;
}

/** Draws what will be saved with its map symbol, and what could be added as faint marks. */
export function ReviewMap({ target, plan, onOpen }: ReviewMapProps) {
    const styles = useStyles(createStyles);
    const uncheckedItems = useMemo(
        () =>
            plan.entries
                .filter(({ leftOutReason, blockReason }) => leftOutReason && !blockReason)
                .map(({ item }) => item),
        [plan]
    );
    return (
        <PreviewMap
            bounds={getBounds(getVertices(target.boundary))}
            boundary={target.boundary}
            propertyId={target.id}
            style={styles.reviewMap}
        >
            <ItemLayer variant="faint" items={uncheckedItems} />
            <FeatureLayer features={plan.features} onPress={onOpen} />
            <StandDots stands={plan.stands} onPress={onOpen} />
        </PreviewMap>
    );
}
