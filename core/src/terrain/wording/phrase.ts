import type { UnitSystem } from '../../model';
import type { AmbientAir } from '../air/ambient-air';
import type { FactorExplanation, ModelId, TerrainAnalysis } from '../types';

export interface PhraseContext {
    analysis: TerrainAnalysis;
    modelId: ModelId;
    air: AmbientAir;
    cellIndex: number;
    units: UnitSystem;
    /** The factor's value, from 0 to 100. */
    value: number;
}

export type Phrase = Pick<FactorExplanation, 'measurement' | 'sentence'>;

export function isBeddingModel(modelId: ModelId): boolean {
    return modelId === 'bedding' || modelId === 'buckBedding';
}

/** Selects the text for the third of the 0 to 100 range in which `value` lies. */
export function selectByValue(
    value: number,
    texts: { low: string; middle: string; high: string }
): string {
    if (value < 34) return texts.low;
    return value < 67 ? texts.middle : texts.high;
}
