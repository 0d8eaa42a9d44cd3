import { findCellIndex } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import {
    explainCell,
    type HourConditions,
    MODEL_LABELS,
    type ModelId,
    type TerrainAnalysis,
} from '@leeside/core/terrain';
import { usePreferences } from '../../hooks/usePreferences';
import { Button, ModalCard, Notice, Typography } from '../Common';
import { FactorRow } from './FactorRow';
import { ScoreSummary } from './ScoreSummary';

interface CellExplanationModalProps {
    analysis: TerrainAnalysis | undefined;
    modelId: ModelId;
    conditions: HourConditions;
    /** Display text for `conditions`. */
    conditionsLabel: string;
    location: LatLon;
    /** Omitted where the user cannot place a stand. */
    onPlaceStand?: () => void;
    onClose: () => void;
}

export function CellExplanationModal({
    analysis,
    modelId,
    conditions,
    conditionsLabel,
    location,
    onPlaceStand,
    onClose,
}: CellExplanationModalProps) {
    const { units } = usePreferences();
    const cellIndex = analysis ? findCellIndex(analysis.spec, location) : null;
    const footer = onPlaceStand && (
        <Button title="Place a stand here" icon="map-marker-plus" onPress={onPlaceStand} />
    );

    if (!analysis || cellIndex === null) {
        return (
            <ModalCard title="Not scouted" onClose={onClose} footer={footer}>
                <Typography>
                    {analysis
                        ? 'This spot is beyond the scouted ground. Try one closer to the property.'
                        : 'Run scouting to see how this spot scores, and why.'}
                </Typography>
            </ModalCard>
        );
    }

    const explanation = explainCell(analysis, modelId, conditions, cellIndex, units);
    return (
        <ModalCard title={MODEL_LABELS[modelId]} onClose={onClose} footer={footer}>
            <ScoreSummary
                score={explanation.score}
                summary={explanation.summary}
                caption={conditionsLabel}
            />
            {explanation.factors.map((factor) => (
                <FactorRow key={factor.id} factor={factor} />
            ))}
            {explanation.notices.map((notice) => (
                <Notice key={notice} tone="info" message={notice} />
            ))}
        </ModalCard>
    );
}
