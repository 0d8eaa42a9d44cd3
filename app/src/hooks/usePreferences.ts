import type { UnitSystem } from '@leeside/core/model';
import { useStoredValue } from './useStoredValue';

export function usePreferences() {
    const [units = 'imperial', setUnits] = useStoredValue<UnitSystem>('units');
    return { units, setUnits };
}
