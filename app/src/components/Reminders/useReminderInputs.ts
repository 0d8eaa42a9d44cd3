import type { ReminderInputs } from '@leeside/core/reminder';
import { useMemo } from 'react';
import { usePlanClaims } from '../../hooks/usePlanClaims';
import { usePlanProperties } from '../../hooks/usePlanProperties';
import { usePreferences } from '../../hooks/usePreferences';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { useChosenSits } from './useChosenSits';

/** The result keeps its identity until one of the records, forecasts or settings changes. */
export function useReminderInputs(): Omit<ReminderInputs, 'nowMs'> {
    const { units } = usePreferences();
    const { settings } = useReminderSettings();
    const { chosenSits } = useChosenSits();
    const claims = usePlanClaims();
    // Only morning alerts use scores, so other users' launch does not decode every analysis.
    const properties = usePlanProperties({ needsTerrain: settings.areMorningAlertsEnabled });
    return useMemo(() => {
        const scorers = properties.map(({ scorer }) => scorer);
        return { units, settings, scorers, chosenSits, claims };
    }, [units, settings, properties, chosenSits, claims]);
}
