import { getCentroid } from '@leeside/core/geo';
import {
    type BoundaryItem,
    createBoxBoundary,
    findDefaultBoundary,
    findMatchingProperty,
    listBoundaryCandidates,
    type MapItem,
} from '@leeside/core/map-import';
import type { Polygon } from '@leeside/core/model';
import { findStateAt } from '@leeside/core/region';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useProperties } from '../../../hooks/useProperties';
import type { CreateFields } from '../../../services/sync/collections';
import type { NamedMapFile } from '../file/ReadingProgress';

/** The property that receives the items. A new one has no `id` until the import is saved. */
export type ImportTarget = CreateFields['properties'] & { id?: string; isOwner: boolean };

export interface BoundaryOption {
    polygon: Polygon;
    /** Undefined for the box around the file's items. */
    item?: BoundaryItem;
}

export type DestinationForm = ReturnType<typeof useDestinationForm>;

function listBoundaryOptions(items: readonly MapItem[]): BoundaryOption[] {
    const box = createBoxBoundary(items);
    const outlines = listBoundaryCandidates(items).map((item) => ({
        item,
        polygon: item.enclosure.asBoundary.polygon,
    }));
    return box ? [...outlines, { polygon: box }] : outlines;
}

function detectState({ item, polygon }: BoundaryOption): string | undefined {
    return item?.settings.state ?? findStateAt(getCentroid(polygon))?.code;
}

export function useDestinationForm({ items }: NamedMapFile, initialPropertyId?: string) {
    const properties = useProperties();
    const boundaryOptions = useMemo(() => listBoundaryOptions(items), [items]);
    const [propertyId, selectProperty] = useState(
        () => initialPropertyId ?? findMatchingProperty(items, properties)?.id
    );
    const [boundaryOption, setBoundaryOption] = useState(() => {
        // With no default outline, this finds the box.
        const defaultItem = findDefaultBoundary(items);
        return boundaryOptions.find(({ item }) => item === defaultItem);
    });
    const form = useForm<{ name: string; chosenState?: string }>({
        defaultValues: { name: boundaryOption?.item?.name ?? '' },
    });
    const chosenState = useWatch({ control: form.control, name: 'chosenState' });
    const detectedState = useMemo(
        () => boundaryOption && detectState(boundaryOption),
        [boundaryOption]
    );

    function selectBoundary(option: BoundaryOption) {
        const isNameEdited = form.getValues('name') !== (boundaryOption?.item?.name ?? '');
        if (!isNameEdited) form.setValue('name', option.item?.name ?? '');
        form.clearErrors();
        setBoundaryOption(option);
    }

    return {
        form,
        properties,
        property: properties.find(({ id }) => id === propertyId),
        selectProperty,
        boundaryOptions,
        boundaryOption,
        selectBoundary,
        state: chosenState ?? detectedState,
    };
}
