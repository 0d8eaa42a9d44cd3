import type { Property } from '@leeside/core/model';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useProperties } from '../../hooks/useProperties';
import { MenuRow, ModalCard } from '../Common';
import { describeProperty } from '../Properties/describe-property';

interface PropertyPickerModalProps extends PropsWithChildren {
    title: string;
    visible: boolean;
    selectedId: string | undefined;
    onSelect: (property: Property) => void;
    onClose: () => void;
}

/** A choice of the user's properties. `children` are further choices, which come first. */
export function PropertyPickerModal({
    selectedId,
    onSelect,
    children,
    ...modalProps
}: PropertyPickerModalProps) {
    const properties = useProperties();
    const { units } = usePreferences();
    return (
        <ModalCard {...modalProps}>
            <View role="radiogroup" aria-label={modalProps.title}>
                {children}
                {properties.map((property) => (
                    <MenuRow
                        key={property.id}
                        title={property.name}
                        subtitle={describeProperty(property, units)}
                        selected={property.id === selectedId}
                        onPress={() => onSelect(property)}
                    />
                ))}
            </View>
        </ModalCard>
    );
}
