import { getBearingDifference } from '@leeside/core/geo';
import type { Polygon, Stand } from '@leeside/core/model';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import type { MapFocus, RootNavigation } from '../../../navigation/routes';
import type { LocalRecord } from '../../../services/sync/overlay';
import { FeatureLayer } from '../../Features';
import { BoundaryLayer, type MapViewport, ScentConeLayer } from '../../Map';
import type { MapModal } from '../modals/MapModals';
import type { MapContent } from '../useMapContent';
import type { MapSelection } from '../useMapSelection';
import { AnalysisLayers } from './AnalysisLayers';
import { FeatureMarkers } from './FeatureMarkers';
import { OutsideMask } from './OutsideMask';
import { SelectionLayer } from './SelectionLayer';
import { StandLayer } from './StandLayer';

interface PropertyLayersProps {
    boundary: Polygon;
    stands: readonly Stand[];
    features: LocalRecord<'features'>[];
    content: MapContent;
    viewport: MapViewport | null;
    selection: MapSelection | undefined;
    onFocus: (focus: MapFocus) => void;
    onOpenModal: (modal: MapModal) => void;
}

/** Stand names go on this side, clear of the scent cones. */
function getUpwindSide(windFromDeg: number | null): 'above' | 'below' {
    return windFromDeg !== null && getBearingDifference(windFromDeg, 0) < 90 ? 'above' : 'below';
}

/** Memoized, so that a modal, a GPS fix or a slider step does not render every layer and marker. */
export const PropertyLayers = memo(function PropertyLayers(props: PropertyLayersProps) {
    const { boundary, stands, features, viewport, selection, onFocus, onOpenModal } = props;
    const { analysis, conditions, overlayIds, scoreImageUri, pinnedStands, scents } = props.content;
    const navigation = useNavigation<RootNavigation>();
    const selectFeature = useCallback((featureId: string) => onFocus({ featureId }), [onFocus]);
    const openStand = useCallback(
        (standId: string) => navigation.navigate('StandDetail', { standId }),
        [navigation]
    );

    return (
        <>
            <OutsideMask boundary={boundary} />
            <BoundaryLayer boundary={boundary} />
            {selection && <SelectionLayer selection={selection} />}
            <FeatureLayer features={features} onPress={selectFeature} />
            {viewport && (
                <FeatureMarkers
                    features={features}
                    selectedId={selection?.feature?.id}
                    pinnedStands={pinnedStands}
                    viewport={viewport}
                    onPress={selectFeature}
                />
            )}
            {analysis && (
                <AnalysisLayers
                    analysis={analysis}
                    conditions={conditions}
                    scoreImageUri={scoreImageUri}
                    overlayIds={overlayIds}
                    stands={stands}
                    scents={scents}
                    viewport={viewport}
                    selectedCorridor={selection?.corridor}
                    onSelectCorridor={({ rank }) => onFocus({ corridorRank: rank })}
                    onOpenModal={onOpenModal}
                />
            )}
            <ScentConeLayer origins={stands} windFromDeg={conditions.windFromDeg} />
            <StandLayer
                stands={stands}
                pinnedStands={pinnedStands}
                namePosition={getUpwindSide(conditions.windFromDeg)}
                onPress={openStand}
            />
        </>
    );
});
