import { ThemeProvider as ElementsThemeProvider } from '@rneui/themed';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { createElementsTheme } from './library-themes';
import { DARK_PALETTE, LIGHT_PALETTE } from './palette';
import { PaletteContext } from './usePalette';

/** Provides the palette of the system color scheme to the app and to React Native Elements. */
export function ThemeProvider({ children }: PropsWithChildren) {
    const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
    const elementsTheme = useMemo(() => createElementsTheme(palette), [palette]);

    useEffect(() => {
        // The native root view shows during transitions, and is white by default.
        void setBackgroundColorAsync(palette.page);
    }, [palette]);

    return (
        <PaletteContext value={palette}>
            <ElementsThemeProvider theme={elementsTheme}>{children}</ElementsThemeProvider>
        </PaletteContext>
    );
}
