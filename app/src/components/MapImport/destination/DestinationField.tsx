import { formatArea } from '@leeside/core/units';
import { useState } from 'react';
import { View } from 'react-native';
import { usePreferences } from '../../../hooks/usePreferences';
import { MenuRow, ModalCard } from '../../Common';
import type { DestinationForm } from './useDestinationForm';

const LABEL = 'Import into';
const NEW_PROPERTY_TITLE = 'A new property';

export function DestinationField({ properties, property, selectProperty }: DestinationForm) {
    const { units } = usePreferences();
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
            <ModalCard title={LABEL} visible={isOpen} onClose={() => setIsOpen(false)}>
                <View role="radiogroup" aria-label={LABEL}>
                    <MenuRow
                        title={NEW_PROPERTY_TITLE}
                        selected={!property}
                        onPress={() => chooseProperty(undefined)}
                    />
                    {properties.map(({ id, name, acres }) => (
                        <MenuRow
                            key={id}
                            title={name}
                            subtitle={formatArea(acres, units)}
                            selected={id === property?.id}
                            onPress={() => chooseProperty(id)}
                        />
                    ))}
                </View>
            </ModalCard>
        </>
    );
}
