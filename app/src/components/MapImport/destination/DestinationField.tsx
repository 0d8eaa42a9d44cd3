import { useState } from 'react';
import { MenuRow } from '../../Common';
import { PropertyPickerModal } from '../../RecordForm';
import type { DestinationForm } from './useDestinationForm';

const LABEL = 'Import into';
const NEW_PROPERTY_TITLE = 'A new property';

export function DestinationField({ properties, property, selectProperty }: DestinationForm) {
    const [isOpen, setIsOpen] = useState(false);

    function chooseProperty(propertyId: string | undefined) {
        setIsOpen(false);
        selectProperty(propertyId);
    }

    return (
        <>
            <MenuRow
                icon="map-outline"
                title={LABEL}
                subtitle={property?.name ?? NEW_PROPERTY_TITLE}
                onPress={properties.length > 0 ? () => setIsOpen(true) : undefined}
            />
            <PropertyPickerModal
                title={LABEL}
                visible={isOpen}
                selectedId={property?.id}
                onSelect={({ id }) => chooseProperty(id)}
                onClose={() => setIsOpen(false)}
            >
                <MenuRow
                    title={NEW_PROPERTY_TITLE}
                    selected={!property}
                    onPress={() => chooseProperty(undefined)}
                />
            </PropertyPickerModal>
        </>
    );
}
