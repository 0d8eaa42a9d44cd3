import type { Stand } from '@leeside/core/model';
import type {
    Corridor,
    HourConditions,
    StandSuggestion,
    TerrainAnalysis,
} from '@leeside/core/terrain';
import { useCallback, useMemo } from 'react';
import { ImageLayer, type MapViewport, ReliefLayer } from '../../Map';
import type { MapModal } from '../modals/MapModals';
import type { StandScent } from '../stand-scent';
import type { OverlayId } from '../useLayerSettings';
import { CorridorLayer } from './CorridorLayer';
import { FlowLayer } from './FlowLayer';
import { PlumeLayer } from './PlumeLayer';
import { SuggestionMarkers } from './SuggestionMarkers';

interface AnalysisLayersProps {
    analysis: TerrainAnalysis;
    conditions: HourConditions;
    scoreImageUri: string | null;
    overlayIds: OverlayId[];
    stands: readonly Stand[];
    scents: StandScent[];
    viewport: MapViewport | null;
    /** Drawn even while the corridors overlay is off. */
    selectedCorridor: Corridor | undefined;
    onSelectCorridor: (corridor: Corridor) => void;
    onOpenModal: (modal: MapModal) => void;
}

/** Everything on the map that comes from a scouting run. */
export function AnalysisLayers({
    analysis,
    conditions,
    scoreImageUri,
    overlayIds,
    stands,
    scents,
    viewport,
    selectedCorridor,
    onSelectCorridor,
    onOpenModal,
}: AnalysisLayersProps) {
    const corridors = useMemo(
        () =>
            analysis.corridors.filter(
                (corridor) => overlayIds.includes('corridors') || corridor === selectedCorridor
            ),
        [analysis, overlayIds, selectedCorridor]
    );
    const openSuggestion = useCallback(
        (suggestion: StandSuggestion) => onOpenModal({ kind: 'suggestion', suggestion }),
        [onOpenModal]
    );
    return (
        <>
            <ReliefLayer analysis={analysis} />
            <ImageLayer uri={scoreImageUri} bounds={analysis.spec} level="scores" />
            {overlayIds.includes('plumes') && <PlumeLayer scents={scents} />}
            {overlayIds.includes('flow') && viewport && (
                <FlowLayer analysis={analysis} conditions={conditions} viewport={viewport} />
            )}
            {corridors.length > 0 && (
                <CorridorLayer corridors={corridors} onPress={onSelectCorridor} />
            )}
            {overlayIds.includes('suggestions') && (
                <SuggestionMarkers
                    analysis={analysis}
                    stands={stands}
                    viewport={viewport}
                    onPress={openSuggestion}
                />
            )}
        </>
    );
}
