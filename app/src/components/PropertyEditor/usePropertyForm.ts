import { createPolygon, getCentroid, getVertices, validateBoundary } from '@leeside/core/geo';
import type { Position, Property } from '@leeside/core/model';
import { findStateAt } from '@leeside/core/region';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraftForm } from '../ShapeEditor';

interface PropertyFormValues {
    name: string;
    vertices: Position[];
    /** The user's own choice. While it is null, the state follows the boundary's centroid. */
    chosenState: string | null;
}

export type PropertyForm = ReturnType<typeof usePropertyForm>;

/** Holds the editor's fields, and derives the boundary, its error and the state from them. */
export function usePropertyForm(property: Property | undefined) {
    const draftForm = useDraftForm<PropertyFormValues>(`property-draft-${property?.id ?? 'new'}`, {
        name: property?.name ?? '',
        vertices: property ? getVertices(property.boundary) : [],
        chosenState: property?.state ?? null,
    });
    const { control } = draftForm.form;
    const vertices = useWatch({ control, name: 'vertices' });
    const chosenState = useWatch({ control, name: 'chosenState' });

    const { boundary, boundaryError, detectedState } = useMemo(() => {
        if (vertices.length < 3) return {};
        const polygon = createPolygon(vertices);
        const error = validateBoundary(polygon);
        if (error) return { boundaryError: error };
        return { boundary: polygon, detectedState: findStateAt(getCentroid(polygon))?.code };
    }, [vertices]);

    return { ...draftForm, vertices, boundary, boundaryError, state: chosenState ?? detectedState };
}
