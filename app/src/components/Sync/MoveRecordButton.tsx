import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import type { CollectionName, FieldValues } from '../../services/sync/collections';
import { Button, MenuRow, ModalCard } from '../Common';

interface MoveTarget {
    /** What a hunter calls a destination. */
    noun: string;
    /** The field that holds the destination's id. */
    field: string;
    destinations: { id: string; name: string }[];
}

function useMoveTargets(): Partial<Record<CollectionName, MoveTarget>> {
    const properties = useRecords('properties');
    const stands = useRecords('stands').filter((stand) => stand.archivedAt === null);
    const bucks = useRecords('bucks');
    const buckYears = useRecords('buckYears');
    const namedYears = bucks.flatMap((buck) =>
        buckYears
            .filter(({ buckId }) => buckId === buck.id)
            .map(({ id, year }) => ({ id, name: `${buck.name}, ${year}` }))
    );
    return {
        hunts: { noun: 'stand', field: 'standId', destinations: stands },
        features: { noun: 'property', field: 'propertyId', destinations: properties },
        buckYears: { noun: 'buck', field: 'buckId', destinations: bucks },
        photos: { noun: 'year', field: 'buckYearId', destinations: namedYears },
    };
}

interface MoveRecordButtonProps {
    collection: CollectionName;
    onMove: (changes: FieldValues) => void;
}

/** Offers another parent for a record whose own was deleted, if there is one. */
export function MoveRecordButton({ collection, onMove }: MoveRecordButtonProps) {
    const [isOpen, setIsOpen] = useState(false);
    const target = useMoveTargets()[collection];
    if (!target || target.destinations.length === 0) return null;
    const title = `Move to another ${target.noun}`;

    const moveTo = (id: string) => {
        setIsOpen(false);
        onMove({ [target.field]: id });
    };

    return (
        <>
            <Button title={title} onPress={() => setIsOpen(true)} />
            <ModalCard visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
                {target.destinations.map(({ id, name }) => (
                    <MenuRow key={id} title={name} onPress={() => moveTo(id)} />
                ))}
            </ModalCard>
        </>
    );
}
