import { getEditPermission, hasPermission } from '@leeside/core/access';
import type { Feature, Property } from '@leeside/core/model';
import { useSession } from '../../hooks/useSession';

/** The owner changes any trail or zone, and a member only those that they added. */
export function useCanEditFeature(property: Property, feature: Feature): boolean {
    const { user } = useSession();
    return (
        user !== null && hasPermission(property.role, getEditPermission(user.id, feature.userId))
    );
}
