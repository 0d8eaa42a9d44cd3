import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { Button, MenuRow, ModalCard } from '../Common';

interface MoveRecordButtonProps {
    collection: 'hunts' | 'features';
    onMove: (changes: { standId: string } | { propertyId: string }) => void;
}

/** Offers another stand for a sit, or another property for a trail or zone, if there is one. */
export function MoveRecordButton({ collection, onMove }: MoveRecordButtonProps) {
    const [isOpen, setIsOpen] = useState(false);
    const properties = useRecords('properties');
    const stands = useRecords('stands').filter((stand) => stand.archivedAt === null);
    const isHunt = collection === 'hunts';
    const destinations = isHunt ? stands : properties;
    const title = `Move to another ${isHunt ? 'stand' : 'property'}`;
    if (destinations.length === 0) return null;

    function moveTo(id: string) {
        setIsOpen(false);
        onMove(isHunt ? { standId: id } : { propertyId: id });
    }

    return (
        <>
            <Button title={title} onPress={() => setIsOpen(true)} />
            <ModalCard visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
                {destinations.map(({ id, name }) => (
                    <MenuRow key={id} title={name} onPress={() => moveTo(id)} />
                ))}
            </ModalCard>
        </>
    );
}
