import type { ReminderInputs, ReminderProperty } from '@leeside/core/reminder';
import { StandScorer } from '@leeside/core/score';
import { useMemo } from 'react';
import { useForecasts } from '../../hooks/useForecast';
import { usePreferences } from '../../hooks/usePreferences';
import { useProperties } from '../../hooks/useProperties';
import { useRecords } from '../../hooks/useRecords';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { useTerrainAnalyses } from '../../hooks/useTerrainAnalysis';
import { useActiveClaims } from './useActiveClaims';
import { useChosenSits } from './useChosenSits';

function useReminderProperties(needsTerrain: boolean): ReminderProperty[] {
    const properties = useProperties();
    const stands = useRecords('stands');
    const hunts = useRecords('hunts');
    const forecasts = useForecasts();
    const analyses = useTerrainAnalyses(needsTerrain ? properties.map(({ id }) => id) : []);
    return useMemo(
        () =>
            properties.map((property) => ({
                name: property.name,
                stands: stands.filter(
                    ({ propertyId, archivedAt }) =>
                        propertyId === property.id && archivedAt === null
                ),
                scorer: new StandScorer({
                    property,
                    forecast: forecasts[property.id],
                    analysis: analyses[property.id],
                    hunts,
                }),
            })),
        [properties, stands, hunts, forecasts, analyses]
    );
}

/** The result keeps its identity until one of the records, forecasts or settings changes. */
export function useReminderInputs(userId: string): Omit<ReminderInputs, 'nowMs'> {
    const { units } = usePreferences();
    const { settings } = useReminderSettings();
    const { chosenSits } = useChosenSits();
    const claims = useActiveClaims();
    // Only morning alerts use scores, so other users do not keep every analysis in memory.
    const properties = useReminderProperties(settings.areMorningAlertsEnabled);
    return useMemo(
        () => ({ userId, units, settings, properties, chosenSits, claims }),
        [userId, units, settings, properties, chosenSits, claims]
    );
}
