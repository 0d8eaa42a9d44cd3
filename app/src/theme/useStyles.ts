import type { Palette } from './palette';
import { usePalette } from './usePalette';

type StyleFactory<Styles> = (palette: Palette) => Styles;

const styleCaches = {
    light: new WeakMap<StyleFactory<unknown>, unknown>(),
    dark: new WeakMap<StyleFactory<unknown>, unknown>(),
};

/** Returns a feature's styles. They are built once per palette and shared by every instance. */
export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
    const palette = usePalette();
    const cache = styleCaches[palette.scheme];
    if (!cache.has(createStyles)) cache.set(createStyles, createStyles(palette));
    return cache.get(createStyles) as Styles;
}
