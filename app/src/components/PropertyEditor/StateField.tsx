import { findStateByCode, US_STATES } from '@leeside/core/region';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Icon, MenuRow, ModalCard, TextField, Touchable, Typography } from '../Common';
import { createStyles } from './style';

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
    const styles = useStyles(createStyles);
    const [isOpen, setIsOpen] = useState(false);

    function selectState(stateCode: string) {
        setIsOpen(false);
        onChange(stateCode);
    }

    return (
        <View style={styles.stateField}>
            <Typography aria-hidden variant="label">
                State
            </Typography>
            <Touchable
                aria-label={`State: ${findStateByCode(value ?? '')?.name ?? 'not chosen'}`}
                onPress={() => setIsOpen(true)}
                style={styles.stateButton}
            >
                <Typography>{value}</Typography>
                <Icon name="chevron-down" />
            </Touchable>
            <ModalCard title="State" visible={isOpen} onClose={() => setIsOpen(false)}>
                <StateList value={value} onChange={selectState} />
            </ModalCard>
        </View>
    );
}
