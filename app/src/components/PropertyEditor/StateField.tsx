import { findStateByCode, US_STATES } from '@leeside/core/region';
import { useState } from 'react';
import { View } from 'react-native';
import { MenuRow, ModalCard, SelectField, TextField } from '../Common';

interface StateFieldProps {
    /** A two-letter postal code. */
    value: string | undefined;
    onChange: (stateCode: string) => void;
}

function StateList({ value, onChange }: StateFieldProps) {
    const [query, setQuery] = useState('');
    const normalizedQuery = query.trim().toUpperCase();
    const states = US_STATES.filter(
        ({ code, name }) => code === normalizedQuery || name.toUpperCase().includes(normalizedQuery)
    );
    return (
        <>
            <TextField
                label="Search"
                value={query}
                onChangeText={setQuery}
                autoCorrect={false}
                hint={states.length === 0 ? 'No state matches. Check the spelling.' : undefined}
            />
            <View role="radiogroup" aria-label="States">
                {states.map(({ code, name }) => (
                    <MenuRow
                        key={code}
                        title={name}
                        selected={code === value}
                        onPress={() => onChange(code)}
                    />
                ))}
            </View>
        </>
    );
}

export function StateField({ value, onChange }: StateFieldProps) {
    const [isOpen, setIsOpen] = useState(false);

    function selectState(stateCode: string) {
        setIsOpen(false);
        onChange(stateCode);
    }

    return (
        <>
            <SelectField
                label="State"
                value={value}
                spokenValue={findStateByCode(value ?? '')?.name}
                onPress={() => setIsOpen(true)}
            />
            <ModalCard title="State" visible={isOpen} onClose={() => setIsOpen(false)}>
                <StateList value={value} onChange={selectState} />
            </ModalCard>
        </>
    );
}
