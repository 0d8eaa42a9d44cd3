import type { Stand } from '@leeside/core/model';
import type { PlanInputs } from '@leeside/core/plan';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { usePlanClaims } from '../../hooks/usePlanClaims';
import { usePlanProperties } from '../../hooks/usePlanProperties';
import type { PlanProperty } from '../../store/score-selectors';

export interface Plan extends PlanInputs {
    properties: PlanProperty[];
}

/** Collects the plan's inputs from the device's cache. */
export function usePlan(): Plan {
    const properties = usePlanProperties();
    const claims = usePlanClaims();
    const nowMs = useNow();
    return useMemo(
        () => ({ properties, scorers: properties.map(({ scorer }) => scorer), claims, nowMs }),
        [properties, claims, nowMs]
    );
}

export function getPlanProperty({ properties }: Plan, { propertyId }: Stand): PlanProperty {
    const match = properties.find(({ property }) => property.id === propertyId);
    if (!match) throw new RangeError(`The plan has no property with id ${propertyId}.`);
    return match;
}
