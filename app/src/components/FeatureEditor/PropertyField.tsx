import type { Property } from '@leeside/core/model';
import { useState } from 'react';
import { View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { useProperties } from '../../hooks/useProperties';
import { useStyles } from '../../theme';
import { MenuRow, ModalCard, SelectField } from '../Common';
import { describeProperty } from '../Properties/describe-property';
import { createStyles } from './style';

interface PropertyFieldProps {
    value: Property;
    onChange: (property: Property) => void;
}

export function PropertyField({ value, onChange }: PropertyFieldProps) {
    const styles = useStyles(createStyles);
    const properties = useProperties();
    const { units } = usePreferences();
    const [isOpen, setIsOpen] = useState(false);

    function selectProperty(property: Property) {
        setIsOpen(false);
        onChange(property);
    }

    return (
        <>
            <SelectField
                label="Property"
                value={value.name}
                onPress={() => setIsOpen(true)}
                style={styles.fill}
            />
            <ModalCard title="Property" visible={isOpen} onClose={() => setIsOpen(false)}>
                <View role="radiogroup" aria-label="Properties">
                    {properties.map((property) => (
                        <MenuRow
                            key={property.id}
                            title={property.name}
                            subtitle={describeProperty(property, units)}
                            selected={property.id === value.id}
                            onPress={() => selectProperty(property)}
                        />
                    ))}
                </View>
            </ModalCard>
        </>
    );
}
