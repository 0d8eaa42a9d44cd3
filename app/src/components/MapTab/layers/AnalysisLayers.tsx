import type { Stand } from '@leeside/core/model';
import type { HourConditions, TerrainAnalysis } from '@leeside/core/terrain';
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
    onOpenModal,
}: AnalysisLayersProps) {
    return (
        <>
            <ReliefLayer analysis={analysis} />
            <ImageLayer uri={scoreImageUri} bounds={analysis.spec} level="scores" />
            {overlayIds.includes('plumes') && <PlumeLayer scents={scents} />}
            {overlayIds.includes('flow') && viewport && (
                <FlowLayer analysis={analysis} conditions={conditions} viewport={viewport} />
            )}
            {overlayIds.includes('corridors') && (
                <CorridorLayer
                    corridors={analysis.corridors}
                    onPress={(corridor) => onOpenModal({ kind: 'corridor', corridor })}
                />
            )}
            {overlayIds.includes('suggestions') && (
                <SuggestionMarkers
                    analysis={analysis}
                    stands={stands}
                    onPress={(suggestion) => onOpenModal({ kind: 'suggestion', suggestion })}
                />
            )}
        </>
    );
}
