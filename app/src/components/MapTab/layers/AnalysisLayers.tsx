import type { Stand } from '@leeside/core/model';
import type { HourConditions, TerrainAnalysis } from '@leeside/core/terrain';
import { useDeferredValue } from 'react';
import { type MapViewport, ReliefLayer } from '../../Map';
import type { MapModal } from '../modals/MapModals';
import type { StandScent } from '../stand-scent';
import type { LayerSettings } from '../useLayerSettings';
import { CorridorLayer } from './CorridorLayer';
import { FlowLayer } from './FlowLayer';
import { PlumeLayer } from './PlumeLayer';
import { ScoreLayer } from './ScoreLayer';
import { SuggestionMarkers } from './SuggestionMarkers';

interface AnalysisLayersProps {
    analysis: TerrainAnalysis;
    conditions: HourConditions;
    settings: LayerSettings;
    stands: readonly Stand[];
    scents: StandScent[];
    viewport: MapViewport | null;
    onOpenModal: (modal: MapModal) => void;
}

/** Everything on the map that comes from a scouting run. */
export function AnalysisLayers({
    analysis,
    conditions,
    settings,
    stands,
    scents,
    viewport,
    onOpenModal,
}: AnalysisLayersProps) {
    const { overlayIds } = settings;
    // Deferred, so that the layer picker closes before the new layer is scored.
    const modelId = useDeferredValue(settings.modelId);
    return (
        <>
            <ReliefLayer analysis={analysis} />
            {modelId && (
                <ScoreLayer analysis={analysis} modelId={modelId} conditions={conditions} />
            )}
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
