import type { Property } from '@leeside/core/model';
import { useState } from 'react';
import { useStyles } from '../../theme';
import { SelectField } from '../Common';
import { PropertyPickerModal } from '../RecordForm';
import { createStyles } from './style';

interface PropertyFieldProps {
    value: Property;
    onChange: (property: Property) => void;
}

export function PropertyField({ value, onChange }: PropertyFieldProps) {
    const styles = useStyles(createStyles);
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
            <PropertyPickerModal
                title="Property"
                visible={isOpen}
                selectedId={value.id}
                onSelect={selectProperty}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
}
