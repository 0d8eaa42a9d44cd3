import { createPolygon, getVertices, validateFeatureGeometry } from '@leeside/core/geo';
import type { Feature, FeatureFields, FeatureKind, Position } from '@leeside/core/model';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraftForm } from '../ShapeEditor';

interface FeatureFormValues extends Omit<FeatureFields, 'geometry'> {
    /** Shared by all kinds, so that a line becomes an outline, and back, with nothing redrawn. */
    vertices: Position[];
}

export type FeatureFormState = ReturnType<typeof useFeatureForm>;

/** Returns no geometry and no error while there are too few vertices to make a shape. */
function buildGeometry(kind: FeatureKind, vertices: Position[]) {
    if (vertices.length < (kind === 'trail' ? 2 : 3)) return {};
    const geometry: FeatureFields['geometry'] =
        kind === 'trail' ? { type: 'LineString', coordinates: vertices } : createPolygon(vertices);
    const geometryError = validateFeatureGeometry(kind, geometry);
    return geometryError ? { geometryError } : { geometry };
}

/** Holds the editor's fields, and derives the geometry or its error from them. */
export function useFeatureForm(
    propertyId: string,
    feature: Feature | undefined,
    initialKind: FeatureKind
) {
    const storageKey = `feature-draft-${feature?.id ?? propertyId}`;
    const draftForm = useDraftForm<FeatureFormValues>(storageKey, {
        propertyId,
        kind: feature?.kind ?? initialKind,
        name: feature?.name ?? '',
        vertices: feature ? getVertices(feature.geometry) : [],
    });
    const { control } = draftForm.form;
    const kind = useWatch({ control, name: 'kind' });
    const vertices = useWatch({ control, name: 'vertices' });
    const selectedPropertyId = useWatch({ control, name: 'propertyId' });
    const shape = useMemo(() => buildGeometry(kind, vertices), [kind, vertices]);
    return { ...draftForm, ...shape, kind, vertices, selectedPropertyId };
}
