import { containsPoint } from '@leeside/core/geo';
import type { LatLon, Property, StandFields } from '@leeside/core/model';
import { formatWind } from '@leeside/core/score';
import type { StandSuggestion, TerrainAnalysis } from '@leeside/core/terrain';
import { usePreferences } from '../../../hooks/usePreferences';
import { CellExplanationModal } from '../../CellExplanation';
import type { StandScent } from '../stand-scent';
import { DEFAULT_MODEL_ID, type LayerSettings } from '../useLayerSettings';
import type { MapHour } from '../useMapHour';
import { LayerPickerModal } from './LayerPickerModal';
import { ScentModal } from './ScentModal';
import { SuggestionModal } from './SuggestionModal';

export type MapModal =
    | { kind: 'layers' }
    | { kind: 'scent' }
    | { kind: 'cell'; location: LatLon }
    | { kind: 'suggestion'; suggestion: StandSuggestion };

interface MapModalsProps {
    modal: MapModal;
    property: Property;
    analysis: TerrainAnalysis | undefined;
    hour: MapHour;
    settings: LayerSettings;
    scents: StandScent[];
    onPlaceStand: (initialValues: Partial<StandFields>) => void;
    onClose: () => void;
}

export function MapModals({
    modal,
    property,
    analysis,
    hour,
    settings,
    scents,
    onPlaceStand,
    onClose,
}: MapModalsProps) {
    const { units } = usePreferences();
    const conditionsLabel = `${hour.label} · ${formatWind(hour.weather, units)}`;

    /** Returns undefined where the user cannot place a stand. */
    function createPlaceHandler(location: LatLon, fields?: Partial<StandFields>) {
        const isAllowed = property.role === 'owner' && containsPoint(property.boundary, location);
        return isAllowed ? () => onPlaceStand({ ...location, ...fields }) : undefined;
    }

    switch (modal.kind) {
        case 'layers':
            return (
                <LayerPickerModal
                    property={property}
                    hasAnalysis={analysis !== undefined}
                    settings={settings}
                    onClose={onClose}
                />
            );
        case 'scent':
            return (
                <ScentModal scents={scents} conditionsLabel={conditionsLabel} onClose={onClose} />
            );
        case 'cell':
            return (
                <CellExplanationModal
                    analysis={analysis}
                    modelId={settings.modelId ?? DEFAULT_MODEL_ID}
                    conditions={hour.conditions}
                    conditionsLabel={conditionsLabel}
                    location={modal.location}
                    onPlaceStand={createPlaceHandler(modal.location)}
                    onClose={onClose}
                />
            );
        case 'suggestion': {
            const { location, name, goodWinds } = modal.suggestion;
            return (
                <SuggestionModal
                    suggestion={modal.suggestion}
                    onPlaceStand={createPlaceHandler(location, { name, goodWinds })}
                    onClose={onClose}
                />
            );
        }
    }
}
