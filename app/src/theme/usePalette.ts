import { createContext, useContext } from 'react';
import { LIGHT_PALETTE, type Palette } from './palette';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
    return useContext(PaletteContext);
}
