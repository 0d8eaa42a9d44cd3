import type { Polygon } from '@leeside/core/model';
import { usePreferences } from '../../hooks/usePreferences';
import type { LocalRecord } from '../../services/sync/overlay';
import { Tag } from '../Common';
import { SyncMarker } from '../Sync';
import { describeRemoteness } from './describe-feature';

interface FeatureTagsProps {
    feature: LocalRecord<'features'>;
    boundary: Polygon;
}

/** Marks a trail or zone that is far from its property, or that the server does not have. */
export function FeatureTags({ feature, boundary }: FeatureTagsProps) {
    const { units } = usePreferences();
    const remoteness = describeRemoteness(feature.geometry, boundary, units);
    return (
        <>
            {remoteness ? <Tag tone="warning" label={remoteness} /> : null}
            <SyncMarker record={feature} />
        </>
    );
}
