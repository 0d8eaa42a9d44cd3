import type { Feature, Stand } from '@leeside/core/model';
import { memo, useMemo } from 'react';
import { FEATURE_KIND_LABELS, FeatureBadge, getBadgeLocation } from '../../Features';
import { type MapViewport, NamedMarker } from '../../Map';
import { isInView, selectSpacedPoints } from '../marker-spacing';

const MAX_BADGE_COUNT = 20;
/** Names appear only in a close view, about 400 m across. */
const MIN_NAME_ZOOM = 15.5;
const BADGE_FOOTPRINT = { width: 34, height: 34 };
const NAMED_BADGE_FOOTPRINT = { width: 72, height: 48 };

interface FeatureMarkersProps {
    features: readonly Feature[];
    selectedId: string | undefined;
    /** A badge gives way to a stand's pin. */
    pinnedStands: readonly Stand[];
    viewport: MapViewport;
    onPress: (featureId: string) => void;
}

export const FeatureMarkers = memo(function FeatureMarkers({
    features,
    selectedId,
    pinnedStands,
    viewport,
    onPress,
}: FeatureMarkersProps) {
    const badges = useMemo(
        () => features.map((feature) => ({ ...getBadgeLocation(feature.geometry), feature })),
        [features]
    );
    const hasNames = viewport.zoom >= MIN_NAME_ZOOM;
    // A trail's dashes identify it, so its badge would only add clutter to a wide view.
    const hasBadge = ({ id, kind }: Feature) => hasNames || kind !== 'trail' || id === selectedId;
    const spacedBadges = selectSpacedPoints(
        badges.filter((badge) => hasBadge(badge.feature) && isInView(badge, viewport)),
        viewport,
        hasNames ? NAMED_BADGE_FOOTPRINT : BADGE_FOOTPRINT,
        pinnedStands
    );
    return spacedBadges.slice(0, MAX_BADGE_COUNT).map(({ feature, ...location }) => (
        <NamedMarker
            key={feature.id}
            location={location}
            name={hasNames ? feature.name : undefined}
            accessibilityLabel={`${FEATURE_KIND_LABELS[feature.kind]}: ${feature.name}`}
            onPress={() => onPress(feature.id)}
        >
            <FeatureBadge kind={feature.kind} />
        </NamedMarker>
    ));
});
