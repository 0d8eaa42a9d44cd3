import type { HourConditions, TerrainAnalysis } from '@leeside/core/terrain';
import { useMemo } from 'react';
import { MAP_COLORS } from '../../../theme/map-colors';
import { CasedLine, type MapViewport } from '../../Map';
import { createFlowMarks } from './flow-marks';

interface FlowLayerProps {
    analysis: TerrainAnalysis;
    conditions: HourConditions;
    viewport: MapViewport;
}

export function FlowLayer({ analysis, conditions, viewport }: FlowLayerProps) {
    const shape = useMemo(
        () => createFlowMarks(analysis, conditions, viewport),
        [analysis, conditions, viewport]
    );
    return <CasedLine shape={shape} color={MAP_COLORS.flow} width={1.5} level="flow" />;
}
