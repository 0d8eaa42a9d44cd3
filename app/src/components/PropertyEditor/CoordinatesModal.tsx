import type { LatLon } from '@leeside/core/model';
import { parseUsCoordinates } from '@leeside/core/region';
import { useState } from 'react';
import { Button, ModalCard, TextField } from '../Common';

const MAX_TEXT_LENGTH = 80;

interface CoordinatesModalProps {
    visible: boolean;
    onClose: () => void;
    onSubmit: (location: LatLon) => void;
}

export function CoordinatesModal({ visible, onClose, onSubmit }: CoordinatesModalProps) {
    const [text, setText] = useState('');
    const [error, setError] = useState<string>();

    function submitCoordinates() {
        const result = parseUsCoordinates(text);
        if ('error' in result) {
            setError(result.error);
            return;
        }
        setError(undefined);
        onClose();
        onSubmit(result.location);
    }

    return (
        <ModalCard title="Go to coordinates" visible={visible} onClose={onClose}>
            <TextField
                label="Latitude, longitude"
                hint="Type or paste them, in decimals or in degrees and minutes."
                placeholder="43.4125, -91.2260"
                value={text}
                error={error}
                onChangeText={setText}
                onSubmitEditing={submitCoordinates}
                maxLength={MAX_TEXT_LENGTH}
                keyboardType="numbers-and-punctuation"
                returnKeyType="go"
                autoCorrect={false}
                autoFocus
            />
            <Button title="Go there" onPress={submitCoordinates} />
        </ModalCard>
    );
}
