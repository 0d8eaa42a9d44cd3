import { createContext, type PropsWithChildren } from 'react';

export const MAX_FONT_SCALE = 2;
const MAX_COMPACT_FONT_SCALE = 1.2;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/**
 * Limits how far the text inside it follows the system text size. It is for headers, map
 * controls and fixed columns, which can neither scroll away nor wrap.
 */
export function CompactText({ children }: PropsWithChildren) {
    return <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
