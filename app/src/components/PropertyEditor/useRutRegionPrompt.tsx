import { useState } from 'react';
import { Keyboard } from 'react-native';
import { RutRegionModal } from './RutRegionModal';

/** Asks for a rut region of `state` during a submit. The caller renders `regionPrompt`. */
export function useRutRegionPrompt(
    state: string | undefined,
    onSelect: (region: string | null) => void
) {
    const [isOpen, setIsOpen] = useState(false);

    function openRegionPrompt() {
        Keyboard.dismiss();
        setIsOpen(true);
    }

    function selectRegion(region: string | null) {
        setIsOpen(false);
        onSelect(region);
    }

    const regionPrompt =
        isOpen && state ? (
            <RutRegionModal
                state={state}
                onSelect={selectRegion}
                onClose={() => setIsOpen(false)}
            />
        ) : null;
    return { regionPrompt, openRegionPrompt };
}
